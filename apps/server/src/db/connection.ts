import { camelCase, memoize } from 'es-toolkit';
import type { PostgresPoolClient, PostgresQueryResult } from 'kysely';
import type pg from 'pg';

/** A statement whose text contains this comment is never prepared. See `withCustomPlan`. */
export const CUSTOM_PLAN_COMMENT = '/* custom plan */';

const MAX_PREPARED_STATEMENTS = 200;

export type ExecuteStatement = <Row>(text: string, parameters: readonly unknown[]) => Promise<PostgresQueryResult<Row>>;

const toPropertyName = memoize(camelCase);
const statementNamesByClient = new WeakMap<pg.PoolClient, Map<string, string>>();

/** Returns the name under which `client` prepares the statement `text`, or undefined if it is not to be prepared. */
function getStatementName(client: pg.PoolClient, text: string): string | undefined {
  const names = statementNamesByClient.get(client) ?? new Map<string, string>();
  if (!names.has(text) && names.size < MAX_PREPARED_STATEMENTS && !text.includes(CUSTOM_PLAN_COMMENT)) {
    statementNamesByClient.set(client, names.set(text, `statement_${names.size}`));
  }
  return names.get(text);
}

function buildRows({ fields, rows }: pg.QueryArrayResult<unknown[]>): Record<string, unknown>[] {
  const keys = fields.map(({ name }) => toPropertyName(name));
  // Copies of one object share a shape, which makes them several times faster to fill and to serialise.
  const emptyRow = Object.fromEntries<unknown>(keys.map((key) => [key, null]));
  return rows.map((values) => {
    const row = { ...emptyRow };
    keys.forEach((key, index) => (row[key] = values[index]));
    return row;
  });
}

/** Joins what `client` sends in this turn of the event loop into one system call. */
function coalesceWrites({ connection: { stream } }: pg.PoolClient): void {
  stream.cork();
  process.nextTick(() => stream.uncork());
}

/** Sends `script`, which has no parameters and may hold several statements. */
export async function executeScript(client: pg.PoolClient, script: string): Promise<void> {
  coalesceWrites(client);
  await client.query(script);
}

/** Sends one statement, without waiting for earlier ones to finish. The keys of its rows are in camel case. */
export async function executeStatement<Row>(
  client: pg.PoolClient,
  text: string,
  parameters: readonly unknown[],
): Promise<PostgresQueryResult<Row>> {
  coalesceWrites(client);
  const name = getStatementName(client, text);
  const result = await client.query<unknown[]>({ name, text, rowMode: 'array' }, [...parameters]);
  return { command: result.command, rowCount: result.rowCount, rows: buildRows(result) } as PostgresQueryResult<Row>;
}

/** Omits the cursor overload of `query`, since a pipelined connection has no cursors. */
export function toKyselyClient(execute: ExecuteStatement, release: PostgresPoolClient['release']): PostgresPoolClient {
  return { query: execute as PostgresPoolClient['query'], release };
}
