import type { TaskSummary } from './schemas';

type SortableTask = Pick<TaskSummary, 'id' | 'dueAt'>;

export function compareByDueTime(left: SortableTask, right: SortableTask): number {
  if (left.dueAt !== right.dueAt) return left.dueAt < right.dueAt ? -1 : 1;
  return left.id < right.id ? -1 : 1;
}
