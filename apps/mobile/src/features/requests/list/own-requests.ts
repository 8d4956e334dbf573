import { addMilliseconds, DAY_MS } from '@trm/domain/durations';
import {
  REQUEST_STATUSES,
  requestSchema,
  type ApprovalRequest,
  type RequestFilter,
} from '@trm/domain/requests/schemas';
import { CACHE_RETENTION_MS } from '@trm/domain/sync/records';
import { startOfDay } from 'date-fns/startOfDay';
import { orderBy, uniqBy, without } from 'es-toolkit';
import { atom, useAtomValue, type Atom } from 'jotai';
import { useMemo } from 'react';
import { useNow } from '../../../ui/now';
import { useDebouncedValue } from '../../../ui/use-debounced-value';
import { useIsOffline } from '../../sync/client';
import { actorAtom, tableAtoms, useActor, useTable } from '../../sync/records';
import { useServerList, type ServerList } from '../../sync/server-data';
import { createRequestMatcher } from './filters';

/** The request field that must be the signed-in member's id. */
export type RequestParty = 'requesterId' | 'approverId';

function createOwnRequestsAtom(party: RequestParty): Atom<ApprovalRequest[]> {
  return atom((get) => {
    const { id } = get(actorAtom);
    return [...get(tableAtoms.request).values()].filter((request) => request[party] === id);
  });
}

export const ownRequestsAtoms = {
  requesterId: createOwnRequestsAtom('requesterId'),
  approverId: createOwnRequestsAtom('approverId'),
};

interface FilteredRequests {
  /** Newest first. */
  requests: ApprovalRequest[];
  /** The finished requests that are too old for the cache. They are included in `requests`. */
  olderRequests: ServerList<ApprovalRequest>;
}

export function useFilteredRequests(party: RequestParty, filter: RequestFilter): FilteredRequests {
  const actor = useActor();
  const isOffline = useIsOffline();
  const members = useTable('member');
  const requestTypes = useTable('requestType');
  const cachedRequests = useAtomValue(ownRequestsAtoms[party]);

  const finishedStatuses = without(filter.status ?? REQUEST_STATUSES, 'pending');
  // Rounded up to a day, so that the query stays the same and overlaps the cache rather than leaving a gap.
  const decidedTo = addMilliseconds(startOfDay(useNow()).toISOString(), 2 * DAY_MS - CACHE_RETENTION_MS);
  const olderRequests = useServerList({
    path: '/requests',
    query: { ...filter, [party]: actor.id, decidedTo, search: useDebouncedValue(filter.search) },
    schema: requestSchema,
    enabled: finishedStatuses.length > 0 && !isOffline,
  });

  const requests = useMemo(() => {
    const matches = cachedRequests.filter(createRequestMatcher(filter, { member: members, requestType: requestTypes }));
    const distinctRequests = uniqBy([...matches, ...olderRequests.items], ({ id }) => id);
    return orderBy(distinctRequests, ['createdAt'], ['desc']);
  }, [cachedRequests, olderRequests.items, filter, members, requestTypes]);
  return { requests, olderRequests };
}
