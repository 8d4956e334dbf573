import { createTextMatcher } from '../search';
import type { TaskFilter, TaskSummary } from './schemas';
import { isOverdue, isSubmitted } from './status';

/** The filters that are compared with the task field of the same name. */
export const EQUALITY_FILTERS = [
  'assigneeId',
  'creatorId',
  'templateId',
  'batchId',
  'scheduleId',
  'groupId',
  'siteId',
  'flagged',
] as const;

function getTimeliness(task: TaskSummary): TaskFilter['timeliness'] {
  if (task.submittedAt === null || !isSubmitted(task)) return undefined;
  return task.submittedAt <= task.dueAt ? 'on_time' : 'late';
}

function getCountedAt({ submittedAt, dueAt }: TaskSummary): string {
  return submittedAt !== null && submittedAt < dueAt ? submittedAt : dueAt;
}

function isWithinRange(instant: string, from = instant, to = instant): boolean {
  return instant >= from && instant <= to;
}

/** Applies `filter` to cached tasks, as the server's `matchesTaskFilter` applies it in SQL. */
export function createTaskMatcher(filter: TaskFilter, now: string): (task: TaskSummary) => boolean {
  const { status, hasSite, overdue, timeliness, updatedBefore } = filter;
  const comparedFields = EQUALITY_FILTERS.filter((field) => filter[field] !== undefined);
  const matchesText = createTextMatcher(filter.search ?? '');
  return (task) =>
    (!status || status.includes(task.status)) &&
    comparedFields.every((field) => task[field] === filter[field]) &&
    (hasSite === undefined || (task.siteId !== null) === hasSite) &&
    (overdue === undefined || isOverdue(task, now) === overdue) &&
    (!timeliness || getTimeliness(task) === timeliness) &&
    isWithinRange(task.dueAt, filter.dueFrom, filter.dueTo) &&
    isWithinRange(getCountedAt(task), filter.countedFrom, filter.countedTo) &&
    (!updatedBefore || task.updatedAt < updatedBefore) &&
    (!filter.search || matchesText(task.title) || matchesText(task.description));
}
