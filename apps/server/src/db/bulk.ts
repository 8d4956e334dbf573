import { memoize } from 'es-toolkit';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import pg from 'pg';
import type { Database } from './database';
import { toSqlName } from './dialect';
import { isAnyOf } from './expressions';
import type { Tables } from './tables';

/** The rows of one statement must all have the same keys. JSON columns are given as values, not as text. */
export type Row<Table extends keyof Tables> = Partial<Selectable<Tables[Table]>>;
export type IdentifiedRow<Table extends keyof Tables> = Row<Table> & { id: string };

type Rows = readonly Record<string, unknown>[];

const quoteColumn = memoize((key: string) => pg.escapeIdentifier(toSqlName(key)));

function listColumns([row = {}]: Rows, prefix = ''): RawBuilder<unknown> {
  const columns = Object.keys(row).map((key) => prefix + quoteColumn(key));
  return sql.raw(columns.join(', '));
}

function renameKeys(row: Record<string, unknown>): Record<string, unknown> {
  const renamedRow: Record<string, unknown> = {};
  for (const key in row) renamedRow[toSqlName(key)] = row[key];
  return renamedRow;
}

// One JSON parameter, so that the statement's text and parameter count do not grow with the row count.
function buildRecordSet(table: keyof Tables, rows: Rows): RawBuilder<unknown> {
  return sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows.map(renameKeys))})`;
}

export function buildInsert(table: keyof Tables, rows: Rows): RawBuilder<unknown> {
  const columns = listColumns(rows);
  return sql`insert into ${sql.table(table)} (${columns}) select ${columns} from ${buildRecordSet(table, rows)}`;
}

/** Sets the given columns of each row in `rows`, matched by `orgId` and the row's `id`. */
export function buildUpdate(table: keyof Tables, orgId: string, rows: readonly { id: string }[]): RawBuilder<unknown> {
  const ids = rows.map(({ id }) => id);
  return sql`
    update ${sql.table(table)} as target set (${listColumns(rows)}) = row(${listColumns(rows, 'source.')})
    from ${buildRecordSet(table, rows)} as source
    where target.org_id = ${orgId} and ${isAnyOf('target.id', ids)} and target.id = source.id
  `;
}

export async function insertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Row<Table>[],
): Promise<void> {
  if (rows.length > 0) await buildInsert(table, rows).execute(db);
}

export async function updateRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  orgId: string,
  rows: readonly IdentifiedRow<Table>[],
): Promise<void> {
  if (rows.length > 0) await buildUpdate(table, orgId, rows).execute(db);
}
