import { getDatePart } from '@trm/domain/requests/date-ranges';
import type { RequestFilter } from '@trm/domain/requests/schemas';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import { containsText, isAnyOf } from '../db/expressions';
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

function matchesSearch(search: string): Expression<SqlBool> {
  return sql`exists (
    select from (
      select requests.amount::text
      union all
      select name from request_types where org_id = requests.org_id and id = requests.type_id
      union all
      select name from members where org_id = requests.org_id and id = requests.requester_id
      union all
      select answer.value #>> '{}' from responses, jsonb_each(responses.values) as answer
      where responses.org_id = requests.org_id and parent_id = requests.id and jsonb_typeof(answer.value) = 'string'
    ) as searchable (text)
    where ${containsText('searchable.text', search)}
  )`;
}

export function matchesRequestFilter(filter: RequestFilter): Expression<SqlBool> {
  const { status, hasAmount, decidedFrom, decidedTo, dateFrom, dateTo, search } = filter;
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
  if (search) conditions.push(matchesSearch(search));
  return eb.and(conditions);
}
