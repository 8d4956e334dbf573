import { ProblemError } from '@trm/domain/errors';
import type { ExportLayout } from '@trm/domain/exports/answer-columns';
import type { TemplatePin } from '@trm/domain/forms/schemas';
import { chunk, keyBy } from 'es-toolkit';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { requireRecord, type ReadContext } from '../db/selection';
import { getOrganisation } from '../organisations/queries';
import { loadAnswerColumns } from '../results/queries';
import { EXPORT_PAGE_SIZE } from './table';

export const MAX_EXPORT_ROWS = 250_000;

export interface ExportContext extends ReadContext {
  appUrl: string;
}

interface ExportSelection {
  ids: string[];
  /** The distinct template versions of the records. */
  pins: TemplatePin[];
}

/**
 * Fixes which records an export holds, and their order, in one statement. Paging by a cursor would skip or repeat a
 * task whose due time changes meanwhile, and a transaction would hold a connection for as long as the client reads.
 */
export async function loadExportSelection(
  { db }: ReadContext,
  sortedRecords: Expression<TemplatePin & { id: string }>,
): Promise<ExportSelection> {
  const { rows } = await sql<ExportSelection>`
    with selected as materialized (select * from ${sortedRecords} as records limit ${MAX_EXPORT_ROWS + 1})
    select
      to_json(array(select id from selected)) as ids,
      to_json(array(
        select json_build_object('templateId', template_id, 'templateVersion', template_version)
        from selected
        group by template_id, template_version
      )) as pins
  `.execute(db);
  const selection = requireRecord(rows, 'export');
  if (selection.ids.length > MAX_EXPORT_ROWS) {
    const message = `One export holds at most ${MAX_EXPORT_ROWS.toLocaleString('en')} rows. Choose a shorter period.`;
    throw new ProblemError(422, 'too-many-rows', message);
  }
  return selection;
}

/** Yields the records with `ids`, in that order, one page at a time. */
export async function* loadRecordPages<Item extends { id: string }>(
  ids: readonly string[],
  loadRecords: (pageIds: string[]) => Promise<Item[]>,
): AsyncGenerator<Item[]> {
  for (const pageIds of chunk(ids, EXPORT_PAGE_SIZE)) {
    const recordsById = keyBy(await loadRecords(pageIds), ({ id }) => id);
    yield pageIds.flatMap((id) => recordsById[id] ?? []);
  }
}

/** A subquery for the name of the record in `table` that `idColumn` refers to. */
export function selectName(
  { actor }: ReadContext,
  table: 'members' | 'sites' | 'requestTypes',
  idColumn: string,
): RawBuilder<string | null> {
  return sql`(select name from ${sql.table(table)} where org_id = ${actor.orgId} and id = ${sql.ref(idColumn)})`;
}

export async function loadExportLayout(context: ExportContext, pins: readonly TemplatePin[]): Promise<ExportLayout> {
  const { timezone } = await getOrganisation(context.db, context.actor.orgId);
  return { answerColumns: await loadAnswerColumns(context, pins), timeZone: timezone, appUrl: context.appUrl };
}
