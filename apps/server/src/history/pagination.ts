import type { Actor } from '@trm/domain/members/permissions';
import type { Page, PageQuery } from '@trm/domain/pagination';
import { idSchema, instantSchema } from '@trm/domain/primitives';
import { sortBy } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { buildPage, decodeCursor } from '../db/pagination';
import { loadPage, type ReadContext, type Selection } from '../db/selection';
import { PARTY_COLUMNS } from '../requests/visibility';
import { listTaskGrants, type Grant } from '../tasks/visibility';
import type { ChildTableName } from './queries';

/** Access to some rows of `table`, which an index holds in the order of `timeColumn` and id. */
interface ParentGrant extends Grant {
  table: 'tasks' | 'requests';
  timeColumn: 'dueAt' | 'createdAt';
}

const positionSchema = z.object({ parentTime: instantSchema, parentId: idSchema, id: idSchema });
type Position = z.infer<typeof positionSchema>;

/** Returns null for an admin, who sees every parent. */
function listParentGrants(actor: Actor): ParentGrant[] | null {
  const taskGrants = listTaskGrants(actor);
  if (!taskGrants) return null;
  return [
    ...taskGrants.map((grant): ParentGrant => ({ ...grant, table: 'tasks', timeColumn: 'dueAt' })),
    ...PARTY_COLUMNS.map((column): ParentGrant => ({
      column: sql.ref(column),
      ids: sql`array[${actor.id}::uuid]`,
      table: 'requests',
      timeColumn: 'createdAt',
    })),
  ];
}

/** Selects the first `limit` positions after `start` among the children of the parents that `grant` covers. */
function selectPositions(
  orgId: string,
  childTable: ChildTableName,
  { table, timeColumn, column, ids }: ParentGrant,
  { start, limit }: { start: Position | undefined; limit: number },
): RawBuilder<Position> {
  const parentId = sql.ref(`${table}.id`);
  const parentKey = sql`${sql.ref(`${table}.${timeColumn}`)}, ${parentId}`;
  // The first comparison is implied, and lets the query use the parents' index.
  const isAfterStart = start
    ? sql`(${parentKey}) >= (${start.parentTime}, ${start.parentId})
        and (${parentKey}, child.id) > (${start.parentTime}, ${start.parentId}, ${start.id})`
    : sql`true`;
  return sql`
    select page.* from unnest(${ids}) as granted_id, lateral (
      select ${parentKey}, child.id
      from ${sql.table(table)} join ${sql.table(childTable)} as child using (org_id)
      where org_id = ${orgId} and child.parent_id = ${parentId} and ${column} = granted_id and ${isAfterStart}
      order by ${parentKey}, child.id limit ${limit}
    ) as page (parent_time, parent_id, id)
  `;
}

/**
 * Returns one page of the visible events or responses. An admin's, and those of one parent, are in id order. Otherwise
 * they are in their parents' order, since finding one member's in id order would read everybody's.
 */
export async function paginateChildren<Child extends { id: string }>(
  context: ReadContext,
  childTable: ChildTableName,
  loadChildren: (context: ReadContext, selection: Selection, parentId?: string) => Promise<Child[]>,
  { parentId, ...query }: PageQuery & { parentId?: string },
): Promise<Page<Child>> {
  const { db, actor } = context;
  const grants = listParentGrants(actor);
  if (!grants || parentId)
    return loadPage(context, (_, selection) => loadChildren(context, selection, parentId), query);

  const range = {
    start: query.cursor ? decodeCursor(query.cursor, positionSchema) : undefined,
    limit: query.limit + 1,
  };
  const pages = grants.map((grant) => selectPositions(actor.orgId, childTable, grant, range));
  const { rows } = await sql<Position>`
    ${sql.join(pages, sql` union `)} order by parent_time, parent_id, id limit ${range.limit}
  `.execute(db);
  const { items: positions, nextCursor } = buildPage(rows, query.limit, (position) => position);

  const ids = positions.map(({ id }) => id);
  const children = await loadChildren(context, { ids });
  return { items: sortBy(children, [({ id }) => ids.indexOf(id)]), nextCursor };
}
