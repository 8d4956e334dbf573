import { match } from 'ts-pattern';
import type { TaskActionType, TaskStatus, TaskSummary } from './schemas';

/** The statuses in which the assignee still has work to do. */
export const ACTIVE_STATUSES: readonly TaskStatus[] = ['open', 'in_progress', 'returned'];
export const FINISHED_STATUSES: readonly TaskStatus[] = ['accepted', 'cancelled'];
export const UNFINISHED_STATUSES: readonly TaskStatus[] = [...ACTIVE_STATUSES, 'submitted'];
/** The statuses in which the latest submission stands. */
export const SUBMITTED_STATUSES: readonly TaskStatus[] = ['submitted', 'accepted'];

export const TASK_STATUS_LABELS: Record<TaskStatus, string> = {
  open: 'Open',
  in_progress: 'In progress',
  submitted: 'Submitted',
  returned: 'Returned',
  accepted: 'Accepted',
  cancelled: 'Cancelled',
};

export function isActive({ status }: Pick<TaskSummary, 'status'>): boolean {
  return ACTIVE_STATUSES.includes(status);
}

export function isFinished({ status }: Pick<TaskSummary, 'status'>): boolean {
  return FINISHED_STATUSES.includes(status);
}

export function isSubmitted({ status }: Pick<TaskSummary, 'status'>): boolean {
  return SUBMITTED_STATUSES.includes(status);
}

export function isOverdue(task: Pick<TaskSummary, 'status' | 'dueAt'>, now: string): boolean {
  return isActive(task) && task.dueAt < now;
}

export function listAllowedActions(status: TaskStatus): TaskActionType[] {
  return match(status)
    .returnType<TaskActionType[]>()
    .with('open', 'returned', () => ['start', 'submit', 'edit', 'cancel'])
    .with('in_progress', () => ['submit', 'edit', 'cancel'])
    .with('submitted', () => ['accept', 'return', 'cancel'])
    .with('accepted', 'cancelled', () => [])
    .exhaustive();
}
