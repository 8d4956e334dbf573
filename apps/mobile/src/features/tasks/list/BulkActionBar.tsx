import { canPerformTaskAction } from '@trm/domain/tasks/permissions';
import type { TaskSummary } from '@trm/domain/tasks/schemas';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { ActionBar } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { useActor } from '../../sync/records';
import { AcceptTasksDialog, CancelTasksDialog, ReassignTasksDialog } from '../task-dialogs';

const BULK_ACTIONS = [
  { type: 'cancel', label: 'Cancel', Dialog: CancelTasksDialog },
  { type: 'edit', label: 'Reassign', Dialog: ReassignTasksDialog },
  { type: 'accept', label: 'Accept', Dialog: AcceptTasksDialog },
] as const;

interface PendingAction {
  Dialog: (typeof BULK_ACTIONS)[number]['Dialog'];
  tasks: TaskSummary[];
}

/** Acts on several tasks at once. Each action applies to those of `tasks` whose status allows it. */
export function BulkActionBar({ tasks, onDone }: { tasks: readonly TaskSummary[]; onDone: () => void }): ReactNode {
  const actor = useActor();
  const [pendingAction, setPendingAction] = useState<PendingAction | null>(null);
  return (
    <ActionBar notice={<Text variant="titleSmall">{`${tasks.length} selected`}</Text>}>
      {BULK_ACTIONS.map(({ type, label, Dialog }) => {
        const eligibleTasks = tasks.filter((task) => canPerformTaskAction(actor, task, type));
        return (
          <Button
            key={type}
            variant={type === 'accept' ? 'primary' : 'text'}
            label={label}
            disabled={eligibleTasks.length === 0}
            onPress={() => setPendingAction({ Dialog, tasks: eligibleTasks })}
          />
        );
      })}
      {pendingAction && (
        <pendingAction.Dialog tasks={pendingAction.tasks} onDone={onDone} onClose={() => setPendingAction(null)} />
      )}
    </ActionBar>
  );
}
