import { runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect } from 'kysely';
import type pg from 'pg';
import { createJobLogger } from '../jobs/runner';
import type { Logger } from '../services';
import { MIGRATIONS } from './migrations';

/** Migrates the job queue's schema and ours. Servers that start together take turns. */
export async function migrateDatabase(pool: pg.Pool, logger: Logger): Promise<void> {
  const lockClient = await pool.connect();
  try {
    await lockClient.query("select pg_advisory_lock(hashtextextended('migrations', 0))");
    await runMigrations({ pgPool: pool, logger: createJobLogger(logger) });
    const migrator = new Migrator({
      // The plain dialect, because a migration holds several statements and cannot be prepared.
      db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
      provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
    });
    const { error } = await migrator.migrateToLatest();
    if (error) throw new Error('Database migration failed', { cause: error });
  } finally {
    // Destroying the connection releases its advisory lock.
    lockClient.release(true);
  }
}
