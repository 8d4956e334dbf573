import AlarmClock from '@lucide/icons/icons/alarm-clock';
import Ban from '@lucide/icons/icons/ban';
import ChevronsUp from '@lucide/icons/icons/chevrons-up';
import Circle from '@lucide/icons/icons/circle';
import CircleCheck from '@lucide/icons/icons/circle-check';
import CirclePlay from '@lucide/icons/icons/circle-play';
import Flag from '@lucide/icons/icons/flag';
import Send from '@lucide/icons/icons/send';
import TreePalm from '@lucide/icons/icons/tree-palm';
import Undo2 from '@lucide/icons/icons/undo-2';
import UserX from '@lucide/icons/icons/user-x';
import { isAssignable } from '@trm/domain/members/permissions';
import type { TaskStatus, TaskSummary } from '@trm/domain/tasks/schemas';
import { isActive, isOverdue, TASK_STATUS_LABELS } from '@trm/domain/tasks/status';
import type { ReactNode } from 'react';
import { Row } from '../../ui/layout';
import { useNow } from '../../ui/now';
import { Tag, type TagProps } from '../../ui/Tag';
import { useAssigneeAbsence } from '../requests/leave/absences';
import { DeliveryTag } from '../sync/delivery';
import { useRecord } from '../sync/records';

export const STATUS_APPEARANCE: Record<TaskStatus, Omit<TagProps, 'label'>> = {
  open: { icon: Circle, tone: 'neutral' },
  in_progress: { icon: CirclePlay, tone: 'info' },
  submitted: { icon: Send, tone: 'info' },
  returned: { icon: Undo2, tone: 'warning' },
  accepted: { icon: CircleCheck, tone: 'success' },
  cancelled: { icon: Ban, tone: 'neutral' },
};

/** Whether the task still needs doing and its assignee was deactivated or lost the role. */
export function useIsUnassigned(task: TaskSummary): boolean {
  const assignee = useRecord('member', task.assigneeId);
  return isActive(task) && assignee !== undefined && !isAssignable(assignee);
}

export function TaskTags({ task }: { task: TaskSummary }): ReactNode {
  const now = useNow();
  const isUnassigned = useIsUnassigned(task);
  const absence = useAssigneeAbsence(task);
  return (
    <Row wrap gap="xs">
      <Tag label={TASK_STATUS_LABELS[task.status]} {...STATUS_APPEARANCE[task.status]} />
      {isOverdue(task, now) && <Tag label="Overdue" icon={AlarmClock} tone="danger" />}
      {task.priority === 'high' && isActive(task) && <Tag label="High priority" icon={ChevronsUp} tone="warning" />}
      {task.flagged && <Tag label="Flagged" icon={Flag} tone="warning" />}
      {isUnassigned && <Tag label="Unassigned" icon={UserX} tone="danger" />}
      {absence && !isUnassigned && <Tag label="Assignee on leave" icon={TreePalm} tone="warning" />}
      <DeliveryTag recordId={task.id} />
    </Row>
  );
}
