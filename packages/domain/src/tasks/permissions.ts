import { match } from 'ts-pattern';
import { ConflictError, ForbiddenError } from '../errors';
import { hasPermission, type Actor } from '../members/permissions';
import type { TaskActionType, TaskSummary } from './schemas';
import { listAllowedActions, TASK_STATUS_LABELS } from './status';

type TaskParties = Pick<TaskSummary, 'creatorId' | 'assigneeId' | 'status'>;

/** Whether `actor` created `record` and still holds the role, or is an admin acting for its creator. */
export function canManage(actor: Actor, record: { creatorId: string }): boolean {
  return hasPermission(actor, 'administer') || (record.creatorId === actor.id && hasPermission(actor, 'createTasks'));
}

function isAuthorised(actor: Actor, task: TaskParties, actionType: TaskActionType): boolean {
  return match(actionType)
    .with('start', 'submit', () => task.assigneeId === actor.id && hasPermission(actor, 'completeTasks'))
    .with('edit', 'accept', 'return', 'cancel', () => canManage(actor, task))
    .exhaustive();
}

export function canPerformTaskAction(actor: Actor, task: TaskParties, actionType: TaskActionType): boolean {
  return isAuthorised(actor, task, actionType) && listAllowedActions(task.status).includes(actionType);
}

export function assertCanPerformTaskAction(actor: Actor, task: TaskParties, actionType: TaskActionType): void {
  if (canPerformTaskAction(actor, task, actionType)) return;
  if (!isAuthorised(actor, task, actionType)) throw new ForbiddenError(`This task is not yours to ${actionType}.`);
  const statusLabel = TASK_STATUS_LABELS[task.status].toLowerCase();
  throw new ConflictError('wrong-state', `This task is ${statusLabel}, so you can’t ${actionType} it.`);
}
