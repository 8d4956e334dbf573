import type { Change } from '@trm/domain/sync/changes';
import { RECORD_KINDS, type RecordKind, type RecordTables, type SyncedRecord } from '@trm/domain/sync/records';

export const EMPTY_TABLES: RecordTables = Object.fromEntries(RECORD_KINDS.map((kind) => [kind, new Map()])) as Record<
  RecordKind,
  Map<string, never>
>;

/** Returns `tables` with `changes` applied. Untouched tables and records keep their identity, so views can skip them. */
export function applyChanges(tables: RecordTables, changes: readonly Change[]): RecordTables {
  if (changes.length === 0) return tables;
  const changedTables = new Map<RecordKind, Map<string, SyncedRecord>>();
  for (const { kind, id, record } of changes) {
    const table = changedTables.get(kind) ?? new Map<string, SyncedRecord>(tables[kind]);
    changedTables.set(kind, table);
    if (record) table.set(id, record);
    else table.delete(id);
  }
  return { ...tables, ...Object.fromEntries(changedTables) };
}
