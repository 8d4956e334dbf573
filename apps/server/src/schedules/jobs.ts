import { addMilliseconds, MINUTE_MS } from '@trm/domain/durations';
import type { Database } from '../db/database';
import { enqueueJob, type Job } from '../jobs/job';
import type { Services } from '../services';
import { runDueSchedules } from './due-schedules';

/** Two sweep intervals, so that every run is seen in advance even if one sweep is late. */
const LOOKAHEAD_MS = 10 * MINUTE_MS;

const runSchedulesJob: Job = { name: 'run-schedules', run: runDueSchedules };

/** Queues a job for the exact time `runAt`, unless a later sweep will. Schedules with the same `runAt` share one job. */
export async function enqueueUpcomingRun(db: Database, runAt: string | null, now: string): Promise<void> {
  if (runAt === null || runAt > addMilliseconds(now, LOOKAHEAD_MS)) return;
  await enqueueJob(db, runSchedulesJob, { runAt, jobKey: `${runSchedulesJob.name}:${runAt}` });
}

export async function sweepSchedules(services: Services): Promise<void> {
  const { db, clock } = services;
  const startedAt = clock.getNow();
  await runDueSchedules(services);

  const upcomingRuns = await db
    .selectFrom('schedules')
    .select('nextRunAt')
    .distinct()
    .where('paused', '=', false)
    .where('nextRunAt', '>', startedAt)
    .where('nextRunAt', '<=', addMilliseconds(startedAt, LOOKAHEAD_MS))
    .execute();
  for (const { nextRunAt } of upcomingRuns) await enqueueUpcomingRun(db, nextRunAt, startedAt);
}

export const SCHEDULE_JOBS: Job[] = [
  { name: 'sweep-schedules', cronPattern: '*/5 * * * *', run: sweepSchedules },
  runSchedulesJob,
];
