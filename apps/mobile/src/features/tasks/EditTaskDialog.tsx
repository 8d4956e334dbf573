import type { TaskSummary } from '@trm/domain/tasks/schemas';
import { pick } from 'es-toolkit';
import type { ReactNode } from 'react';
import { DateTimeField } from '../../ui/date-fields';
import { FormDialog, useInputForm } from '../../ui/input-form';
import { AssigneeField } from './AssigneeField';
import { DescriptionField, PriorityField, TitleField } from './content-fields';
import { useTaskDispatch } from './use-task-dispatch';

export function EditTaskDialog({ task, onClose }: { task: TaskSummary; onClose: () => void }): ReactNode {
  const dispatchAction = useTaskDispatch();
  const form = useInputForm({
    initialValues: pick(task, ['title', 'description', 'assigneeId', 'dueAt', 'priority']),
    onSubmit: (_values, _idempotencyKey, changedValues) => dispatchAction(task, { ...changedValues, type: 'edit' }),
    onSuccess: onClose,
  });
  return (
    <FormDialog title="Edit task" form={form} submitLabel="Save" onClose={onClose}>
      <TitleField {...form.bindField('title')} />
      <DescriptionField {...form.bindField('description')} />
      <AssigneeField {...form.bindField('assigneeId')} dueAt={form.values.dueAt} />
      <DateTimeField {...form.bindField('dueAt')} label="Due" />
      <PriorityField {...form.bindField('priority')} />
    </FormDialog>
  );
}
