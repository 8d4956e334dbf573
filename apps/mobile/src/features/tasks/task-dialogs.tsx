import { ValidationError } from '@trm/domain/errors';
import type { TaskAction, TaskSummary } from '@trm/domain/tasks/schemas';
import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { FormDialog, useInputForm } from '../../ui/input-form';
import { formatCount } from '../../ui/locale';
import { AssigneeField } from './AssigneeField';
import { useTaskDispatch } from './use-task-dispatch';

interface TasksDialogProps {
  tasks: readonly TaskSummary[];
  /** Called once the action is queued for every task. */
  onDone?: () => void;
  onClose: () => void;
}

function describeTasks(tasks: readonly TaskSummary[]): string {
  return tasks.length === 1 ? 'task' : formatCount(tasks.length, 'task');
}

function useDispatchToAll({
  tasks,
  onDone,
}: TasksDialogProps): (createAction: (task: TaskSummary) => TaskAction) => void {
  const dispatchAction = useTaskDispatch();
  return (createAction) => {
    for (const task of tasks) dispatchAction(task, createAction(task));
    onDone?.();
  };
}

export function AcceptTasksDialog(props: TasksDialogProps): ReactNode {
  const dispatchToAll = useDispatchToAll(props);
  const flaggedCount = props.tasks.filter(({ flagged }) => flagged).length;
  const flagWarning = flaggedCount > 0 ? `This includes ${formatCount(flaggedCount, 'flagged task')}. ` : '';
  return (
    <ConfirmDialog
      title={`Accept ${describeTasks(props.tasks)}?`}
      message={`${flagWarning}An accepted task can’t be reopened.`}
      confirmLabel="Accept"
      onConfirm={() => dispatchToAll(({ attempt }) => ({ type: 'accept', attempt }))}
      onClose={props.onClose}
    />
  );
}

export function CancelTasksDialog(props: TasksDialogProps): ReactNode {
  const dispatchToAll = useDispatchToAll(props);
  return (
    <ConfirmDialog
      title={`Cancel ${describeTasks(props.tasks)}?`}
      message="A cancelled task keeps its history, but can’t be reopened."
      closeLabel="Keep"
      confirmLabel={`Cancel ${describeTasks(props.tasks)}`}
      onConfirm={() => dispatchToAll(() => ({ type: 'cancel' }))}
      onClose={props.onClose}
    />
  );
}

export function ReassignTasksDialog(props: TasksDialogProps): ReactNode {
  const dispatchToAll = useDispatchToAll(props);
  const form = useInputForm({
    initialValues: { assigneeId: '' },
    onSubmit: ({ assigneeId }) => {
      if (!assigneeId) throw new ValidationError({ assigneeId: 'Choose who should do this' });
      dispatchToAll(() => ({ type: 'edit', assigneeId }));
    },
    onSuccess: props.onClose,
  });
  return (
    <FormDialog
      title={`Reassign ${describeTasks(props.tasks)}`}
      form={form}
      submitLabel="Reassign"
      onClose={props.onClose}
    >
      <AssigneeField {...form.bindField('assigneeId')} dueAt={props.tasks.map(({ dueAt }) => dueAt)} />
    </FormDialog>
  );
}
