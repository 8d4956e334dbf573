import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { Services } from '../services';

/** Background work. A job that throws is retried with exponential backoff, so `run` must be idempotent. */
export interface Job {
  name: string;
  /** A crontab pattern in UTC, for a periodic job. Each tick runs on one server. */
  cronPattern?: string;
  run: (services: Services, payload: unknown) => Promise<void>;
}

interface EnqueueOptions {
  payload?: object;
  runAt?: string;
  /** Replaces the pending job with the same key, if there is one. */
  jobKey?: string;
}

/** Enqueues `job` inside `transaction`, so that it runs only if the transaction commits. */
export async function enqueueJob(
  transaction: Database,
  job: Pick<Job, 'name'>,
  options: EnqueueOptions,
): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(options.payload ?? {})},
      run_at => ${options.runAt ?? null}, job_key => ${options.jobKey ?? null}
    )
  `.execute(transaction);
}
