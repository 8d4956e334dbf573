import type { Draft } from '@trm/sync/drafts';
import { useCallback, useState } from 'react';
import { useSyncClient } from '../sync/client';

export interface DraftState {
  initialDraft: Draft | undefined;
  /** Returns whether the draft was stored. */
  saveDraft: (draft: Draft) => boolean;
  saveError: Error | null;
}

/** Reads the draft `draftId` once, or else uses `fallback`, and stores changes to it. */
export function useDraft(draftId: string, fallback?: Draft): DraftState {
  const { drafts } = useSyncClient();
  const [initialDraft] = useState(() => drafts.getDraft(draftId) ?? fallback);
  const [saveError, setSaveError] = useState<Error | null>(null);

  const saveDraft = useCallback(
    (draft: Draft) => {
      try {
        drafts.saveDraft(draftId, draft);
        setSaveError(null);
        return true;
      } catch (error) {
        if (!(error instanceof Error)) throw error;
        setSaveError(error);
        return false;
      }
    },
    [drafts, draftId],
  );
  return { initialDraft, saveDraft, saveError };
}
