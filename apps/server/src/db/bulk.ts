import { snakeCase } from 'es-toolkit';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Database } from './database';
import type { Tables } from './tables';

type Row<Table extends keyof Tables> = Partial<Selectable<Tables[Table]>>;

interface RecordSet {
  columns: string[];
  source: RawBuilder<unknown>;
}

// One JSON parameter, so that the statement's text and parameter count do not grow with the row count.
function buildRecordSet(table: keyof Tables, rows: readonly Record<string, unknown>[]): RecordSet {
  const names = Object.keys(rows[0] ?? {}).map((key) => ({ key, column: snakeCase(key) }));
  const json = JSON.stringify(
    rows.map((row) => Object.fromEntries(names.map(({ key, column }) => [column, row[key]]))),
  );
  return {
    columns: names.map(({ column }) => column),
    source: sql`json_populate_recordset(null::${sql.table(table)}, ${json})`,
  };
}

/** Inserts `rows`, which must all have the same keys. JSON columns are given as values, not as text. */
export async function insertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Row<Table>[],
): Promise<void> {
  if (rows.length === 0) return;
  const { columns, source } = buildRecordSet(table, rows);
  const columnList = sql.join(columns.map((column) => sql.id(column)));
  await sql`insert into ${sql.table(table)} (${columnList}) select ${columnList} from ${source}`.execute(db);
}

/** Sets the given columns of each row in `rows`, matched by `orgId` and the row's `id`. */
export async function updateRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  orgId: string,
  rows: readonly (Row<Table> & { id: string })[],
): Promise<void> {
  if (rows.length === 0) return;
  const { columns, source } = buildRecordSet(table, rows);
  const assignments = columns.map((column) => sql`${sql.id(column)} = source.${sql.id(column)}`);
  await sql`
    update ${sql.table(table)} as target set ${sql.join(assignments)}
    from ${source} as source
    where target.org_id = ${orgId} and target.id = any(${rows.map(({ id }) => id)}) and target.id = source.id
  `.execute(db);
}
