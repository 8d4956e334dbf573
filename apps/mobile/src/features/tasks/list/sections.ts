import { compareByDueTime } from '@trm/domain/tasks/ordering';
import type { TaskSummary } from '@trm/domain/tasks/schemas';
import { isFinished, isOverdue } from '@trm/domain/tasks/status';
import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { groupBy } from 'es-toolkit';
import type { TaskParty } from './own-tasks';

type SectionTitle = 'Overdue' | 'Today' | 'Tomorrow' | 'Later' | 'Awaiting review' | 'Finished';

/** Whatever needs this party's attention comes first. */
const SECTION_ORDER: Record<TaskParty, SectionTitle[]> = {
  assigneeId: ['Overdue', 'Today', 'Tomorrow', 'Later', 'Awaiting review', 'Finished'],
  creatorId: ['Awaiting review', 'Overdue', 'Today', 'Tomorrow', 'Later', 'Finished'],
};

export type TaskListRow =
  { type: 'task'; id: string; task: TaskSummary } | { type: 'group'; id: string; copy: TaskSummary };
export type TaskListItem = TaskListRow | { type: 'heading'; id: SectionTitle; count: number };

export function toTaskRow(task: TaskSummary): TaskListRow {
  return { type: 'task', id: task.id, task };
}

function groupBySection(tasks: readonly TaskSummary[], now: string): Partial<Record<SectionTitle, TaskSummary[]>> {
  const endOfToday = endOfDay(now).toISOString();
  const endOfTomorrow = endOfDay(addDays(now, 1)).toISOString();
  return groupBy(tasks, (task): SectionTitle => {
    if (isFinished(task)) return 'Finished';
    if (task.status === 'submitted') return 'Awaiting review';
    if (isOverdue(task, now)) return 'Overdue';
    if (task.dueAt <= endOfToday) return 'Today';
    return task.dueAt <= endOfTomorrow ? 'Tomorrow' : 'Later';
  });
}

/**
 * Sorts `tasks` under their headings, as one flat list for virtualisation.
 * Tasks that `toRow` maps to the same id share one row, in the first section that holds any of them.
 */
export function buildListItems(
  tasks: readonly TaskSummary[],
  party: TaskParty,
  now: string,
  toRow: (task: TaskSummary) => TaskListRow = toTaskRow,
): TaskListItem[] {
  const tasksBySection = groupBySection(tasks, now);
  const itemsById = new Map<string, TaskListItem>();
  for (const title of SECTION_ORDER[party]) {
    const sectionTasks = tasksBySection[title]?.sort(compareByDueTime) ?? [];
    if (title === 'Finished') sectionTasks.reverse();
    const rows = sectionTasks.map(toRow).filter(({ id }) => !itemsById.has(id));
    if (rows.length > 0) itemsById.set(title, { type: 'heading', id: title, count: rows.length });
    for (const row of rows) itemsById.set(row.id, row);
  }
  return [...itemsById.values()];
}
