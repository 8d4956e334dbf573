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

export type TaskListItem =
  { type: 'heading'; id: SectionTitle; count: number } | { type: 'task'; id: string; task: TaskSummary };

function compareByDueTime(left: TaskSummary, right: TaskSummary): number {
  if (left.dueAt !== right.dueAt) return left.dueAt < right.dueAt ? -1 : 1;
  return left.id < right.id ? -1 : 1;
}

/** Sorts `tasks` under their headings, as one flat list for virtualisation. */
export function buildListItems(tasks: readonly TaskSummary[], party: TaskParty, now: string): TaskListItem[] {
  const endOfToday = endOfDay(now).toISOString();
  const endOfTomorrow = endOfDay(addDays(now, 1)).toISOString();
  const tasksBySection: Partial<Record<SectionTitle, TaskSummary[]>> = groupBy(tasks, (task): SectionTitle => {
    if (isFinished(task)) return 'Finished';
    if (task.status === 'submitted') return 'Awaiting review';
    if (isOverdue(task, now)) return 'Overdue';
    if (task.dueAt <= endOfToday) return 'Today';
    return task.dueAt <= endOfTomorrow ? 'Tomorrow' : 'Later';
  });

  return SECTION_ORDER[party].flatMap((title): TaskListItem[] => {
    const sectionTasks = tasksBySection[title]?.sort(compareByDueTime);
    if (!sectionTasks) return [];
    if (title === 'Finished') sectionTasks.reverse();
    return [
      { type: 'heading', id: title, count: sectionTasks.length },
      ...sectionTasks.map((task): TaskListItem => ({ type: 'task', id: task.id, task })),
    ];
  });
}
