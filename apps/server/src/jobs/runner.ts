import { Logger as JobLogger, parseCronItems, run } from 'graphile-worker';
import type { Stoppable } from '../process';
import type { Logger, Services } from '../services';
import type { Job } from './job';

const JOB_CONCURRENCY = 3;

export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(() => (level: string, message) => {
    // The metadata argument is dropped: it holds job payloads, such as the text of an e-mail.
    if (level === 'error' || level === 'warning') logger.warn(message);
    else logger.debug(message);
  });
}

export async function startJobRunner(services: Services, jobs: readonly Job[]): Promise<Stoppable> {
  return run({
    connectionString: services.settings.DATABASE_URL,
    concurrency: JOB_CONCURRENCY,
    maxPoolSize: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createJobLogger(services.logger),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, (payload: unknown) => job.run(services, payload)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, cronPattern }) =>
        // The next tick is a periodic job's retry.
        cronPattern ? [{ task: name, match: cronPattern, options: { maxAttempts: 1, backfillPeriod: 0 } }] : [],
      ),
    ),
  });
}
