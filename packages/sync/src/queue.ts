import { commandSchema } from '@trm/domain/sync/commands';
import { z } from 'zod';
import { readJson, type KeyValueStore } from './storage';

const KEY_PREFIX = 'command/';

const deliverySchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('waiting') }),
  /** Committed at `version`. Still replayed until the cache has reached that version. */
  z.object({ state: z.literal('sent'), version: z.int() }),
  /** Refused. Neither replayed nor sent until the member retries it. */
  z.object({ state: z.literal('parked'), code: z.string(), reason: z.string() }),
]);
export type Delivery = z.infer<typeof deliverySchema>;

const queueEntrySchema = z.object({
  /** Also the request's idempotency key. */
  id: z.string(),
  sequence: z.int(),
  queuedAt: z.string(),
  command: commandSchema,
  /** Names the record for the member, even after it has left the cache. */
  title: z.string(),
  /** Uploaded before the command is sent. */
  photoPaths: z.array(z.string()),
  /** The draft that is deleted when the command retires. */
  draftId: z.string().nullable(),
  delivery: deliverySchema,
});
export type QueueEntry = z.infer<typeof queueEntrySchema>;

/** Omits each parked entry, and the later entries for the same record, which depend on it. */
export function listUnblockedEntries(entries: readonly QueueEntry[]): QueueEntry[] {
  const blockedRecordIds = new Set<string>();
  return entries.filter(({ command, delivery }) => {
    if (delivery.state === 'parked') blockedRecordIds.add(command.recordId);
    return !blockedRecordIds.has(command.recordId);
  });
}

/** Outgoing commands. Each has its own key and none is held in memory, because browser tabs share the store. */
export class CommandQueue {
  constructor(private readonly store: KeyValueStore) {}

  listEntries(): QueueEntry[] {
    return this.store
      .getAllKeys()
      .filter((key) => key.startsWith(KEY_PREFIX))
      .flatMap((key) => this.readEntry(key) ?? [])
      .sort((left, right) => left.sequence - right.sequence || left.id.localeCompare(right.id));
  }

  addEntry(entry: Omit<QueueEntry, 'sequence' | 'delivery'>): void {
    const sequence = (this.listEntries().at(-1)?.sequence ?? 0) + 1;
    this.writeEntry({ ...entry, sequence, delivery: { state: 'waiting' } });
  }

  setDelivery(entryId: string, delivery: Delivery): void {
    const entry = this.readEntry(KEY_PREFIX + entryId);
    if (entry) this.writeEntry({ ...entry, delivery });
  }

  removeEntry(entryId: string): void {
    this.store.remove(KEY_PREFIX + entryId);
  }

  private readEntry(key: string): QueueEntry | undefined {
    return queueEntrySchema.optional().parse(readJson(this.store, key));
  }

  private writeEntry(entry: QueueEntry): void {
    this.store.set(KEY_PREFIX + entry.id, JSON.stringify(entry));
  }
}
