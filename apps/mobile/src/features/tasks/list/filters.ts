import { TASK_STATUSES, type TaskFilter, type TaskStatus, type TaskSummary } from '@trm/domain/tasks/schemas';
import { ACTIVE_STATUSES, isOverdue, TASK_STATUS_LABELS } from '@trm/domain/tasks/status';
import { match } from 'ts-pattern';
import type { Option } from '../../../ui/choices';
import { getDayInterval, type DayRange } from '../../../ui/DayRangeFilter';

export type StatusChoice = TaskStatus | 'unfinished' | 'overdue' | 'all';

export const STATUS_OPTIONS: Option<StatusChoice>[] = [
  { value: 'unfinished', label: 'Unfinished' },
  { value: 'overdue', label: 'Overdue' },
  ...TASK_STATUSES.map((status) => ({ value: status, label: TASK_STATUS_LABELS[status] })),
  { value: 'all', label: 'Any status' },
];

/** What the filter bar shows. */
export interface FilterChoices {
  status: StatusChoice;
  due: DayRange;
  search: string;
}

export const DEFAULT_CHOICES: FilterChoices = { status: 'unfinished', due: 'any', search: '' };

export function toTaskFilter({ status, due, search }: FilterChoices, now: string): TaskFilter {
  const statusFilter = match(status)
    .returnType<TaskFilter>()
    .with('all', () => ({}))
    .with('unfinished', () => ({ status: [...ACTIVE_STATUSES, 'submitted'] }))
    .with('overdue', () => ({ status: [...ACTIVE_STATUSES], overdue: true }))
    .otherwise((taskStatus) => ({ status: [taskStatus] }));
  const interval = getDayInterval(due, now);
  return { ...statusFilter, dueFrom: interval?.from, dueTo: interval?.to, search: search.trim() || undefined };
}

/** Applies `filter` to cached tasks, as the server applies it to older ones. */
export function createTaskMatcher(
  { status, overdue, dueFrom, dueTo, search }: TaskFilter,
  now: string,
): (task: TaskSummary) => boolean {
  const searchText = search?.toLowerCase();
  return (task) =>
    (!status || status.includes(task.status)) &&
    (!overdue || isOverdue(task, now)) &&
    (!dueFrom || task.dueAt >= dueFrom) &&
    (!dueTo || task.dueAt <= dueTo) &&
    (!searchText ||
      task.title.toLowerCase().includes(searchText) ||
      task.description.toLowerCase().includes(searchText));
}
