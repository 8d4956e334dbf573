import { Kysely, type CompiledQuery, type PostgresQueryResult } from 'kysely';
import type pg from 'pg';
import { executeScript, executeStatement, toKyselyClient } from './connection';
import type { Database } from './database';
import { SnakeCaseDialect } from './dialect';
import { RowBuffer } from './row-buffer';

/**
 * Releases the transaction's locks before waiting for the disk, so that writers queued on one row share a flush.
 * The last statement is a second, synchronous transaction. The write-ahead log is flushed in order, so the first is
 * durable by the time that the script returns.
 */
const COMMIT_SCRIPT = "set local synchronous_commit = off; commit; select pg_logical_emit_message(true, 'flush', '')";

/** A READ COMMITTED transaction. Unlike Kysely's own, it pipelines the statements that are issued concurrently. */
export class Transaction {
  readonly db: Database;
  /** Sent ahead of the next statement or the commit, which therefore sees its rows, and fails if they are refused. */
  readonly buffer = new RowBuffer();
  private state: 'open' | 'ending' | 'committed' = 'open';
  private firstError: unknown;

  constructor(private readonly client: pg.PoolClient) {
    const connection = toKyselyClient(this.executeAfterBuffer.bind(this), () => undefined);
    const pool = { connect: () => Promise.resolve(connection), end: () => Promise.resolve() };
    this.db = new Kysely({ dialect: new SnakeCaseDialect({ pool }) });
  }

  /** Sends `statement` together with the commit, so that its locks are not held for a round trip. Returns its rows. */
  async commitWith<Row>({ sql, parameters }: CompiledQuery<Row>): Promise<Row[]> {
    const result = this.executeAfterBuffer<Row>(sql, parameters);
    const commit = executeScript(this.client, COMMIT_SCRIPT).catch(this.throwFirstError);
    this.state = 'ending';
    const [{ rows }] = await Promise.all([result, commit]);
    this.state = 'committed';
    return rows;
  }

  /** Rolls back unless committed, and returns the connection to its pool. */
  async release(): Promise<void> {
    try {
      if (this.state !== 'committed') {
        this.state = 'ending';
        await executeScript(this.client, 'rollback');
      }
      this.client.release();
    } catch {
      // Closing the connection rolls back too.
      this.client.release(true);
    }
  }

  private executeAfterBuffer<Row>(text: string, parameters: readonly unknown[]): Promise<PostgresQueryResult<Row>> {
    // After one of several concurrent steps fails, the others must not reach the connection's next user.
    if (this.state !== 'open') throw new Error('A statement was issued after its transaction ended');
    const bufferResults = this.buffer
      .takeStatements()
      .map((statement) =>
        executeStatement(this.client, statement.sql, statement.parameters).catch(this.throwFirstError),
      );
    const result = executeStatement<Row>(this.client, text, parameters).catch(this.throwFirstError);
    return Promise.all([...bufferResults, result]).then(() => result);
  }

  /** The statements that were sent behind a failed one report only that the transaction is aborted. */
  private readonly throwFirstError = (error: unknown): never => {
    this.firstError ??= error;
    throw this.firstError;
  };
}

/** Runs `operation` in a transaction, which is rolled back unless `operation` commits it. */
export async function runTransaction<Result>(
  pool: pg.Pool,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const transaction = new Transaction(client);
  try {
    const [, result] = await Promise.all([executeScript(client, 'begin'), operation(transaction)]);
    return result;
  } finally {
    await transaction.release();
  }
}
