import Undo2 from '@lucide/icons/icons/undo-2';
import { canPerformTaskAction } from '@trm/domain/tasks/permissions';
import type { Task } from '@trm/domain/tasks/schemas';
import { capitalize } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Fact, Facts } from '../../ui/Facts';
import { Column } from '../../ui/layout';
import { formatInstant } from '../../ui/locale';
import { useNow } from '../../ui/now';
import { Screen, Section, type ScreenProps } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Timeline } from '../history/Timeline';
import { useMemberName } from '../members/member-names';
import { useMarkRecordRead } from '../notifications/use-mark-record-read';
import { LeaveWarning } from '../requests/leave/LeaveWarning';
import { RefusalBanner } from '../sync/delivery';
import { useActor, useRecord } from '../sync/records';
import { EditTaskDialog } from './EditTaskDialog';
import { CancelTasksDialog, ReassignTasksDialog } from './task-dialogs';
import { TaskTags, useIsUnassigned } from './TaskTags';

function TaskHeading({ task }: { task: Task }): ReactNode {
  const site = useRecord('site', task.siteId);
  return (
    <Column gap="md">
      <Text variant="headlineSmall" role="heading" selectable>
        {task.title}
      </Text>
      <TaskTags task={task} />
      {task.description !== '' && <Text selectable>{task.description}</Text>}
      <Facts>
        <Fact label="Due" value={formatInstant(task.dueAt, useNow())} />
        <Fact label="Assignee" value={useMemberName(task.assigneeId)} />
        <Fact label="Priority" value={capitalize(task.priority)} />
        {site && <Fact label="Site" value={site.name} />}
      </Facts>
    </Column>
  );
}

interface TaskLayoutProps extends Pick<ScreenProps, 'scrollKey' | 'onBack' | 'footer' | 'children'> {
  task: Task;
}

/** What every view of a task shows. `children` are its form or its answers. */
export function TaskLayout({ task, children, ...screenProps }: TaskLayoutProps): ReactNode {
  const actor = useActor();
  const isUnassigned = useIsUnassigned(task);
  useMarkRecordRead(task.id);
  useMarkRecordRead(task.batchId);
  const [openDialog, setOpenDialog] = useState<'edit' | 'reassign' | 'cancel' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const canEdit = canPerformTaskAction(actor, task, 'edit');
  const returnComment = task.status === 'cancelled' ? null : task.attempts.at(-1)?.returnComment;

  return (
    <Screen
      {...screenProps}
      title="Task"
      headerActions={
        <>
          {canEdit && <Button variant="text" label="Edit" onPress={() => setOpenDialog('edit')} />}
          {canEdit && <Button variant="text" label="Reassign" onPress={() => setOpenDialog('reassign')} />}
          {canPerformTaskAction(actor, task, 'cancel') && (
            <Button variant="text" label="Cancel task" onPress={() => setOpenDialog('cancel')} />
          )}
        </>
      }
    >
      <RefusalBanner key={task.id} recordId={task.id} />
      <TaskHeading task={task} />
      {isUnassigned && canEdit && (
        <Banner tone="warning" message="The assignee can no longer do this task. Reassign it to somebody who can." />
      )}
      {!isUnassigned && canEdit && <LeaveWarning memberIds={[task.assigneeId]} dueAt={task.dueAt} />}
      {returnComment ? (
        <Banner tone="warning" icon={Undo2} title="What needs to change" message={returnComment} />
      ) : null}
      {children}
      <Section title="History">
        <Timeline events={task.history} />
      </Section>

      {openDialog === 'edit' && <EditTaskDialog task={task} onClose={closeDialog} />}
      {openDialog === 'reassign' && <ReassignTasksDialog tasks={[task]} onClose={closeDialog} />}
      {openDialog === 'cancel' && <CancelTasksDialog tasks={[task]} onClose={closeDialog} />}
    </Screen>
  );
}
