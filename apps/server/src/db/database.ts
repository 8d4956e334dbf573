import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { StartupError } from '../process';
import type { Logger } from '../services';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 10_000;

export const POSTGRES_ERROR_CODES = { uniqueViolation: '23505', deadlockDetected: '40P01' } as const;

export function isPostgresError(error: unknown, name: keyof typeof POSTGRES_ERROR_CODES): error is pg.DatabaseError {
  return error instanceof pg.DatabaseError && error.code === POSTGRES_ERROR_CODES[name];
}

/** Reads instants as ISO 8601 UTC text and dates as `YYYY-MM-DD`, which is how the domain holds them. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parsers = new pg.TypeOverrides();
  // Versions and counts stay far below 2^53.
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(DATE, (text) => text);
  parsers.setTypeParser(TIMESTAMPTZ, (text) => new Date(text).toISOString());
  return parsers;
}

export async function connectPool(databaseUrl: string, logger: Logger): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types: createTypeParsers(),
  });
  // Without these listeners, a dropped connection is an uncaught exception. The pool replaces it.
  const logConnectionError = (err: Error): void => {
    logger.warn({ err }, 'Database connection lost');
  };
  pool.on('error', logConnectionError).on('connect', (client) => client.on('error', logConnectionError));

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
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    // JSON columns have user-defined keys, such as field ids, which must not be renamed.
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
