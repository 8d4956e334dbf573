import { addMilliseconds } from '@trm/domain/durations';
import type { FormResponse } from '@trm/domain/forms/schemas';
import type { Page } from '@trm/domain/pagination';
import { idSchema, instantSchema } from '@trm/domain/primitives';
import { getDatePart } from '@trm/domain/requests/date-ranges';
import type { RequestType } from '@trm/domain/requests/request-types';
import type { ApprovalRequest, RequestListQuery } from '@trm/domain/requests/schemas';
import { CACHE_RETENTION_MS } from '@trm/domain/sync/records';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../db/database';
import { buildPage, decodeCursor } from '../db/pagination';
import { applySelection, type ReadContext, type RecordLoader } from '../db/selection';
import type { Tables } from '../db/tables';
import { selectAttempts, selectHistory } from '../history/queries';
import { matchesRequestFilter } from './filters';
import { applySearch } from './search';
import { isOwnRequest, isVisibleRequest } from './visibility';

type RequestQuery<Row> = SelectQueryBuilder<Tables, 'requests', Row>;

const DETAIL_COLUMNS = [
  sql<FormResponse>`${selectAttempts('requests')} -> 0`.as('response'),
  selectHistory('requests').as('history'),
] as const;
const creationPositionSchema = z.tuple([instantSchema, idSchema]);

export function selectRequestTypes(
  db: Database,
  orgId: string,
): SelectQueryBuilder<Tables, 'requestTypes', RequestType> {
  return db.selectFrom('requestTypes').selectAll().where('orgId', '=', orgId);
}

export const loadRequestTypes: RecordLoader<RequestType> = ({ db, actor }, selection) =>
  applySelection(selectRequestTypes(db, actor.orgId), selection).execute();

export function selectVisibleRequests({ db, actor }: ReadContext): RequestQuery<object> {
  return db.selectFrom('requests').where(isVisibleRequest(actor));
}

/** Selects each of `requests` in full, with its answers and history. */
export function selectRequestDetails(requests: RequestQuery<object>): RequestQuery<ApprovalRequest> {
  return requests.selectAll('requests').select(DETAIL_COLUMNS);
}

export const loadRequests: RecordLoader<ApprovalRequest> = (context, selection) =>
  applySelection(selectRequestDetails(selectVisibleRequests(context)), selection).execute();

/** The requests that belong in the actor's device cache: their own, unless both decided and over long ago. */
export const loadCachedRequests: RecordLoader<ApprovalRequest> = (context, selection) => {
  const retainedSince = addMilliseconds(context.now, -CACHE_RETENTION_MS);
  const requests = selectVisibleRequests(context)
    .where(isOwnRequest(context.actor))
    .where((eb) =>
      eb.or([
        eb('status', '=', 'pending'),
        eb('decidedAt', '>', retainedSince),
        eb('endDate', '>=', getDatePart(retainedSince)),
      ]),
    );
  return applySelection(selectRequestDetails(requests), selection).execute();
};

/** Returns one page of the visible requests that match the query's filter, newest first. */
export async function listRequests(
  context: ReadContext,
  { cursor, limit, search, ...filter }: RequestListQuery,
): Promise<Page<ApprovalRequest>> {
  let query = selectVisibleRequests(context)
    .where(matchesRequestFilter(filter))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (cursor) {
    const position = decodeCursor(cursor, creationPositionSchema);
    query = query.where((eb) => eb(eb.refTuple('createdAt', 'id'), '<', eb.tuple(...position)));
  }
  const rows = await selectRequestDetails(applySearch(query, context.actor.orgId, search)).execute();
  return buildPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}
