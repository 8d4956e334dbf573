import { EQUALITY_FILTERS } from '@trm/domain/tasks/matching';
import type { TaskFilter } from '@trm/domain/tasks/schemas';
import { ACTIVE_STATUSES, SUBMITTED_STATUSES } from '@trm/domain/tasks/status';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import { containsText, isAnyOf, withCustomPlan } from '../db/expressions';
import type { Tables } from '../db/tables';

const SEARCHED_COLUMNS = ['tasks.title', 'tasks.description'] as const;

const eb = expressionBuilder<Tables, 'tasks'>();

/** The instant at which a task counts on the overview. `least` ignores a null `submitted_at`. */
export const COUNTED_AT = sql<string>`least(tasks.submitted_at, tasks.due_at)`;

export function isOverdueTask(now: string): Expression<SqlBool> {
  return eb.and([isAnyOf('tasks.status', ACTIVE_STATUSES), eb('tasks.dueAt', '<', now)]);
}

export function matchesTaskFilter(filter: TaskFilter, now: string): Expression<SqlBool> {
  const { status, hasSite, overdue, timeliness, dueFrom, dueTo, countedFrom, countedTo, updatedBefore, search } =
    filter;
  const conditions: Expression<SqlBool>[] = [];
  for (const column of EQUALITY_FILTERS) {
    const value = filter[column];
    if (value !== undefined) conditions.push(eb(`tasks.${column}`, '=', value));
  }
  if (status) conditions.push(isAnyOf('tasks.status', status));
  if (hasSite !== undefined) conditions.push(eb('tasks.siteId', hasSite ? 'is not' : 'is', null));
  if (overdue !== undefined) conditions.push(overdue ? isOverdueTask(now) : eb.not(isOverdueTask(now)));
  if (timeliness) {
    conditions.push(
      isAnyOf('tasks.status', SUBMITTED_STATUSES),
      eb('tasks.submittedAt', timeliness === 'on_time' ? '<=' : '>', eb.ref('tasks.dueAt')),
    );
  }
  if (dueFrom) conditions.push(eb('tasks.dueAt', '>=', dueFrom));
  if (dueTo) conditions.push(eb('tasks.dueAt', '<=', dueTo));
  // The bound on `dueAt` is implied, and lets the query use an index.
  if (countedFrom) conditions.push(eb(COUNTED_AT, '>=', countedFrom), eb('tasks.dueAt', '>=', countedFrom));
  if (countedTo) conditions.push(eb(COUNTED_AT, '<=', countedTo));
  if (updatedBefore) conditions.push(eb('tasks.updatedAt', '<', updatedBefore));
  if (search) conditions.push(eb.or(SEARCHED_COLUMNS.map((column) => containsText(eb.ref(column), search))));
  return withCustomPlan(eb.and(conditions));
}
