import { match } from 'ts-pattern';
import type { RecordsByKind } from '../sync/records';
import { isActive } from '../tasks/status';
import { isPreferenceEnabled, type NotificationPreferences } from './preferences';
import type { Notification } from './schemas';

export interface DeliveryContext {
  preferences: NotificationPreferences;
  tasksById: ReadonlyMap<string, Pick<RecordsByKind['task'], 'assigneeId' | 'status' | 'dueAt'>>;
  requestsById: ReadonlyMap<string, Pick<RecordsByKind['request'], 'approverId' | 'status'>>;
  now: string;
}

/** Whether the work that the notification asks for is still the member's to do. */
function isCurrent({ memberId, data }: Notification, { tasksById, requestsById, now }: DeliveryContext): boolean {
  const { kind, taskId, requestId, dueAt } = data;
  const task = taskId ? tasksById.get(taskId) : undefined;
  const request = requestId ? requestsById.get(requestId) : undefined;
  // A notification about an import has no taskId.
  const isStillAssigned = taskId === undefined || (task?.assigneeId === memberId && isActive(task));
  const isStillDue = dueAt !== undefined && dueAt > now && (!task || task.dueAt === dueAt);
  return match(kind)
    .with('task_assigned', 'task_returned', () => isStillAssigned)
    .with('task_due', () => isStillAssigned && isStillDue)
    .with('task_submitted', 'task_flagged', () => task?.status === 'submitted')
    .with('request_submitted', () => request?.status === 'pending' && request.approverId === memberId)
    .with('request_decided', 'schedule_paused', () => true)
    .exhaustive();
}

/** Whether `notification` should go beyond the inbox, as an alert on a device or in an e-mail. */
export function shouldDeliver(notification: Notification, context: DeliveryContext): boolean {
  return (
    notification.readAt === null &&
    isPreferenceEnabled(context.preferences, notification.data.kind) &&
    isCurrent(notification, context)
  );
}
