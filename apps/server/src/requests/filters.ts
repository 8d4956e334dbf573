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

// Separate `exists` clauses, because PostgreSQL can hash each of them once instead of running it for every request.
function matchesSearch(search: string): Expression<SqlBool> {
  const hasMatchingName = containsText('name', search);
  return sql`(
    strpos(requests.amount::text, ${search}) > 0
    or exists (select from request_types where org_id = requests.org_id and id = requests.type_id and ${hasMatchingName})
    or exists (select from members where org_id = requests.org_id and id = requests.requester_id and ${hasMatchingName})
    or exists (
      select from responses, jsonb_each_text(responses.values) as answer
      where org_id = requests.org_id and request_id = requests.id and request_id is not null
        and ${containsText('answer.value', search)} and jsonb_typeof(responses.values -> answer.key) = 'string'
    )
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
