import type { Change } from '@trm/domain/sync/changes';
import { mapValues } from 'es-toolkit';
import { countRecords, listExpirations } from './cache-policy';
import type { KeyValueStore } from './storage';
import { StoredCache, type CachePosition } from './stored-cache';
import { applyChanges, EMPTY_TABLES } from './tables';

const ZERO_COUNTS = countRecords(EMPTY_TABLES);

/** The records that the server has confirmed. After a pull memory is complete, whatever fitted in storage. */
export class RecordCache {
  tables = EMPTY_TABLES;
  /** Undefined until `tables` is complete. */
  position: CachePosition | undefined;
  /** The records that `tables` lacks because they did not fit in storage. */
  omittedCounts = ZERO_COUNTS;

  private readonly storedCache: StoredCache;

  /** The open tasks of `memberId` are the last to be evicted. */
  constructor(store: KeyValueStore, memberId?: string) {
    this.storedCache = new StoredCache(store, memberId);
    const { records, position, counts } = this.storedCache.loadRecords();
    this.tables = applyChanges(EMPTY_TABLES, records);
    this.position = position;
    if (counts && !position) {
      this.omittedCounts = mapValues(countRecords(this.tables, memberId), (count, name) => counts[name] - count);
    }
  }

  applyChanges(changes: readonly Change[], position: CachePosition, retainedSince: string): void {
    const tables = applyChanges(this.tables, [...listExpirations(this.tables, retainedSince), ...changes]);
    if (tables === this.tables && position.cursor === this.position?.cursor) return;
    this.tables = tables;
    this.position = position;
    this.storedCache.saveTablesIfNewer(tables, position);
  }

  replaceAll(records: readonly Change[], position: CachePosition): void {
    this.tables = applyChanges(EMPTY_TABLES, records);
    this.position = position;
    this.omittedCounts = ZERO_COUNTS;
    this.storedCache.saveTables(this.tables, position);
  }

  clear(): void {
    this.tables = EMPTY_TABLES;
    this.position = undefined;
    this.omittedCounts = ZERO_COUNTS;
    this.storedCache.clear();
  }
}
