import { TASK_STATUSES, type TaskFilter, type TaskStatus } from '@trm/domain/tasks/schemas';
import { ACTIVE_STATUSES, TASK_STATUS_LABELS, UNFINISHED_STATUSES } from '@trm/domain/tasks/status';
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
  siteId?: string;
}

export const DEFAULT_CHOICES: FilterChoices = { status: 'unfinished', due: 'any', search: '' };

export function toTaskFilter({ status, due, search, siteId }: FilterChoices, now: string): TaskFilter {
  const statusFilter = match(status)
    .returnType<TaskFilter>()
    .with('all', () => ({}))
    .with('unfinished', () => ({ status: [...UNFINISHED_STATUSES] }))
    .with('overdue', () => ({ status: [...ACTIVE_STATUSES], overdue: true }))
    .otherwise((taskStatus) => ({ status: [taskStatus] }));
  const interval = getDayInterval(due, now);
  return { ...statusFilter, siteId, dueFrom: interval?.from, dueTo: interval?.to, search: search.trim() || undefined };
}
