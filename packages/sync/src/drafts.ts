import { v4 as createRandomId } from 'uuid';
import { z } from 'zod';
import { listKeys, readValue, type KeyValueStore } from './storage';

const KEY_PREFIX = 'draft/';
const UNREADABLE_KEY_PREFIX = 'unreadable-draft/';

// Looser than a submission: a draft holds input exactly as typed, valid or not.
const draftSchema = z.object({
  values: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.array(z.string()), z.null()])),
  notes: z.record(z.string(), z.string()),
});
export type Draft = z.infer<typeof draftSchema>;

/** Devices hold drafts across releases. A new shape needs a new `formatVersion`, and this one must stay readable. */
const storedDraftSchema = z.object({ formatVersion: z.literal(1), savedAt: z.string(), draft: draftSchema });
type StoredDraft = z.infer<typeof storedDraftSchema>;

/** The id of the draft of the task's next attempt. */
export function formatTaskDraftId(task: { id: string; attempt: number }): string {
  return `task/${task.id}/${task.attempt + 1}`;
}

export class DraftStore {
  /** Known to be readable, so that each keystroke need not validate the whole draft again. */
  private lastSavedJson: string | undefined;

  constructor(private readonly store: KeyValueStore) {}

  listDraftIds(): string[] {
    return listKeys(this.store, KEY_PREFIX).map((key) => key.slice(KEY_PREFIX.length));
  }

  getDraft(draftId: string): Draft | undefined {
    return this.readStoredDraft(draftId)?.draft;
  }

  /** Throws a `StorageFullError` if the draft does not fit even after the cache is evicted. */
  saveDraft(draftId: string, draft: Draft): void {
    this.backUpIfUnreadable(draftId);
    const storedDraft: StoredDraft = { formatVersion: 1, savedAt: new Date().toISOString(), draft };
    this.lastSavedJson = JSON.stringify(storedDraft);
    this.store.set(KEY_PREFIX + draftId, this.lastSavedJson);
  }

  deleteDraft(draftId: string): void {
    this.store.remove(KEY_PREFIX + draftId);
  }

  /** Keeps the draft if it was saved after `instant` or is unreadable. */
  deleteDraftUnlessNewer(draftId: string, instant: string): void {
    const storedDraft = this.readStoredDraft(draftId);
    if (storedDraft && storedDraft.savedAt <= instant) this.deleteDraft(draftId);
  }

  /** Calls `listener` when another browser tab may have changed a draft. Returns the function that unsubscribes. */
  subscribeToExternalWrites(listener: () => void): (() => void) | undefined {
    return this.store.subscribeToExternalWrites?.(listener);
  }

  private readStoredDraft(draftId: string): StoredDraft | undefined {
    return readValue(this.store, KEY_PREFIX + draftId, storedDraftSchema);
  }

  private backUpIfUnreadable(draftId: string): void {
    const json = this.store.getString(KEY_PREFIX + draftId);
    if (json !== undefined && json !== this.lastSavedJson && !this.readStoredDraft(draftId)) {
      this.store.set(`${UNREADABLE_KEY_PREFIX}${draftId}/${createRandomId()}`, json);
    }
  }
}
