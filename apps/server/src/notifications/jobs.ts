import { runWrite, type Write } from '../db/write';
import type { Job } from '../jobs/job';
import type { Services } from '../services';
import { enqueueDigest, listMembersToDigest } from './digests';
import { listOrganisationsToRemind, queueDueReminders } from './reminders';

const EVERY_FIVE_MINUTES = '*/5 * * * *';

/** Logs a failure instead of throwing, so that the job's other writes still run. The next tick retries it. */
async function runIsolatedWrite(
  services: Services,
  orgId: string,
  operation: (write: Write) => Promise<void>,
): Promise<void> {
  try {
    await runWrite(services, { orgId }, operation);
  } catch (err) {
    services.logger.error({ err, orgId }, 'A notification job failed for an organisation');
  }
}

export const sendRemindersJob: Job = {
  name: 'send-reminders',
  cronPattern: EVERY_FIVE_MINUTES,
  run: async (services) => {
    for (const { orgId } of await listOrganisationsToRemind(services.db, services.clock.getNow())) {
      await runIsolatedWrite(services, orgId, queueDueReminders);
    }
  },
};

export const sendDigestsJob: Job = {
  name: 'send-digests',
  cronPattern: EVERY_FIVE_MINUTES,
  run: async (services) => {
    for (const { orgId, memberId } of await listMembersToDigest(services.db, services.clock.getNow())) {
      await runIsolatedWrite(services, orgId, (write) => enqueueDigest(write, memberId, services.settings.PUBLIC_URL));
    }
  },
};

export const NOTIFICATION_JOBS: Job[] = [sendRemindersJob, sendDigestsJob];
