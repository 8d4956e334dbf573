import { z } from 'zod';
import { readJson, type KeyValueStore } from './storage';

const KEY_PREFIX = 'draft/';

// Looser than a submission: a draft holds input exactly as typed, valid or not.
const draftSchema = z.object({
  values: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.array(z.string()), z.null()])),
  notes: z.record(z.string(), z.string()),
});
export type Draft = z.infer<typeof draftSchema>;

export class DraftStore {
  constructor(private readonly store: KeyValueStore) {}

  getDraft(draftId: string): Draft | undefined {
    return draftSchema.optional().parse(readJson(this.store, KEY_PREFIX + draftId));
  }

  /** Throws a `StorageFullError` if the draft does not fit even after the cache is evicted. */
  saveDraft(draftId: string, draft: Draft): void {
    this.store.set(KEY_PREFIX + draftId, JSON.stringify(draft));
  }

  deleteDraft(draftId: string): void {
    this.store.remove(KEY_PREFIX + draftId);
  }
}
