import { changeSchema, type Change } from '@trm/domain/sync/changes';
import { RECORD_KINDS, type SyncedRecord } from '@trm/domain/sync/records';
import { z } from 'zod';
import { readJson, type KeyValueStore } from './storage';
import { applyChanges, EMPTY_TABLES } from './tables';

const POSITION_KEY = 'position';

const positionSchema = z.object({ cursor: z.string(), version: z.int() });
export type CachePosition = z.infer<typeof positionSchema>;

/** The records that the server has confirmed. Memory is complete; the stored copy is disposable. */
export class RecordCache {
  tables = EMPTY_TABLES;
  /** Undefined until a snapshot has completed. */
  position: CachePosition | undefined;

  constructor(private readonly store: KeyValueStore) {
    try {
      this.position = positionSchema.optional().parse(readJson(store, POSITION_KEY));
      const recordKeys = store.getAllKeys().filter((key) => key !== POSITION_KEY);
      this.tables = applyChanges(
        EMPTY_TABLES,
        recordKeys.map((key) => changeSchema.parse(readJson(store, key))),
      );
    } catch {
      this.clear();
    }
  }

  applyChanges(changes: readonly Change[], position: CachePosition): void {
    const storedPosition = this.store.getString(POSITION_KEY);
    const wasStoreCurrent = storedPosition === JSON.stringify(this.position);
    this.tables = applyChanges(this.tables, changes);
    this.position = position;

    // The store is not current after an eviction, or after another browser tab wrote to it.
    if (wasStoreCurrent) this.persistChanges(changes);
    else if (storedPosition !== JSON.stringify(position)) this.persistAll();
  }

  replaceAll(records: readonly Change[], position: CachePosition): void {
    this.tables = applyChanges(EMPTY_TABLES, records);
    this.position = position;
    this.persistAll();
  }

  evictStoredCopy(): void {
    this.store.remove(POSITION_KEY);
    this.store.clearAll();
  }

  clear(): void {
    this.tables = EMPTY_TABLES;
    this.position = undefined;
    this.evictStoredCopy();
  }

  private persistAll(): void {
    this.evictStoredCopy();
    this.persistChanges(
      RECORD_KINDS.flatMap((kind) =>
        Array.from<SyncedRecord, Change>(this.tables[kind].values(), (record) => ({ kind, id: record.id, record })),
      ),
    );
  }

  /** Writes the position last, so that after a crash the same changes are pulled again. */
  private persistChanges(changes: readonly Change[]): void {
    try {
      for (const change of changes) {
        const key = `${change.kind}/${change.id}`;
        if (change.record) this.store.set(key, JSON.stringify(change));
        else this.store.remove(key);
      }
      this.store.set(POSITION_KEY, JSON.stringify(this.position));
    } catch {
      // Storage is full. What fitted stays readable offline, and the next start takes a snapshot.
      this.store.remove(POSITION_KEY);
    }
  }
}
