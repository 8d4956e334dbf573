import { NotAMemberError } from '@trm/domain/errors';
import type { Actor } from '@trm/domain/members/permissions';
import type { Notification, NotificationMessage } from '@trm/domain/notifications/schemas';
import type { RecordKind } from '@trm/domain/sync/records';
import { v7 as createTimeOrderedId } from 'uuid';
import type { Services } from '../services';
import { appendToChangeLog, type ChangeEntry } from './change-log';
import { isPostgresError, type Database } from './database';
import { insertRows } from './bulk';
import { acquireLock } from './locks';
import { claimReceipt, type ReceiptKey } from './receipts';

const MAX_DEADLOCK_RETRIES = 3;

/** One transaction on one organisation's data. */
export interface Write {
  db: Database;
  orgId: string;
  now: string;
  createId: () => string;
  /** Logs a change for each scope that held the record before the write or holds it after. */
  recordChange: (kind: RecordKind, recordId: string, scopes: readonly string[]) => void;
  queueNotification: (memberId: string, message: NotificationMessage) => void;
}

export interface MemberWrite extends Write {
  actor: Actor;
}

export interface WriteOptions {
  orgId: string;
  receiptKey?: ReceiptKey;
  /** Serialises the organisation's writes that share this name. Taken before any row lock. */
  lockName?: string;
}

export interface WriteResult<Outcome> {
  outcome: Outcome;
  version: number;
}

type Operation<Context, Outcome> = (write: Context) => Promise<Outcome>;

async function runTransaction<Outcome>(
  { db, clock, changeBus }: Services,
  { orgId, receiptKey, lockName }: WriteOptions,
  operation: Operation<Write, Outcome>,
): Promise<WriteResult<Outcome>> {
  const changes: ChangeEntry[] = [];
  const notifications: (Notification & { orgId: string })[] = [];

  const result = await db.transaction().execute(async (transaction) => {
    const now = clock.getNow();
    const receipt = receiptKey && (await claimReceipt(transaction, orgId, receiptKey, now));
    // The fingerprint matched, so the stored outcome came from this same operation.
    if (receipt) return receipt as WriteResult<Outcome>;
    if (lockName) await acquireLock(transaction, `${orgId}:${lockName}`);

    const outcome = await operation({
      db: transaction,
      orgId,
      now,
      createId: () => createTimeOrderedId(),
      recordChange: (kind, recordId, scopes) => {
        for (const scope of new Set(scopes)) changes.push({ scope, kind, recordId });
      },
      queueNotification: (memberId, message) => {
        const id = createTimeOrderedId();
        notifications.push({ ...message, id, orgId, memberId, createdAt: now, readAt: null });
        changes.push({ scope: memberId, kind: 'notification', recordId: id });
      },
    });

    await insertRows(transaction, 'notifications', notifications);
    return { outcome, version: await appendToChangeLog(transaction, { orgId, now, changes, receiptKey, outcome }) };
  });

  changeBus.publish(orgId, new Set(changes.map(({ scope }) => scope)));
  return result;
}

/** The only way to change an organisation's data. A thrown error rolls everything back, the receipt included. */
export async function runWrite<Outcome>(
  services: Services,
  options: WriteOptions,
  operation: Operation<Write, Outcome>,
): Promise<WriteResult<Outcome>> {
  for (let retryCount = 0; ; retryCount++) {
    try {
      return await runTransaction(services, options, operation);
    } catch (error) {
      if (!isPostgresError(error, 'deadlockDetected') || retryCount === MAX_DEADLOCK_RETRIES) throw error;
    }
  }
}

/** `runWrite` as the member `actorId`, who cannot be deactivated or change roles until it commits. */
export function runMemberWrite<Outcome>(
  services: Services,
  { actorId, ...options }: WriteOptions & { actorId: string },
  operation: Operation<MemberWrite, Outcome>,
): Promise<WriteResult<Outcome>> {
  return runWrite(services, options, async (write) => {
    const actor = await write.db
      .selectFrom('members')
      .select(['id', 'orgId', 'name', 'roles'])
      .where('orgId', '=', write.orgId)
      .where('id', '=', actorId)
      .where('active', '=', true)
      .forShare()
      .executeTakeFirst();
    if (!actor) throw new NotAMemberError();

    return operation({
      ...write,
      actor,
      // Members are not notified of their own actions.
      queueNotification: (memberId, message) => {
        if (memberId !== actor.id) write.queueNotification(memberId, message);
      },
    });
  });
}
