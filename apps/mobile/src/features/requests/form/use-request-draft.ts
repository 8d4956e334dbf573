import type { CreateRequestInput } from '@trm/domain/requests/schemas';
import type { Draft, DraftStore } from '@trm/sync/drafts';
import { useState } from 'react';
import { useDraft } from '../../forms/use-draft';
import { useSyncClient } from '../../sync/client';
import { termInputsSchema, toTermInputs, type TermInputs } from './term-inputs';

interface RequestDraft {
  initialAnswers: Draft | undefined;
  saveAnswers: (answers: Draft) => void;
  termInputs: TermInputs;
  setTermInputs: (inputs: TermInputs) => void;
  saveError: Error | null;
  deleteDraft: () => void;
}

// Stored apart, because a form may have a field whose id is also a term's name.
function getPartIds(draftId: string): { answers: string; terms: string } {
  return { answers: `request/${draftId}/answers`, terms: `request/${draftId}/terms` };
}

export function hasRequestDraft(drafts: DraftStore, draftId: string): boolean {
  return Object.values(getPartIds(draftId)).some((partId) => drafts.getDraft(partId) !== undefined);
}

/** Reads the request draft `draftId` once, or else starts from `fallback`, and stores changes to it. */
export function useRequestDraft(draftId: string, fallback: CreateRequestInput | undefined): RequestDraft {
  const { drafts } = useSyncClient();
  const partIds = getPartIds(draftId);
  const answers = useDraft(partIds.answers, fallback && { values: fallback.values, notes: fallback.notes ?? {} });
  const terms = useDraft(partIds.terms, fallback && { values: toTermInputs(fallback), notes: {} });
  const [termInputs, setTermInputs] = useState(() => termInputsSchema.parse(terms.initialDraft?.values ?? {}));

  return {
    initialAnswers: answers.initialDraft,
    saveAnswers: answers.saveDraft,
    termInputs,
    setTermInputs: (inputs) => {
      setTermInputs(inputs);
      terms.saveDraft({ values: inputs, notes: {} });
    },
    saveError: answers.saveError ?? terms.saveError,
    deleteDraft: () => {
      for (const partId of Object.values(partIds)) drafts.deleteDraft(partId);
    },
  };
}
