import type { TaskFilter } from '@trm/domain/tasks/schemas';
import { ACTIVE_STATUSES } from '@trm/domain/tasks/status';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import { containsText, isAnyOf } from '../db/expressions';
import type { Tables } from '../db/tables';

const EQUALITY_FILTERS = [
  'assigneeId',
  'creatorId',
  'templateId',
  'batchId',
  'scheduleId',
  'groupId',
  'siteId',
  'flagged',
] as const;

const eb = expressionBuilder<Tables, 'tasks'>();

export function isOverdueTask(now: string): Expression<SqlBool> {
  return eb.and([isAnyOf('tasks.status', ACTIVE_STATUSES), eb('tasks.dueAt', '<', now)]);
}

export function matchesTaskFilter(filter: TaskFilter, now: string): Expression<SqlBool> {
  const { status, overdue, dueFrom, dueTo, updatedBefore, search } = filter;
  const conditions: Expression<SqlBool>[] = [];
  for (const column of EQUALITY_FILTERS) {
    const value = filter[column];
    if (value !== undefined) conditions.push(eb(`tasks.${column}`, '=', value));
  }
  if (status) conditions.push(isAnyOf('tasks.status', status));
  if (overdue !== undefined) conditions.push(overdue ? isOverdueTask(now) : eb.not(isOverdueTask(now)));
  if (dueFrom) conditions.push(eb('tasks.dueAt', '>=', dueFrom));
  if (dueTo) conditions.push(eb('tasks.dueAt', '<=', dueTo));
  if (updatedBefore) conditions.push(eb('tasks.updatedAt', '<', updatedBefore));
  if (search) conditions.push(eb.or([containsText('tasks.title', search), containsText('tasks.description', search)]));
  return eb.and(conditions);
}
