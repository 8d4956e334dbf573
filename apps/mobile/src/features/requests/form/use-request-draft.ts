import type { CreateRequestInput } from '@trm/domain/requests/schemas';
import type { Draft, DraftStore } from '@trm/sync/drafts';
import { useState } from 'react';
import { useDraft } from '../../forms/use-draft';
import { useSyncClient } from '../../sync/client';
import { termInputsSchema, toTermInputs, type TermInputs } from './term-inputs';

interface RequestDraft {
  initialAnswers: Draft | undefined;
  /** The form's `key`: it changes when another browser tab replaces the answers. */
  answersRevision: number;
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
  const [edit, setEdit] = useState<{ inputs: TermInputs; revision: number }>();
  // An edit made here gives way once another browser tab has replaced the draft.
  const termInputs =
    edit?.revision === terms.revision ? edit.inputs : termInputsSchema.parse(terms.initialDraft?.values ?? {});

  return {
    initialAnswers: answers.initialDraft,
    answersRevision: answers.revision,
    saveAnswers: answers.saveDraft,
    termInputs,
    setTermInputs: (inputs) => {
      setEdit({ inputs, revision: terms.revision });
      terms.saveDraft({ values: inputs, notes: {} });
    },
    saveError: answers.saveError ?? terms.saveError,
    deleteDraft: () => {
      for (const partId of Object.values(partIds)) drafts.deleteDraft(partId);
    },
  };
}
