import { memoize, partition } from 'es-toolkit';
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

// From this many rows on, it pays to send a value once if every row has it.
const MIN_ROWS_TO_SHARE_COLUMNS = 10;

const quoteColumn = memoize((key: string) => pg.escapeIdentifier(toSqlName(key)));

function listColumns([row = {}]: Rows, prefix = ''): RawBuilder<unknown> {
  const columns = Object.keys(row).map((key) => prefix + quoteColumn(key));
  return sql.raw(columns.join(', '));
}

function pickColumns(row: Record<string, unknown>, keys: readonly string[]): Record<string, unknown> {
  const columns: Record<string, unknown> = {};
  for (const key of keys) columns[toSqlName(key)] = row[key];
  return columns;
}

// JSON parameters, so that the statement's text and parameter count do not grow with the row count.
function buildRecordSet(table: keyof Tables, rows: Rows): RawBuilder<unknown> {
  const [firstRow = {}] = rows;
  const [sharedKeys, ownKeys] = partition(
    Object.keys(firstRow),
    (key) => rows.length >= MIN_ROWS_TO_SHARE_COLUMNS && rows.every((row) => row[key] === firstRow[key]),
  );
  const emptyRecord = sql`null::${sql.table(table)}`;
  const baseRecord =
    sharedKeys.length > 0
      ? sql`json_populate_record(${emptyRecord}, ${JSON.stringify(pickColumns(firstRow, sharedKeys))})`
      : emptyRecord;
  return sql`json_populate_recordset(${baseRecord}, ${JSON.stringify(rows.map((row) => pickColumns(row, ownKeys)))})`;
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
