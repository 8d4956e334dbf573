import type { Task } from '@trm/domain/tasks/schemas';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { RadioField } from '../../ui/choices';
import { GuardedActionBar } from '../../ui/GuardedActionBar';
import { FormError, SubmitButton, useAction } from '../../ui/input-form';
import { Section } from '../../ui/Screen';
import { ResponseView } from '../forms/ResponseView';
import type { PinnedForm } from '../forms/use-pinned-form';
import { CommentDialog } from '../history/CommentDialog';
import { useTaskDispatch } from './use-task-dispatch';

const EMPTY_RESPONSE = { values: {}, notes: {}, flaggedFieldIds: [] };

/** The answers of each attempt, read-only, starting with the latest. */
export function Attempts({ task, form }: { task: Task; form: PinnedForm }): ReactNode {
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

export function ReviewActionBar({ task }: { task: Task }): ReactNode {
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
