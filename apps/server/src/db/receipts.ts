import { ProblemError } from '@trm/domain/errors';
import type { Database } from './database';
import { fixedSql } from './expressions';

export interface ReceiptKey {
  memberId: string;
  key: string;
  /** A hash of the request, to detect a key reused for a different one. */
  fingerprint: Buffer;
}

export interface StoredReceipt {
  outcome: unknown;
  version: number;
}

/**
 * Inserts the receipt, or returns the stored one if this request has already committed.
 * A concurrent duplicate blocks on the primary key until the first commits or rolls back.
 */
export async function claimReceipt(
  transaction: Database,
  orgId: string,
  receiptKey: ReceiptKey,
  now: string,
): Promise<StoredReceipt | undefined> {
  const { numAffectedRows } = await transaction.executeQuery(fixedSql`
    insert into receipts (org_id, member_id, key, fingerprint, created_at)
    values (${orgId}, ${receiptKey.memberId}, ${receiptKey.key}, ${receiptKey.fingerprint}, ${now})
    on conflict do nothing
  `);
  if (numAffectedRows === 1n) return undefined;

  const { fingerprint, ...receipt } = await transaction
    .selectFrom('receipts')
    .select(['outcome', 'version', 'fingerprint'])
    .where('orgId', '=', orgId)
    .where('memberId', '=', receiptKey.memberId)
    .where('key', '=', receiptKey.key)
    .executeTakeFirstOrThrow();
  if (!fingerprint.equals(receiptKey.fingerprint)) {
    throw new ProblemError(422, 'idempotency-key-reused', 'This Idempotency-Key was used for a different request.');
  }
  return receipt;
}
