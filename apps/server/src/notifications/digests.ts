import { addMilliseconds, MINUTE_MS } from '@trm/domain/durations';
import { shouldDeliver, type DeliveryContext } from '@trm/domain/notifications/delivery';
import { isPreferenceEnabled } from '@trm/domain/notifications/preferences';
import type { Notification } from '@trm/domain/notifications/schemas';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../db/database';
import { isAnyOf } from '../db/expressions';
import type { Write } from '../db/write';
import { enqueueMail } from '../mail/jobs';
import { buildDigestMail, type DigestRecipient } from './digest-mail';
import { loadPreferences, NOTIFICATION_COLUMNS } from './queries';

const DIGEST_DELAY_MS = 15 * MINUTE_MS;

// The predicate of a partial index, which therefore holds only the last few minutes' rows.
const IS_AWAITING_DIGEST = sql<SqlBool>`read_at is null and not digested`;

/** Lists the members with a notification that has been unread for `DIGEST_DELAY_MS`. */
export function listMembersToDigest(db: Database, now: string): Promise<{ orgId: string; memberId: string }[]> {
  return db
    .selectFrom('notifications')
    .select(['orgId', 'memberId'])
    .distinct()
    .where(IS_AWAITING_DIGEST)
    .where('createdAt', '<=', addMilliseconds(now, -DIGEST_DELAY_MS))
    .execute();
}

/** Claims the newer notifications too, so that a member gets at most one digest per `DIGEST_DELAY_MS`. */
function claimNotifications({ db, orgId }: Write, memberId: string): Promise<Notification[]> {
  return db
    .updateTable('notifications')
    .set({ digested: true })
    .where('orgId', '=', orgId)
    .where('memberId', '=', memberId)
    .where(IS_AWAITING_DIGEST)
    .returning(NOTIFICATION_COLUMNS)
    .execute();
}

function findActiveRecipient({ db, orgId }: Write, memberId: string): Promise<DigestRecipient | undefined> {
  return db
    .selectFrom('members')
    .innerJoin('organisations', 'organisations.id', 'members.orgId')
    .select(['members.orgId', 'members.email', 'organisations.name as organisationName'])
    .where('members.orgId', '=', orgId)
    .where('members.id', '=', memberId)
    .where('members.active', '=', true)
    .executeTakeFirst();
}

async function loadReferencedRecords(
  { db, orgId }: Write,
  notifications: readonly Notification[],
): Promise<Pick<DeliveryContext, 'tasksById' | 'requestsById'>> {
  const taskIds = notifications.flatMap(({ data }) => data.taskId ?? []);
  const tasks = await db
    .selectFrom('tasks')
    .select(['id', 'assigneeId', 'status', 'dueAt'])
    .where('orgId', '=', orgId)
    .where(isAnyOf('id', taskIds))
    .execute();
  const requestIds = notifications.flatMap(({ data }) => data.requestId ?? []);
  const requests = await db
    .selectFrom('requests')
    .select(['id', 'approverId', 'status'])
    .where('orgId', '=', orgId)
    .where(isAnyOf('id', requestIds))
    .execute();
  return {
    tasksById: new Map(tasks.map((task) => [task.id, task])),
    requestsById: new Map(requests.map((request) => [request.id, request])),
  };
}

/** Enqueues one e-mail with the member's unread notifications. None of them is considered for a digest again. */
export async function enqueueDigest(write: Write, memberId: string, publicUrl: string): Promise<void> {
  const claimedNotifications = await claimNotifications(write, memberId);
  const recipient = await findActiveRecipient(write, memberId);
  const preferences = await loadPreferences(write.db, write.orgId, memberId);
  if (!recipient || !isPreferenceEnabled(preferences, 'email')) return;

  const context = { ...(await loadReferencedRecords(write, claimedNotifications)), preferences, now: write.now };
  const notifications = claimedNotifications.filter((notification) => shouldDeliver(notification, context));
  if (notifications.length > 0) await enqueueMail(write.db, buildDigestMail(recipient, notifications, publicUrl));
}
