import { NotAMemberError } from '@trm/domain/errors';
import type { Actor } from '@trm/domain/members/permissions';
import type { Notification, NotificationMessage } from '@trm/domain/notifications/schemas';
import type { RecordKind } from '@trm/domain/sync/records';
import { v7 as createTimeOrderedId } from 'uuid';
import type { Services } from '../services';
import { commitChanges, type ChangeEntry } from './change-log';
import { isPostgresError, type Database } from './database';
import { fixedSql } from './expressions';
import { acquireLock } from './locks';
import { claimReceipt, type ReceiptKey } from './receipts';
import type { RowBuffer } from './row-buffer';
import { runTransaction } from './transaction';

const MAX_DEADLOCK_RETRIES = 3;

interface NotificationOptions {
  /** By default a message to the member who writes is dropped, since they know what they did. */
  includeActor?: boolean;
}

/** One transaction on one organisation's data. */
export interface Write {
  db: Database;
  /** Stores rows without a round trip of their own. Later statements see them. */
  buffer: RowBuffer;
  orgId: string;
  now: string;
  createId: () => string;
  /** Logs a change for each scope that held the record before the write or holds it after. */
  recordChange: (kind: RecordKind, recordId: string, scopes: readonly string[]) => void;
  queueNotification: (memberId: string, message: NotificationMessage, options?: NotificationOptions) => void;
}

export interface MemberWrite extends Write {
  actor: Actor;
}

export interface WriteOptions {
  orgId: string;
  receiptKey?: ReceiptKey;
  /** Serialises the organisation's writes that share this name. Taken before any row lock. */
  lockName?: string;
  /** The member who writes. They cannot be deactivated or change roles until the commit. */
  actorId?: string;
}

export interface WriteResult<Outcome> {
  outcome: Outcome;
  version: number;
}

/** `actor` is the member `actorId`, if there is one and they are active. */
type Operation<Outcome> = (write: Write, actor: Actor | undefined) => Promise<Outcome>;

async function lockActor(db: Database, orgId: string, actorId: string): Promise<Actor | undefined> {
  const { rows } = await db.executeQuery(fixedSql<Actor>`
    select id, org_id, name, roles from members where org_id = ${orgId} and id = ${actorId} and active for share
  `);
  return rows[0];
}

async function attemptWrite<Outcome>(
  { pool, clock, changeBus }: Services,
  { orgId, receiptKey, lockName, actorId }: WriteOptions,
  operation: Operation<Outcome>,
): Promise<WriteResult<Outcome>> {
  const changes: ChangeEntry[] = [];
  const notifications: (Notification & { orgId: string })[] = [];

  const result = await runTransaction(pool, async (transaction) => {
    const { db, buffer } = transaction;
    const now = clock.getNow();
    // One round trip. The statements run in this order.
    const [receipt, , actor] = await Promise.all([
      receiptKey && claimReceipt(db, orgId, receiptKey, now),
      lockName && acquireLock(db, `${orgId}:${lockName}`),
      actorId === undefined ? undefined : lockActor(db, orgId, actorId),
    ]);
    if (receipt) {
      // Committing waits for the original write's flush, which may still be in progress.
      await transaction.commitWith(fixedSql`select`);
      // The fingerprint matched, so the stored outcome came from this same operation.
      return receipt as WriteResult<Outcome>;
    }

    const write: Write = {
      db,
      buffer,
      orgId,
      now,
      createId: () => createTimeOrderedId(),
      recordChange: (kind, recordId, scopes) => {
        for (const scope of new Set(scopes)) changes.push({ scope, kind, recordId });
      },
      queueNotification: (memberId, message, { includeActor = false } = {}) => {
        if (memberId === actorId && !includeActor) return;
        const id = createTimeOrderedId();
        notifications.push({ id, orgId, memberId, createdAt: now, readAt: null, ...message });
        changes.push({ scope: memberId, kind: 'notification', recordId: id });
      },
    };
    const outcome = await operation(write, actor);

    buffer.insertRows('notifications', notifications);
    return { outcome, version: await commitChanges(transaction, { orgId, now, changes, receiptKey, outcome }) };
  });

  changeBus.publish(orgId, new Set(changes.map(({ scope }) => scope)));
  return result;
}

/** The only way to change an organisation's data. A thrown error rolls everything back, the receipt included. */
export async function runWrite<Outcome>(
  services: Services,
  options: WriteOptions,
  operation: Operation<Outcome>,
): Promise<WriteResult<Outcome>> {
  for (let retryCount = 0; ; retryCount++) {
    try {
      return await attemptWrite(services, options, operation);
    } catch (error) {
      if (!isPostgresError(error, 'deadlockDetected') || retryCount === MAX_DEADLOCK_RETRIES) throw error;
    }
  }
}

/** `runWrite` as the member `actorId`, who must be active. */
export function runMemberWrite<Outcome>(
  services: Services,
  options: WriteOptions & { actorId: string },
  operation: (write: MemberWrite) => Promise<Outcome>,
): Promise<WriteResult<Outcome>> {
  return runWrite(services, options, (write, actor) => {
    if (!actor) throw new NotAMemberError();
    return operation({ actor, ...write });
  });
}
