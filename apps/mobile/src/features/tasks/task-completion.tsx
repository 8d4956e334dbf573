import { listPhotoPaths } from '@trm/domain/forms/answers';
import { canPerformTaskAction } from '@trm/domain/tasks/permissions';
import type { Task } from '@trm/domain/tasks/schemas';
import { formatTaskDraftId } from '@trm/sync/drafts';
import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref, type RefObject } from 'react';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormError, SubmitButton, useAction } from '../../ui/input-form';
import { ActionBar, Section } from '../../ui/Screen';
import { useShowToast } from '../../ui/toast';
import type { Submission } from '../forms/form-entries';
import { ResponseForm, type ResponseFormHandle } from '../forms/ResponseForm';
import { useDraft } from '../forms/use-draft';
import type { PinnedForm } from '../forms/use-pinned-form';
import { useActor } from '../sync/records';
import { useTaskDispatch } from './use-task-dispatch';

export interface TaskFormHandle {
  /** Resolves with the answers only if all are valid. */
  validateAnswers: () => Promise<Submission | null> | undefined;
  /** Returns whether the draft was stored. */
  saveDraft: () => boolean;
}

interface TaskFormProps {
  ref: Ref<TaskFormHandle>;
  task: Task;
  form: PinnedForm;
  onDraftError: (error: Error | null) => void;
}

/** The assignee's form for the next attempt at `task`. Give it a new `key` for another task or attempt. */
export function TaskForm({ ref, task, form, onDraftError }: TaskFormProps): ReactNode {
  const actor = useActor();
  const formRef = useRef<ResponseFormHandle>(null);
  // A returned task starts from its last answers, unless they were a former assignee's.
  const lastAttempt = task.attempts.at(-1);
  const draftId = formatTaskDraftId(task);
  const { initialDraft, revision, saveDraft, saveError } = useDraft(
    draftId,
    lastAttempt?.submittedById === actor.id ? lastAttempt : undefined,
  );

  useEffect(() => {
    if (!saveError) return;
    onDraftError(saveError);
    return () => onDraftError(null);
  }, [saveError, onDraftError]);
  useImperativeHandle(ref, () => ({
    validateAnswers: () => formRef.current?.validateAnswers(),
    saveDraft: () => formRef.current !== null && saveDraft(formRef.current.getDraft()),
  }));

  return (
    <Section title={form.name}>
      <ResponseForm
        key={revision}
        ref={formRef}
        fields={form.fields}
        draftId={draftId}
        initialDraft={initialDraft}
        onDraftChange={saveDraft}
      />
    </Section>
  );
}

interface CompletionActionBarProps {
  task: Task;
  form: PinnedForm;
  formRef: RefObject<TaskFormHandle | null>;
  draftError: Error | null;
}

export function CompletionActionBar({
  task,
  form: { fields },
  formRef,
  draftError,
}: CompletionActionBarProps): ReactNode {
  const actor = useActor();
  const showToast = useShowToast();
  const dispatchAction = useTaskDispatch();
  const hasForm = fields.length > 0;

  const startAction = useAction(() => dispatchAction(task, { type: 'start' }));
  const submitAction = useAction(async () => {
    const submission = hasForm ? await formRef.current?.validateAnswers() : { values: {} };
    if (!submission) return;
    dispatchAction(
      task,
      { ...submission, type: 'submit', attempt: task.attempt + 1 },
      { draftId: formatTaskDraftId(task), photoPaths: listPhotoPaths(fields, submission.values) },
    );
  });
  const confirmDraft = (): void => {
    if (formRef.current?.saveDraft()) showToast('Draft saved on this device');
  };

  return (
    <ActionBar
      notice={
        <>
          {draftError && <Banner tone="danger" title="Draft not saved" message={draftError.message} />}
          <FormError form={startAction} />
          <FormError form={submitAction} />
        </>
      }
    >
      {canPerformTaskAction(actor, task, 'start') && <Button label="Start" onPress={startAction.submit} />}
      {hasForm && <Button label="Save draft" onPress={confirmDraft} />}
      <SubmitButton form={submitAction} label="Submit" />
    </ActionBar>
  );
}
