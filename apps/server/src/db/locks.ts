import { sql } from 'kysely';
import type { Database } from './database';

/** Blocks until this transaction holds the advisory lock `name`. For rules that span several records. */
export async function acquireLock(transaction: Database, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
}
