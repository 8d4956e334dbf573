import { NotFoundError } from '@trm/domain/errors';
import type { Actor } from '@trm/domain/members/permissions';
import type { Page, PageQuery } from '@trm/domain/pagination';
import { idSchema } from '@trm/domain/primitives';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Database } from './database';
import { isAnyOf, withCustomPlan } from './expressions';
import { buildPage, decodeCursor } from './pagination';

/** Who reads, through which connection, and when. A `MemberWrite` is one too. */
export interface ReadContext {
  db: Database;
  actor: Actor;
  now: string;
}

/** Specific records, or one page in id order. */
export type Selection = { ids: readonly string[] } | { afterId: string | null; limit: number };

/** Loads the selected records that `context.actor` may see. */
export type RecordLoader<Item> = (context: ReadContext, selection: Selection) => Promise<Item[]>;

export function applySelection<Schema, Table extends keyof Schema, Item>(
  query: SelectQueryBuilder<Schema, Table, Item>,
  selection: Selection,
  idColumn = 'id',
): SelectQueryBuilder<Schema, Table, Item> {
  if ('ids' in selection) return query.where(isAnyOf(idColumn, selection.ids));
  const { afterId, limit } = selection;
  const isOnPage = afterId === null ? sql<SqlBool>`true` : sql<SqlBool>`${sql.ref(idColumn)} > ${afterId}`;
  return query.where(withCustomPlan(isOnPage)).orderBy(sql.ref(idColumn)).limit(limit);
}

export async function loadPage<Item extends { id: string }>(
  context: ReadContext,
  loadRecords: RecordLoader<Item>,
  { cursor, limit }: PageQuery,
): Promise<Page<Item>> {
  const afterId = cursor ? decodeCursor(cursor, idSchema) : null;
  return buildPage(await loadRecords(context, { afterId, limit: limit + 1 }), limit, ({ id }) => id);
}

/** Returns the first of `records`, or throws a 404 that names `recordName`. */
export function requireRecord<Item>([record]: readonly Item[], recordName: string): Item {
  if (record === undefined) throw new NotFoundError(recordName);
  return record;
}
