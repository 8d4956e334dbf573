import { canPerformTaskAction } from '@trm/domain/tasks/permissions';
import type { Task } from '@trm/domain/tasks/schemas';
import { useRef, useState, type ReactNode } from 'react';
import type { PinnedForm } from '../forms/use-pinned-form';
import { useActor } from '../sync/records';
import { CompletionActionBar, TaskForm, type TaskFormHandle } from './task-completion';
import { Attempts, ReviewActionBar } from './task-review';
import { TaskLayout } from './TaskLayout';
import { UnsentDraft } from './UnsentDraft';

interface TaskViewProps {
  task: Task;
  form: PinnedForm;
  onBack: (() => void) | null;
}

/**
 * A task with its form for the assignee, or else with its answers read-only. The layout stays mounted from one task or
 * status to the next, so every part that holds state has the attempt as its key.
 */
export function TaskView({ task, form, onBack }: TaskViewProps): ReactNode {
  const actor = useActor();
  const formRef = useRef<TaskFormHandle>(null);
  const [draftError, setDraftError] = useState<Error | null>(null);
  const attemptKey = `${task.id}/${task.attempt}`;
  const hasForm = form.fields.length > 0;

  if (canPerformTaskAction(actor, task, 'submit')) {
    const footer = (
      <CompletionActionBar key={attemptKey} task={task} form={form} formRef={formRef} draftError={draftError} />
    );
    return (
      <TaskLayout task={task} scrollKey={attemptKey} onBack={onBack} footer={footer}>
        {hasForm && <TaskForm key={attemptKey} ref={formRef} task={task} form={form} onDraftError={setDraftError} />}
      </TaskLayout>
    );
  }
  const footer = canPerformTaskAction(actor, task, 'accept') && <ReviewActionBar key={attemptKey} task={task} />;
  return (
    <TaskLayout task={task} scrollKey={task.id} onBack={onBack} footer={footer}>
      {hasForm && <Attempts key={attemptKey} task={task} form={form} />}
      {task.status === 'cancelled' && <UnsentDraft task={task} />}
    </TaskLayout>
  );
}
