import { RECORD_KINDS, type RecordKind, type RecordTables, type SyncedRecord } from '@trm/domain/sync/records';
import { groupBy } from 'es-toolkit';
import { getStoragePriority, STORAGE_PRIORITIES } from './cache-policy';
import { packJson, unpackJson } from './packed-json';
import { createEvictingStore, listKeys, type KeyValueStore } from './storage';

// Raise the number when the packing or a record's shape changes. Devices then ignore older shards and take a snapshot.
const KEY_PREFIX = 'records-1/';
const BUCKET_COUNT = 64;

/** Records that are stored under one key. Keys sort by priority, most important first. */
export interface Shard {
  kind: RecordKind;
  records: SyncedRecord[];
}

/** Numbers a record's shard within its kind. Grouping by a number avoids building a key for every record. */
function getShardIndex(kind: RecordKind, record: SyncedRecord, memberId: string | undefined): number {
  const priority = getStoragePriority(kind, record, memberId);
  // The last digits of a UUID are random.
  const bucket = priority === STORAGE_PRIORITIES.reference ? 0 : parseInt(record.id.slice(-2), 16) % BUCKET_COUNT;
  return priority * BUCKET_COUNT + bucket;
}

function formatShardKey(kind: RecordKind, shardIndex: number): string {
  return `${KEY_PREFIX}${Math.floor(shardIndex / BUCKET_COUNT)}/${kind}/${shardIndex % BUCKET_COUNT}`;
}

/** Returns the shards of `tables` in key order. */
export function splitIntoShards(tables: RecordTables, memberId: string | undefined): Map<string, Shard> {
  const shards = RECORD_KINDS.flatMap((kind) => {
    const recordsByIndex = groupBy([...tables[kind].values()], (record) => getShardIndex(kind, record, memberId));
    return Object.entries(recordsByIndex).map(
      ([shardIndex, records]) => [formatShardKey(kind, Number(shardIndex)), { kind, records }] as const,
    );
  });
  return new Map(shards.sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1)));
}

/** Compares by identity, since a change replaces its record. */
export function hasSameRecords({ records }: Shard, other: Shard | undefined): boolean {
  return records.length === other?.records.length && records.every((record, index) => record === other.records[index]);
}

export function listShardKeys(store: KeyValueStore): string[] {
  return listKeys(store, KEY_PREFIX).sort();
}

/** Returns undefined if the shard is absent or corrupt. */
export function readShard(store: KeyValueStore, key: string): Shard | undefined {
  try {
    return unpackJson(store.getString(key) ?? '') as Shard;
  } catch {
    return undefined;
  }
}

/** Removes the least important shard whose key sorts after `afterKey`. Returns whether there was one. */
export function evictShard(store: KeyValueStore, afterKey = ''): boolean {
  const lastKey = listShardKeys(store).at(-1);
  if (lastKey === undefined || lastKey <= afterKey) return false;
  store.remove(lastKey);
  return true;
}

/** Evicts less important shards to make room. Returns false if that is not enough, leaving none from `key` on. */
export function writeShard(store: KeyValueStore, key: string, shard: Shard): boolean {
  const packedShard = packJson(shard);
  try {
    createEvictingStore(store, () => evictShard(store, key)).set(key, packedShard);
    return true;
  } catch {
    store.remove(key);
    return false;
  }
}
