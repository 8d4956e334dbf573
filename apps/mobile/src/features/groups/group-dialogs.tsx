import { taskGroupSchema, type TaskGroup } from '@trm/domain/groups/schemas';
import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { DateTimeField } from '../../ui/date-fields';
import { FormDialog, useInputForm } from '../../ui/input-form';
import { formatCount } from '../../ui/locale';
import { Text } from '../../ui/Text';
import { useOnlineWrite } from '../sync/server-data';

interface GroupDialogProps {
  group: TaskGroup;
  onClose: () => void;
}

export function MoveGroupDialog({ group, onClose }: GroupDialogProps): ReactNode {
  const writeOnline = useOnlineWrite();
  const form = useInputForm({
    initialValues: { dueAt: group.dueAt },
    onSubmit: (body, idempotencyKey) =>
      writeOnline({ method: 'PATCH', path: `/taskGroups/${group.id}`, body, idempotencyKey, schema: taskGroupSchema }),
    onSuccess: onClose,
  });
  return (
    <FormDialog title="Move due time" form={form} submitLabel="Move" onClose={onClose}>
      <Text>{`This applies to the ${formatCount(group.activeCount, 'task')} still to do.`}</Text>
      <DateTimeField {...form.bindField('dueAt')} label="Due" />
    </FormDialog>
  );
}

export function CancelGroupDialog({ group, onClose }: GroupDialogProps): ReactNode {
  const { id, activeCount, awaitingReviewCount } = group;
  const writeOnline = useOnlineWrite();
  const reviewWarning =
    awaitingReviewCount > 0 ? `This includes ${formatCount(awaitingReviewCount, 'task')} awaiting review. ` : '';
  return (
    <ConfirmDialog
      title="Cancel for all?"
      message={`${reviewWarning}Accepted tasks stay accepted. A cancelled task can’t be reopened.`}
      closeLabel="Keep"
      confirmLabel={`Cancel ${formatCount(activeCount + awaitingReviewCount, 'task')}`}
      onConfirm={() => writeOnline({ method: 'POST', path: `/taskGroups/${id}/cancel`, schema: taskGroupSchema })}
      onClose={onClose}
    />
  );
}
