import { runMigrations } from 'graphile-worker';
import { Migrator } from 'kysely';
import type pg from 'pg';
import { createJobLogger } from '../jobs/runner';
import type { Logger } from '../services';
import { createDatabase } from './database';
import { MIGRATIONS } from './migrations';

/** Migrates the job queue's schema and ours. Servers that start together take turns. */
export async function migrateDatabase(pool: pg.Pool, logger: Logger): Promise<void> {
  const lockClient = await pool.connect();
  try {
    await lockClient.query("select pg_advisory_lock(hashtextextended('migrations', 0))");
    await runMigrations({ pgPool: pool, logger: createJobLogger(logger) });
    const migrator = new Migrator({
      db: createDatabase(pool).withoutPlugins(),
      provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
    });
    const { error } = await migrator.migrateToLatest();
    if (error) throw new Error('Database migration failed', { cause: error });
  } finally {
    // Destroying the connection releases its advisory lock.
    lockClient.release(true);
  }
}
