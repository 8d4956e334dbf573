import { queueEntrySchema, type Delivery, type QueueEntry } from './queue-entry';
import { listKeys, readValue, type KeyValueStore } from './storage';

export type { Delivery, QueueEntry };

const KEY_PREFIX = 'command/';

/** Outgoing commands. Each has its own key, so that browser tabs that share the store cannot overwrite each other's. */
export class CommandQueue {
  /** The stored text of every entry, readable or not, so that a reload parses only what has changed. */
  private jsonByKey = new Map<string, string | undefined>();
  /** In sending order. */
  private entriesByKey = new Map<string, QueueEntry>();
  private lastSequence = 0;

  constructor(private readonly store: KeyValueStore) {
    this.reloadEntries();
  }

  /** Reads what other browser tabs have written, and returns whether anything has changed. */
  reloadEntries(): boolean {
    const keys = listKeys(this.store, KEY_PREFIX);
    const jsonByKey = new Map(keys.map((key) => [key, this.store.getString(key)]));
    const isUnchanged = (key: string): boolean => jsonByKey.get(key) === this.jsonByKey.get(key);
    if (keys.length === this.jsonByKey.size && keys.every(isUnchanged)) return false;

    const entries = keys
      .map((key) => (isUnchanged(key) ? this.entriesByKey.get(key) : readValue(this.store, key, queueEntrySchema)))
      .filter((entry) => entry !== undefined)
      .sort((left, right) => left.sequence - right.sequence || left.queuedAt.localeCompare(right.queuedAt));
    this.jsonByKey = jsonByKey;
    this.entriesByKey = new Map(entries.map((entry) => [KEY_PREFIX + entry.id, entry]));
    this.lastSequence = entries.at(-1)?.sequence ?? 0;
    return true;
  }

  listEntries(): QueueEntry[] {
    return [...this.entriesByKey.values()];
  }

  listRecordEntries(recordId: string): QueueEntry[] {
    return this.listEntries().filter(({ command }) => command.recordId === recordId);
  }

  /** Lists the entry `entryId`, then those that build on it: the later ones in the same state on the same record. */
  listEntryWithDependents(entryId: string): QueueEntry[] {
    const entry = this.entriesByKey.get(KEY_PREFIX + entryId);
    if (!entry) return [];
    const entries = this.listRecordEntries(entry.command.recordId);
    return entries.slice(entries.indexOf(entry)).filter(({ delivery }) => delivery.state === entry.delivery.state);
  }

  /** Counts the entries that are corrupt or were written by a newer release. They stay in the store. */
  countUnreadableEntries(): number {
    return this.jsonByKey.size - this.entriesByKey.size;
  }

  addEntry(entry: Omit<QueueEntry, 'formatVersion' | 'sequence' | 'delivery'>): void {
    this.writeEntry({ formatVersion: 1, ...entry, sequence: ++this.lastSequence, delivery: { state: 'waiting' } });
  }

  setDelivery(entryId: string, delivery: Delivery): void {
    const entry = this.entriesByKey.get(KEY_PREFIX + entryId);
    // Another tab may have discarded or retired the entry, which must not bring it back.
    if (this.store.getString(KEY_PREFIX + entryId) === undefined) this.removeEntry(entryId);
    else if (entry) this.writeEntry({ ...entry, delivery });
  }

  removeEntry(entryId: string): void {
    const key = KEY_PREFIX + entryId;
    this.store.remove(key);
    this.jsonByKey.delete(key);
    this.entriesByKey.delete(key);
  }

  private writeEntry(entry: QueueEntry): void {
    const key = KEY_PREFIX + entry.id;
    const json = JSON.stringify(entry);
    this.store.set(key, json);
    this.jsonByKey.set(key, json);
    this.entriesByKey.set(key, entry);
  }
}
