import { canPerformTaskAction } from '@trm/domain/tasks/permissions';
import type { Task } from '@trm/domain/tasks/schemas';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { RadioField } from '../../ui/choices';
import { GuardedActionBar } from '../../ui/GuardedActionBar';
import { FormError, SubmitButton, useAction } from '../../ui/input-form';
import { Section } from '../../ui/Screen';
import { ResponseView } from '../forms/ResponseView';
import { CommentDialog } from '../history/CommentDialog';
import { useActor } from '../sync/records';
import { TaskLayout, type TaskViewProps } from './TaskLayout';
import { UnsentDraft } from './UnsentDraft';
import { useTaskDispatch } from './use-task-dispatch';

const EMPTY_RESPONSE = { values: {}, notes: {}, flaggedFieldIds: [] };

function Attempts({ task, form }: Omit<TaskViewProps, 'onBack'>): ReactNode {
  const [shownAttempt, setShownAttempt] = useState(task.attempt);
  const response = task.attempts.find(({ attempt }) => attempt === shownAttempt);
  const options = task.attempts.map(({ attempt }) => ({ value: attempt, label: `Attempt ${attempt}` }));
  return (
    <Section title={form.name}>
      {options.length > 1 && (
        <RadioField label="Submissions" options={options} value={shownAttempt} onChange={setShownAttempt} />
      )}
      <ResponseView fields={form.fields} response={response ?? EMPTY_RESPONSE} />
    </Section>
  );
}

function ReviewActionBar({ task }: { task: Task }): ReactNode {
  const { attempt } = task;
  const dispatchAction = useTaskDispatch();
  const [isReturning, setIsReturning] = useState(false);
  const acceptAction = useAction(() => dispatchAction(task, { type: 'accept', attempt }));
  return (
    <GuardedActionBar notice={<FormError form={acceptAction} />}>
      <Button label="Return" onPress={() => setIsReturning(true)} />
      <SubmitButton form={acceptAction} label="Accept" />
      {isReturning && (
        <CommentDialog
          title="Return this task"
          submitLabel="Return"
          placeholder="What needs to change?"
          onSubmit={(comment) => dispatchAction(task, { type: 'return', attempt, comment })}
          onClose={() => setIsReturning(false)}
        />
      )}
    </GuardedActionBar>
  );
}

/** A task with its answers read-only, and Accept and Return for whoever reviews it. */
export function ReviewTaskView({ task, form, onBack }: TaskViewProps): ReactNode {
  const canReview = canPerformTaskAction(useActor(), task, 'accept');
  return (
    <TaskLayout task={task} onBack={onBack} footer={canReview && <ReviewActionBar key={task.attempt} task={task} />}>
      {form.fields.length > 0 && <Attempts key={task.attempt} task={task} form={form} />}
      {task.status === 'cancelled' && <UnsentDraft task={task} />}
    </TaskLayout>
  );
}
