import { getDatePart } from '@trm/domain/requests/date-ranges';
import type { RequestFilter } from '@trm/domain/requests/schemas';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import { isAnyOf } from '../db/expressions';
import type { Tables } from '../db/tables';

const EQUALITY_FILTERS = ['requesterId', 'approverId', 'typeId'] as const;

const eb = expressionBuilder<Tables, 'requests'>();

/** Compares `dateColumn` with the date of `bound`, or `createdAt` with its instant if the request has no dates. */
function compareDate(dateColumn: 'startDate' | 'endDate', operator: '>=' | '<=', bound: string): Expression<SqlBool> {
  return eb.fn.coalesce(
    eb(`requests.${dateColumn}`, operator, getDatePart(bound)),
    eb('requests.createdAt', operator, new Date(bound).toISOString()),
  );
}

/** Every filter but `search`, which `applySearch` applies. */
export function matchesRequestFilter(filter: Omit<RequestFilter, 'search'>): Expression<SqlBool> {
  const { status, hasAmount, decidedFrom, decidedTo, dateFrom, dateTo } = filter;
  const conditions: Expression<SqlBool>[] = [];
  for (const column of EQUALITY_FILTERS) {
    const id = filter[column];
    if (id) conditions.push(eb(`requests.${column}`, '=', id));
  }
  if (status) conditions.push(isAnyOf('requests.status', status));
  if (hasAmount !== undefined) conditions.push(eb('requests.amount', hasAmount ? 'is not' : 'is', null));
  if (decidedFrom) conditions.push(eb('requests.decidedAt', '>=', decidedFrom));
  if (decidedTo) conditions.push(eb('requests.decidedAt', '<=', decidedTo));
  if (dateFrom) conditions.push(compareDate('endDate', '>=', dateFrom));
  if (dateTo) conditions.push(compareDate('startDate', '<=', dateTo));
  return eb.and(conditions);
}
