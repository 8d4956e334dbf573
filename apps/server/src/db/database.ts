import { Kysely, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { StartupError } from '../process';
import type { Logger } from '../services';
import { executeStatement, toKyselyClient } from './connection';
import { SnakeCaseDialect } from './dialect';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 10_000;
// A prepared statement keeps the plan that suited its tables' size at the time, so this bounds the age of a plan.
const CONNECTION_LIFETIME_SECONDS = 30;

// JIT compilation takes longer than any query here. The page cost is that of an SSD; the default is a hard disk's.
const SESSION_SETTINGS = "set timezone = 'UTC'; set datestyle = 'ISO'; set jit = off; set random_page_cost = 1.1";

export const POSTGRES_ERROR_CODES = { uniqueViolation: '23505', deadlockDetected: '40P01' } as const;

export function isPostgresError(error: unknown, name: keyof typeof POSTGRES_ERROR_CODES): error is pg.DatabaseError {
  return error instanceof pg.DatabaseError && error.code === POSTGRES_ERROR_CODES[name];
}

/** Reformats `2027-01-31 09:00:00.25+00`, whose fraction is optional. Going through `Date` costs more than the query. */
function parseInstant(text: string): string {
  const milliseconds = text.slice(20, -'+00'.length).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

/** Reads instants as ISO 8601 UTC text and dates as `YYYY-MM-DD`, which is how the domain holds them. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parsers = new pg.TypeOverrides();
  // Versions and counts stay far below 2^53.
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(DATE, (text) => text);
  parsers.setTypeParser(TIMESTAMPTZ, parseInstant);
  return parsers;
}

export async function connectPool(databaseUrl: string, logger: Logger): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    maxLifetimeSeconds: CONNECTION_LIFETIME_SECONDS,
    keepAlive: true,
    pipeline: true,
    types: createTypeParsers(),
  });
  // Without these listeners, a dropped connection is an uncaught exception. The pool replaces it.
  const logConnectionError = (err: unknown): void => {
    logger.warn({ err }, 'Database connection lost');
  };
  pool.on('error', logConnectionError).on('connect', (client) => {
    // Queued before the connection's first query, so it applies to all of them.
    client.on('error', logConnectionError).query(SESSION_SETTINGS).catch(logConnectionError);
  });

  try {
    await pool.query('select 1');
  } catch (cause) {
    const { host, pathname } = new URL(databaseUrl);
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${host}${pathname} (${String(cause)}); set DATABASE_URL to a running database.`,
      { cause },
    );
  }
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  const connect = async (): Promise<PostgresPoolClient> => {
    const client = await pool.connect();
    return toKyselyClient(
      (text, parameters) => executeStatement(client, text, parameters),
      (isBroken) => client.release(isBroken),
    );
  };
  return new Kysely({ dialect: new SnakeCaseDialect({ pool: { connect, end: () => pool.end() } }) });
}
