import { listPhotoPaths } from '@trm/domain/forms/answers';
import { canPerformTaskAction } from '@trm/domain/tasks/permissions';
import { formatTaskDraftId } from '@trm/sync/drafts';
import { useRef, type ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormError, SubmitButton, useAction } from '../../ui/input-form';
import { ActionBar, Section } from '../../ui/Screen';
import { useShowToast } from '../../ui/toast';
import { ResponseForm, type ResponseFormHandle } from '../forms/ResponseForm';
import { useDraft } from '../forms/use-draft';
import { useActor } from '../sync/records';
import { TaskLayout, type TaskViewProps } from './TaskLayout';
import { useTaskDispatch } from './use-task-dispatch';

/** A task as its assignee works on it. */
export function CompleteTaskView({ task, form: { name, fields }, onBack }: TaskViewProps): ReactNode {
  const actor = useActor();
  const showToast = useShowToast();
  const dispatchAction = useTaskDispatch();
  const formRef = useRef<ResponseFormHandle>(null);
  const hasForm = fields.length > 0;

  // A returned task starts from its last answers, unless they were a former assignee's.
  const lastAttempt = task.attempts.at(-1);
  const draftId = formatTaskDraftId(task);
  const { initialDraft, revision, saveDraft, saveError } = useDraft(
    draftId,
    lastAttempt?.submittedById === actor.id ? lastAttempt : undefined,
  );

  const startAction = useAction(() => dispatchAction(task, { type: 'start' }));
  const submitAction = useAction(async () => {
    const submission = hasForm ? await formRef.current?.validateAnswers() : { values: {} };
    if (!submission) return;
    const photoPaths = listPhotoPaths(fields, submission.values);
    dispatchAction(task, { ...submission, type: 'submit', attempt: task.attempt + 1 }, { draftId, photoPaths });
  });
  const confirmDraft = (): void => {
    if (formRef.current && saveDraft(formRef.current.getDraft())) showToast('Draft saved on this device');
  };

  const footer = (
    <ActionBar
      notice={
        <>
          {saveError && <Banner tone="danger" title="Draft not saved" message={saveError.message} />}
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

  return (
    <TaskLayout task={task} onBack={onBack} footer={footer}>
      {hasForm && (
        <Section title={name}>
          <ResponseForm
            key={revision}
            ref={formRef}
            fields={fields}
            draftId={draftId}
            initialDraft={initialDraft}
            onDraftChange={saveDraft}
          />
        </Section>
      )}
    </TaskLayout>
  );
}
