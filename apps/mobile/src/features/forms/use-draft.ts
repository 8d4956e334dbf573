import type { Draft } from '@trm/sync/drafts';
import { isEqual } from 'es-toolkit';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useSyncClient } from '../sync/client';

export interface DraftState {
  initialDraft: Draft | undefined;
  /** Increases when another browser tab has replaced `initialDraft`. Use it as the form's `key`. */
  revision: number;
  /** Returns whether the draft was stored. */
  saveDraft: (draft: Draft) => boolean;
  saveError: Error | null;
}

/** Reads the draft `draftId`, or else uses `fallback`, and stores changes to it. */
export function useDraft(draftId: string, fallback?: Draft): DraftState {
  const { drafts } = useSyncClient();
  const [loaded, setLoaded] = useState(() => ({ initialDraft: drafts.getDraft(draftId) ?? fallback, revision: 0 }));
  const [saveError, setSaveError] = useState<Error | null>(null);
  const knownDraftRef = useRef(loaded.initialDraft);

  // Without this, the next keystroke here would overwrite what was typed in the other tab.
  useEffect(
    () =>
      drafts.subscribeToExternalWrites(() => {
        const storedDraft = drafts.getDraft(draftId);
        if (!storedDraft || isEqual(storedDraft, knownDraftRef.current)) return;
        knownDraftRef.current = storedDraft;
        setLoaded(({ revision }) => ({ initialDraft: storedDraft, revision: revision + 1 }));
      }),
    [drafts, draftId],
  );

  const saveDraft = useCallback(
    (draft: Draft) => {
      try {
        drafts.saveDraft(draftId, draft);
        knownDraftRef.current = draft;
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
  return { ...loaded, saveDraft, saveError };
}
