import { sql, type SqlBool } from 'kysely';
import { runWrite } from '../db/write';
import type { Job } from '../jobs/job';
import type { Services } from '../services';
import { reroutePendingRequests } from './rerouting';

/** Leave starts and ends without any write, so this reroutes wherever leave has coincided with a pending request. */
export async function rerouteAroundLeave(services: Services): Promise<void> {
  // A day's margin on each side covers every time zone.
  const coincidesWithLeave = sql<SqlBool>`exists (
    select from absences
    where absences.org_id = requests.org_id
      and absences.end_date >= requests.created_at::date - 1
      and absences.start_date <= ${services.clock.getNow()}::timestamptz::date + 1
  )`;
  const organisations = await services.db
    .selectFrom('requests')
    .select('orgId')
    .distinct()
    .where('status', '=', 'pending')
    .where(coincidesWithLeave)
    .execute();
  for (const { orgId } of organisations) {
    await runWrite(services, { orgId }, reroutePendingRequests).catch((err: unknown) => {
      services.logger.error({ err, orgId }, 'Rerouting pending requests failed');
    });
  }
}

export const REQUEST_JOBS: Job[] = [
  { name: 'reroute-around-leave', cronPattern: '*/5 * * * *', run: rerouteAroundLeave },
];
