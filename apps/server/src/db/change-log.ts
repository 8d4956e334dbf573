import type { RecordKind } from '@trm/domain/sync/records';
import { fixedSql } from './expressions';
import type { ReceiptKey } from './receipts';
import type { Transaction } from './transaction';

export interface ChangeEntry {
  /** A member's id, or the organisation's id for records that every member holds. */
  scope: string;
  kind: RecordKind;
  recordId: string;
}

interface Commit {
  orgId: string;
  now: string;
  changes: readonly ChangeEntry[];
  receiptKey: ReceiptKey | undefined;
  outcome: unknown;
}

/**
 * Increments the organisation's version, appends `changes` under it, completes the receipt and commits.
 * Returns the version.
 * The counter's row lock lasts until commit, so versions commit in order and a reader misses none.
 * It also serialises the organisation's writers, so this is the transaction's last statement.
 */
export async function commitChanges(transaction: Transaction, commit: Commit): Promise<number> {
  const { orgId, now, changes, receiptKey, outcome } = commit;
  // A version without a log row could not be recognised as a cursor.
  const hasChanges = changes.length > 0;
  const [head] = await transaction.commitWith(fixedSql<{ version: number }>`
    with head as (
      update organisation_versions
      set version = version + ${hasChanges ? 1 : 0}, changed_at = coalesce(${hasChanges ? now : null}, changed_at)
      where org_id = ${orgId}
      returning org_id, version, changed_at
    ), log as (
      insert into changes (org_id, version, changed_at, scope, kind, record_id)
      select distinct head.*, entry.*
      from head, json_to_recordset(${JSON.stringify(changes)}) as entry (scope uuid, kind text, "recordId" uuid)
    ), receipt as (
      update receipts set outcome = ${receiptKey ? JSON.stringify(outcome ?? null) : null}, version = head.version
      from head
      where receipts.org_id = ${orgId} and member_id = ${receiptKey?.memberId ?? null} and key = ${receiptKey?.key ?? null}
    )
    select version from head
  `);
  if (!head) throw new Error(`organisation_versions has no row for org_id ${orgId}`);
  return head.version;
}
