import { revalidateLogic, useForm } from '@tanstack/react-form';
import { validateAnswer } from '@trm/domain/forms/answers';
import type { FormField } from '@trm/domain/forms/schemas';
import type { Draft } from '@trm/sync/drafts';
import { useAtomValue } from 'jotai';
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { useScrollToFirstError } from '../../ui/field-errors';
import { Column } from '../../ui/layout';
import { pendingCapturesAtom } from '../photos/pending-captures';
import { AnswerInput } from './AnswerInput';
import { createEntries, getAnswer, toDraft, toSubmission, type FormEntry, type Submission } from './form-entries';

export interface ResponseFormHandle {
  /** Returns the answers if all are valid. Otherwise marks each invalid field, scrolls to the first and returns null. */
  validateAnswers: () => Promise<Submission | null>;
  getDraft: () => Draft;
}

export interface ResponseFormProps {
  ref?: Ref<ResponseFormHandle>;
  /** Read once. Give the form a new `key` to show other fields. */
  fields: readonly FormField[];
  initialDraft?: Draft;
  onDraftChange?: (draft: Draft) => void;
}

const ENTRY_VALIDATORS = {
  onDynamic: ({ value }: { value: FormEntry }) => validateAnswer(value.field, getAnswer(value)),
};

/** The editable form of a task or a request, and the builder's preview. */
export function ResponseForm({ ref, fields, initialDraft, onDraftChange }: ResponseFormProps): ReactNode {
  const pendingCaptures = useAtomValue(pendingCapturesAtom);
  const [defaultValues] = useState(() => ({ entries: createEntries(fields, initialDraft) }));
  const [blockedCount, setBlockedCount] = useState(0);
  useScrollToFirstError(blockedCount);

  const form = useForm({
    defaultValues,
    // Quiet until the first Submit; from then on each message follows its field's changes.
    validationLogic: revalidateLogic(),
    canSubmitWhenInvalid: true,
    listeners: { onChange: ({ formApi }) => onDraftChange?.(toDraft(formApi.state.values.entries)) },
    onSubmitInvalid: () => setBlockedCount((count) => count + 1),
  });

  useImperativeHandle(ref, () => ({
    validateAnswers: async () => {
      if (!(await pendingCaptures.waitForCaptures())) return null;
      await form.handleSubmit();
      return form.state.isValid ? toSubmission(form.state.values.entries) : null;
    },
    getDraft: () => toDraft(form.state.values.entries),
  }));

  return (
    <Column gap="xl">
      {defaultValues.entries.map(({ field }, index) => (
        <form.Field key={field.id} name={`entries[${index}]`} validators={ENTRY_VALIDATORS}>
          {({ state, handleChange }) => (
            <AnswerInput entry={state.value} error={state.meta.errors[0]} onChange={handleChange} />
          )}
        </form.Field>
      ))}
    </Column>
  );
}
