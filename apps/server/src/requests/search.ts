import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { containsText } from '../db/expressions';
import type { Tables } from '../db/tables';

type Requests = SelectQueryBuilder<Tables, 'requests', object>;

/** A request matches `search` if it meets any of these conditions. */
function listSearchConditions(orgId: string, search: string): RawBuilder<SqlBool>[] {
  const hasMatchingName = (table: keyof Tables, idColumn: string): RawBuilder<SqlBool> => {
    const ids = sql`select id from ${sql.table(table)} where org_id = ${orgId} and ${containsText(sql`name`, search)}`;
    // The `exists` is evaluated once, so no request is read if no name matches.
    return sql`exists (${ids}) and ${sql.ref(idColumn)} in (${ids})`;
  };
  return [
    hasMatchingName('requestTypes', 'requests.typeId'),
    hasMatchingName('members', 'requests.requesterId'),
    containsText(sql`requests.amount::text`, search),
    sql`requests.id in (
      select parent_id from responses
      where org_id = ${orgId} and request_id is not null and ${containsText(sql`join_text_answers("values")`, search)}
    )`,
  ];
}

/**
 * Narrows `requests` to the matches of `search`. Each condition runs separately, with the filters, order and limit of
 * `requests`: one index serves each, whereas their disjunction would scan the whole organisation.
 */
export function applySearch(requests: Requests, orgId: string, search: string | undefined): Requests {
  if (!search) return requests;
  const matches = listSearchConditions(orgId, search).map((condition) => requests.select('id').where(condition));
  return requests.where(sql<SqlBool>`requests.id = any(array(${sql.join(matches, sql` union all `)}))`);
}
