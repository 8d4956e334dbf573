import { chunk, groupBy, limitAsync } from 'es-toolkit';
import { isAnyOf } from '../db/expressions';
import { runWrite, type Write } from '../db/write';
import type { Services } from '../services';
import { runSchedules } from './generation';
import { pauseIfUnrunnable } from './pausing';
import { lockRoster, selectSchedulesForUpdate } from './queries';

const BATCH_SIZE = 200;
/** Low, so that overlapping jobs still leave most of the connection pool to the API. */
const ORGANISATION_CONCURRENCY = 2;

/** Runs those of `scheduleIds` that are still due once locked, and returns the ids left for another transaction. */
async function lockAndRunSchedules(write: Write, scheduleIds: readonly string[]): Promise<string[]> {
  const roster = await lockRoster(write);
  const schedules = await selectSchedulesForUpdate(write)
    .where(isAnyOf('id', scheduleIds))
    .where('paused', '=', false)
    .where('nextRunAt', '<=', write.now)
    .execute();
  const pausedIds = await pauseIfUnrunnable(write, schedules, roster);
  const runnableSchedules = schedules.filter(({ id }) => !pausedIds.has(id));
  return runSchedules(write, runnableSchedules, roster);
}

/** Bisects a batch that fails, so that only the failing schedule is left for the next job. */
async function runBatch(services: Services, orgId: string, scheduleIds: string[]): Promise<void> {
  let pendingIds = scheduleIds;
  try {
    while (pendingIds.length > 0) {
      pendingIds = (await runWrite(services, { orgId }, (write) => lockAndRunSchedules(write, pendingIds))).outcome;
    }
  } catch (err) {
    if (pendingIds.length === 1) {
      services.logger.error({ err, orgId, scheduleId: pendingIds[0] }, 'Schedule run failed');
      return;
    }
    for (const half of chunk(pendingIds, Math.ceil(pendingIds.length / 2))) await runBatch(services, orgId, half);
  }
}

/** Creates the tasks of every due schedule in every organisation. Safe to run concurrently, on any number of servers. */
export async function runDueSchedules(services: Services): Promise<void> {
  const dueSchedules = await services.db
    .selectFrom('schedules')
    .select(['orgId', 'id'])
    .where('paused', '=', false)
    .where('nextRunAt', '<=', services.clock.getNow())
    .execute();

  const runOrganisationSchedules = limitAsync(async (orgId: string, schedules: { id: string }[]) => {
    const scheduleIds = schedules.map(({ id }) => id);
    for (const batchIds of chunk(scheduleIds, BATCH_SIZE)) await runBatch(services, orgId, batchIds);
  }, ORGANISATION_CONCURRENCY);
  const schedulesByOrgId = groupBy(dueSchedules, ({ orgId }) => orgId);
  await Promise.all(
    Object.entries(schedulesByOrgId).map(([orgId, schedules]) => runOrganisationSchedules(orgId, schedules)),
  );
}
