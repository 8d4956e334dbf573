import { isAssignable } from '@trm/domain/members/permissions';
import type { Member } from '@trm/domain/members/schemas';
import type { TaskSummary } from '@trm/domain/tasks/schemas';
import { isActive } from '@trm/domain/tasks/status';
import { toTaskRow, type TaskListRow } from '../tasks/list/sections';

/** Maps a copy to its group's row, unless it needs the creator individually: a flag to review, or a new assignee. */
export function toCollapsedRow(task: TaskSummary, assignee: Member | undefined): TaskListRow {
  const hasUnreviewedFlag = task.flagged && task.status === 'submitted';
  const needsAssignee = isActive(task) && assignee !== undefined && !isAssignable(assignee);
  if (task.groupId === null || hasUnreviewedFlag || needsAssignee) return toTaskRow(task);
  return { type: 'group', id: task.groupId, copy: task };
}
