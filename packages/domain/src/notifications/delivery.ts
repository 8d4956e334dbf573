import type { TaskSummary } from '../tasks/schemas';
import { isActive } from '../tasks/status';
import { isPreferenceEnabled, type NotificationPreferences } from './preferences';
import type { Notification, NotificationKind } from './schemas';

const ASSIGNEE_KINDS: readonly NotificationKind[] = ['task_assigned', 'task_returned', 'task_due'];

export interface DeliveryContext {
  preferences: NotificationPreferences;
  tasksById: ReadonlyMap<string, Pick<TaskSummary, 'assigneeId' | 'status' | 'dueAt'>>;
  now: string;
}

/** Whether the notification asks for work that is no longer the member's to do, or no longer due at that time. */
function isObsolete({ memberId, data }: Notification, { tasksById, now }: DeliveryContext): boolean {
  if (data.dueAt !== undefined && data.dueAt <= now) return true;
  if (data.taskId === undefined || !ASSIGNEE_KINDS.includes(data.kind)) return false;
  const task = tasksById.get(data.taskId);
  if (task?.assigneeId !== memberId || !isActive(task)) return true;
  return data.dueAt !== undefined && data.dueAt !== task.dueAt;
}

/** Whether `notification` should go beyond the inbox, as an alert on a device or in an e-mail. */
export function shouldDeliver(notification: Notification, context: DeliveryContext): boolean {
  return (
    notification.readAt === null &&
    isPreferenceEnabled(context.preferences, notification.data.kind) &&
    !isObsolete(notification, context)
  );
}
