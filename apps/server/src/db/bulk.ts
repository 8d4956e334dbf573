import { memoize, partition } from 'es-toolkit';
import { CompiledQuery, type Selectable } from 'kysely';
import pg from 'pg';
import type { Database } from './database';
import { toSqlName } from './dialect';
import type { Tables } from './tables';

/** The rows of one statement must all have the same keys. JSON columns are given as values, not as text. */
export type Row<Table extends keyof Tables> = Partial<Selectable<Tables[Table]>>;
export type IdentifiedRow<Table extends keyof Tables> = Row<Table> & { id: string };

type Rows = readonly Record<string, unknown>[];

/** Adds `value` to a statement's parameters, and returns its placeholder. */
type BindParameter = (value: unknown) => string;
export type BuildSql = (bindParameter: BindParameter) => string;

// From this many rows on, it pays to send a value once if every row has it.
const MIN_ROWS_TO_SHARE_COLUMNS = 10;

const quoteName = memoize((name: string) => pg.escapeIdentifier(toSqlName(name)));

/** Every write runs these statements, so they are built as text instead of through the query builder. */
export function compileStatement(buildSql: BuildSql): CompiledQuery {
  const parameters: unknown[] = [];
  const text = buildSql((value) => `$${parameters.push(value)}`);
  return CompiledQuery.raw(text, parameters);
}

function listColumns([row = {}]: Rows, prefix = ''): string {
  return Object.keys(row)
    .map((key) => prefix + quoteName(key))
    .join(', ');
}

function pickColumns(row: Record<string, unknown>, keys: readonly string[]): Record<string, unknown> {
  const columns: Record<string, unknown> = {};
  for (const key of keys) columns[toSqlName(key)] = row[key];
  return columns;
}

// JSON parameters, so that the statement's text and parameter count do not grow with the row count.
function buildRecordSet(table: keyof Tables, rows: Rows, bindParameter: BindParameter): string {
  const [firstRow = {}] = rows;
  const [sharedKeys, ownKeys] = partition(
    Object.keys(firstRow),
    (key) => rows.length >= MIN_ROWS_TO_SHARE_COLUMNS && rows.every((row) => row[key] === firstRow[key]),
  );
  const bindJson = (value: unknown): string => bindParameter(JSON.stringify(value));
  const emptyRecord = `null::${quoteName(table)}`;
  const baseRecord =
    sharedKeys.length > 0
      ? `json_populate_record(${emptyRecord}, ${bindJson(pickColumns(firstRow, sharedKeys))})`
      : emptyRecord;
  return `json_populate_recordset(${baseRecord}, ${bindJson(rows.map((row) => pickColumns(row, ownKeys)))})`;
}

export function buildInsert(table: keyof Tables, rows: Rows, bindParameter: BindParameter): string {
  const columns = listColumns(rows);
  const recordSet = buildRecordSet(table, rows, bindParameter);
  return `insert into ${quoteName(table)} (${columns}) select ${columns} from ${recordSet}`;
}

/** Sets the given columns of each row in `rows`, matched by `orgId` and the row's `id`. */
export function buildUpdate(
  table: keyof Tables,
  orgId: string,
  rows: readonly { id: string }[],
  bindParameter: BindParameter,
): string {
  const ids = rows.map(({ id }) => id);
  // See `isAnyOf`.
  const anyId = ids.length === 1 ? bindParameter(ids[0]) : `any(${bindParameter(ids)})`;
  return `
    update ${quoteName(table)} as target set (${listColumns(rows)}) = row(${listColumns(rows, 'source.')})
    from ${buildRecordSet(table, rows, bindParameter)} as source
    where target.org_id = ${bindParameter(orgId)} and target.id = ${anyId} and target.id = source.id
  `;
}

export async function insertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Row<Table>[],
): Promise<void> {
  if (rows.length === 0) return;
  await db.executeQuery(compileStatement((bindParameter) => buildInsert(table, rows, bindParameter)));
}

export async function updateRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  orgId: string,
  rows: readonly IdentifiedRow<Table>[],
): Promise<void> {
  if (rows.length === 0) return;
  await db.executeQuery(compileStatement((bindParameter) => buildUpdate(table, orgId, rows, bindParameter)));
}
