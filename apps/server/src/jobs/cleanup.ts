import { addMilliseconds, DAY_MS } from '@trm/domain/durations';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { Services } from '../services';
import { CODE_LIMIT_WINDOW_MS } from '../sign-in/codes';
import type { Job } from './job';

const RECEIPT_RETENTION_MS = 90 * DAY_MS;
const NOTIFICATION_RETENTION_MS = 90 * DAY_MS;
const CHANGE_LOG_RETENTION_MS = 30 * DAY_MS;
const UNATTACHED_FILE_RETENTION_MS = 7 * DAY_MS;

/** Deletes a prefix of each organisation's versions, so that a cursor whose row remains has lost nothing after it. */
async function pruneChangeLog(db: Database, cutoff: string): Promise<void> {
  await sql`
    delete from changes
    using (select org_id, max(version) as version from changes where changed_at < ${cutoff} group by org_id) as expired
    where changes.org_id = expired.org_id and changes.version <= expired.version
  `.execute(db);
}

async function deleteUnattachedFiles({ db, fileStore }: Services, cutoff: string): Promise<void> {
  const files = await db
    .deleteFrom('files')
    .where('uploadedAt', '<', cutoff)
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('fileAttachments')
            .select('parentId')
            .whereRef('fileAttachments.orgId', '=', 'files.orgId')
            .whereRef('fileAttachments.fileId', '=', 'files.id'),
        ),
      ),
    )
    .returning('storageKey')
    .execute();
  for (const { storageKey } of files) await fileStore.deleteFile(storageKey);
}

export const cleanupJob: Job = {
  name: 'delete-expired-data',
  cronPattern: '17 3 * * *',
  run: async (services) => {
    const { db } = services;
    const now = services.clock.getNow();
    const getCutoff = (retentionMs: number): string => addMilliseconds(now, -retentionMs);

    await db.deleteFrom('signInCodes').where('createdAt', '<', getCutoff(CODE_LIMIT_WINDOW_MS)).execute();
    await db.deleteFrom('sessions').where('expiresAt', '<', now).execute();
    await db.deleteFrom('receipts').where('createdAt', '<', getCutoff(RECEIPT_RETENTION_MS)).execute();
    await db.deleteFrom('notifications').where('createdAt', '<', getCutoff(NOTIFICATION_RETENTION_MS)).execute();
    await pruneChangeLog(db, getCutoff(CHANGE_LOG_RETENTION_MS));
    await deleteUnattachedFiles(services, getCutoff(UNATTACHED_FILE_RETENTION_MS));
  },
};
