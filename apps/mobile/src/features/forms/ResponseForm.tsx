import { revalidateLogic, useField, useForm } from '@tanstack/react-form';
import { validateAnswer } from '@trm/domain/forms/answers';
import type { FormField } from '@trm/domain/forms/schemas';
import type { Draft } from '@trm/sync/drafts';
import { useAtomValue } from 'jotai';
import { memo, useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { useScrollToFirstError } from '../../ui/field-errors';
import { Column } from '../../ui/layout';
import { DraftIdContext } from '../photos/camera-recovery';
import { pendingCapturesAtom } from '../photos/pending-captures';
import { AnswerInput } from './AnswerInput';
import { createEntries, getAnswer, toDraft, toSubmission, type FormEntry, type Submission } from './form-entries';
import { useRenderedFieldCount } from './use-rendered-field-count';

/** A label, one line of input and the gap to the next field. */
const MIN_FIELD_HEIGHT = 98;

export interface ResponseFormHandle {
  /** Returns the answers if all are valid. Otherwise marks each invalid field, scrolls to the first and returns null. */
  validateAnswers: () => Promise<Submission | null>;
  getDraft: () => Draft;
}

export interface ResponseFormProps {
  ref?: Ref<ResponseFormHandle>;
  /** Read once. Give the form a new `key` to show other fields. */
  fields: readonly FormField[];
  draftId?: string;
  initialDraft?: Draft;
  onDraftChange?: (draft: Draft) => void;
}

/** Returns the errors by field id, or undefined if there are none. */
function validateEntries({ value: entries }: { value: FormEntry[] }): Map<string, string> | undefined {
  const errors = entries.flatMap((entry) => {
    const message = validateAnswer(entry.field, getAnswer(entry));
    return message === undefined ? [] : [[entry.field.id, message] as const];
  });
  return errors.length > 0 ? new Map(errors) : undefined;
}

interface EntryInputProps {
  entry: FormEntry;
  error: string | undefined;
  onEntriesChange: (update: (entries: FormEntry[]) => FormEntry[]) => void;
}

const EntryInput = memo(function EntryInput({ entry, error, onEntriesChange }: EntryInputProps): ReactNode {
  const changeEntry = (update: (entry: FormEntry) => FormEntry): void =>
    onEntriesChange((entries) => entries.map((other) => (other.field.id === entry.field.id ? update(other) : other)));
  return <AnswerInput entry={entry} error={error} onChange={changeEntry} />;
});

/** The editable form of a task or a request, and the builder's preview. */
export function ResponseForm({ ref, fields, draftId, initialDraft, onDraftChange }: ResponseFormProps): ReactNode {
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
  // One form field for all entries: mounting or changing a field takes time in proportion to the number of fields.
  const { state, handleChange } = useField({ form, name: 'entries', validators: { onDynamic: validateEntries } });
  const errors = state.meta.errors[0];
  const renderedCount = useRenderedFieldCount(state.value.length, MIN_FIELD_HEIGHT);
  const renderedEntries = blockedCount > 0 ? state.value : state.value.slice(0, renderedCount);

  useImperativeHandle(ref, () => ({
    validateAnswers: async () => {
      if (!(await pendingCaptures.waitForCaptures())) return null;
      await form.handleSubmit();
      return form.state.isValid ? toSubmission(form.state.values.entries) : null;
    },
    getDraft: () => toDraft(form.state.values.entries),
  }));

  return (
    <DraftIdContext value={draftId ?? null}>
      <Column gap="xl">
        {renderedEntries.map((entry) => (
          <EntryInput
            key={entry.field.id}
            entry={entry}
            error={errors?.get(entry.field.id)}
            onEntriesChange={handleChange}
          />
        ))}
      </Column>
    </DraftIdContext>
  );
}
