import type { Change } from '@trm/domain/sync/changes';
import type { RecordTables } from '@trm/domain/sync/records';
import { z } from 'zod';
import { countRecords, recordCountsSchema, type RecordCounts } from './cache-policy';
import {
  evictShard,
  hasSameRecords,
  listShardKeys,
  readShard,
  splitIntoShards,
  writeShard,
  type Shard,
} from './shards';
import { createEvictingStore, readValue, StorageFullError, type KeyValueStore } from './storage';

const MANIFEST_KEY = 'manifest';

const positionSchema = z.object({ cursor: z.string(), version: z.int() });
export type CachePosition = z.infer<typeof positionSchema>;

/** Describes the whole cache at `position`, including any shards that did not fit. */
const manifestSchema = z.object({ position: positionSchema, shardCount: z.int(), counts: recordCountsSchema });

interface LoadedCache {
  records: Change[];
  /** Undefined unless `records` is complete. */
  position?: CachePosition;
  counts?: RecordCounts;
}

/**
 * The disposable copy of the cache in storage. The manifest is removed before a shard changes and is written last, so
 * a crash leaves records that are usable offline, and no cursor that could skip a change.
 */
export class StoredCache {
  /** What this instance last read or wrote, to tell which shards have changed. */
  private knownShards = new Map<string, Shard>();
  private knownCursor: string | undefined;

  constructor(
    private readonly store: KeyValueStore,
    private readonly memberId: string | undefined,
  ) {}

  loadRecords(): LoadedCache {
    const manifest = readValue(this.store, MANIFEST_KEY, manifestSchema);
    for (const key of listShardKeys(this.store)) {
      const shard = readShard(this.store, key);
      if (shard) this.knownShards.set(key, shard);
    }
    this.knownCursor = manifest?.position.cursor;
    return {
      records: [...this.knownShards.values()].flatMap(({ kind, records }) =>
        records.map((record) => ({ kind, id: record.id, record })),
      ),
      position: manifest?.shardCount === this.knownShards.size ? manifest.position : undefined,
      counts: manifest?.counts,
    };
  }

  /** Like `saveTables`, unless another browser tab has already stored this version or a later one. */
  saveTablesIfNewer(tables: RecordTables, position: CachePosition): void {
    const storedPosition = this.readPosition();
    const isOwnCopy = storedPosition?.cursor === this.knownCursor;
    if (!storedPosition || isOwnCopy || storedPosition.version < position.version) {
      this.saveTables(tables, position);
    } else if (storedPosition.cursor === position.cursor) {
      this.knownShards = splitIntoShards(tables, this.memberId);
      this.knownCursor = position.cursor;
    }
  }

  /** Stores as much of `tables` as fits, in order of priority. */
  saveTables(tables: RecordTables, position: CachePosition): void {
    if (this.readPosition()?.cursor !== this.knownCursor || !this.knownCursor) this.knownShards.clear();
    const shards = splitIntoShards(tables, this.memberId);
    const manifest = { position, shardCount: shards.size, counts: countRecords(tables, this.memberId) };

    this.store.remove(MANIFEST_KEY);
    this.writeChangedShards(shards);
    this.knownShards = shards;
    this.knownCursor = position.cursor;
    try {
      createEvictingStore(this.store, () => evictShard(this.store)).set(MANIFEST_KEY, JSON.stringify(manifest));
    } catch (error) {
      if (!(error instanceof StorageFullError)) throw error;
    }
  }

  clear(): void {
    this.knownShards.clear();
    this.store.clearAll();
  }

  private readPosition(): CachePosition | undefined {
    return readValue(this.store, MANIFEST_KEY, manifestSchema)?.position;
  }

  private writeChangedShards(shards: ReadonlyMap<string, Shard>): void {
    for (const key of this.store.getAllKeys()) if (!shards.has(key)) this.store.remove(key);
    const storedKeys = new Set(this.store.getAllKeys());
    for (const [key, shard] of shards) {
      const isCurrent = storedKeys.has(key) && hasSameRecords(shard, this.knownShards.get(key));
      if (!isCurrent && !writeShard(this.store, key, shard)) return;
    }
  }
}
