import { addMilliseconds, DAY_MS } from '@trm/domain/durations';
import type { Command } from '@trm/domain/sync/commands';
import type { RecordTables } from '@trm/domain/sync/records';
import { isActive } from '@trm/domain/tasks/status';
import { noop } from 'es-toolkit';
import { DraftStore, formatTaskDraftId } from './drafts';
import { CommandQueue } from './queue';
import { isParked, isSupersededBy, type QueueEntry } from './queue-entry';
import type { PendingPhotos } from './sender';
import { listKeys, type KeyValueStore } from './storage';

const PHOTO_KEY_PREFIX = 'photo';
// A task that was reassigned may come back.
const UNUSED_DRAFT_RETENTION_MS = 30 * DAY_MS;
// A form that is still open may hold a photo that no stored draft cites.
const UNUSED_PHOTO_RETENTION_MS = DAY_MS;

/** A draft's id starts with its kind, then the id of its task, its request type or its refused request. */
function isDraftInUse(draftId: string, tables: RecordTables, queuedRecordIds: ReadonlySet<string>): boolean {
  const [kind, recordId = ''] = draftId.split('/');
  if (queuedRecordIds.has(recordId)) return true;
  if (kind === 'request') return tables.requestType.has(recordId);
  if (kind !== 'task') return true;
  const task = tables.task.get(recordId);
  return task !== undefined && isActive(task) && formatTaskDraftId(task) === draftId;
}

/** What only this device holds of one member's work: commands, drafts and photos. Decides when each is deleted. */
export class LocalWork {
  readonly queue: CommandQueue;
  readonly drafts: DraftStore;

  constructor(
    private readonly store: KeyValueStore,
    private readonly photos: PendingPhotos,
  ) {
    this.queue = new CommandQueue(store);
    this.drafts = new DraftStore(store);
  }

  /** Members of a device share its photo store, so each deletes only the photos that they registered. */
  registerPhoto(path: string): void {
    this.store.set(PHOTO_KEY_PREFIX + path, new Date().toISOString());
  }

  removeSupersededEntries({ recordId, action }: Command): void {
    for (const entry of this.queue.listRecordEntries(recordId)) {
      if (isParked(entry) && isSupersededBy(entry.command.action, action)) this.queue.removeEntry(entry.id);
    }
  }

  /** Removes a command whose effect the cache holds. The entry goes last, so that a crash repeats the clean-up. */
  retireEntry({ id, draftId, photoPaths, queuedAt }: QueueEntry): void {
    if (draftId) this.drafts.deleteDraftUnlessNewer(draftId, queuedAt);
    // `deleteUnusedPhotos` repeats a deletion that fails.
    for (const path of photoPaths) this.deletePhoto(path).catch(noop);
    this.queue.removeEntry(id);
  }

  /** Deletes old drafts that no form can open any more. `tables` must be complete. */
  deleteUnusedDrafts(tables: RecordTables, now: string): void {
    const queuedRecordIds = new Set(this.queue.listEntries().map(({ command }) => command.recordId));
    for (const draftId of this.drafts.listDraftIds()) {
      if (isDraftInUse(draftId, tables, queuedRecordIds)) continue;
      this.drafts.deleteDraftUnlessNewer(draftId, addMilliseconds(now, -UNUSED_DRAFT_RETENTION_MS));
    }
  }

  async deleteUnusedPhotos(now: string): Promise<void> {
    const retainedSince = addMilliseconds(now, -UNUSED_PHOTO_RETENTION_MS);
    // Searched as text, so that an unreadable draft or command keeps its photos too.
    const storedTexts = this.store.getAllKeys().map((key) => this.store.getString(key) ?? '');
    const unusedPaths = listKeys(this.store, PHOTO_KEY_PREFIX)
      .filter((key) => (this.store.getString(key) ?? now) < retainedSince)
      .map((key) => key.slice(PHOTO_KEY_PREFIX.length))
      .filter((path) => !storedTexts.some((text) => text.includes(path)));
    await Promise.allSettled(unusedPaths.map((path) => this.deletePhoto(path)));
  }

  private async deletePhoto(path: string): Promise<void> {
    await this.photos.deletePhoto(path);
    this.store.remove(PHOTO_KEY_PREFIX + path);
  }
}
