import { useInfiniteQuery, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { ProblemError } from '@trm/domain/errors';
import { createPageSchema } from '@trm/domain/pagination';
import { recordSchemas } from '@trm/domain/sync/record-schemas';
import type { RecordKind, RecordsByKind, SyncedRecord } from '@trm/domain/sync/records';
import type { ApiRequest, QueryParameters } from '@trm/sync/api-client';
import { atom, useAtomValue } from 'jotai';
import { use, useCallback, useLayoutEffect, useMemo } from 'react';
import type { z } from 'zod';
import { IsPanelSelectedContext } from '../../ui/TabPanel';
import { syncStateAtom, useSyncClient } from './client';
import { useRecord } from './records';

/** The first element of the key of every query that reads from the server. */
export const SERVER_DATA_KEY = 'server-data';

/** `SyncGate` invalidates these queries when the feed brings a change. */
export const SERVER_DATA_FILTER = { queryKey: [SERVER_DATA_KEY] };

interface ServerQuery<Body> {
  /** Relative to `/orgs/{orgId}`. */
  path: string;
  query?: QueryParameters;
  schema: z.ZodType<Body>;
  enabled?: boolean;
}

/** Reads something that is not in the device's cache. */
export function useServerQuery<Body>({ path, query, schema, enabled }: ServerQuery<Body>): UseQueryResult<Body> {
  const { api } = useSyncClient();
  return useQuery({
    queryKey: [SERVER_DATA_KEY, api.buildUrl(path, query)],
    queryFn: () => api.request({ path, query, schema }),
    enabled,
    // A hidden tab fetches nothing until it is selected again.
    subscribed: use(IsPanelSelectedContext),
  });
}

export interface ServerList<Item> {
  items: Item[];
  /** True during the first load and while a further page loads. */
  isLoading: boolean;
  hasMore: boolean;
  error: Error | null;
  loadMore: () => void;
  retry: () => void;
}

/** Pages through a list on the server. `schema` describes one item. */
export function useServerList<Item>({ path, query, schema, enabled = true }: ServerQuery<Item>): ServerList<Item> {
  const { api } = useSyncClient();
  const { data, error, isLoading, isFetching, isFetchingNextPage, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: [SERVER_DATA_KEY, api.buildUrl(path, query), 'pages'],
      queryFn: ({ pageParam }) =>
        api.request({ path, query: { ...query, cursor: pageParam || null }, schema: createPageSchema(schema) }),
      initialPageParam: '',
      getNextPageParam: (page) => page.nextCursor,
      enabled,
      subscribed: use(IsPanelSelectedContext),
    });
  return {
    items: useMemo(() => (enabled && data ? data.pages.flatMap((page) => page.items) : []), [data, enabled]),
    isLoading: isLoading || isFetchingNextPage,
    hasMore: enabled && hasNextPage,
    error: enabled ? error : null,
    loadMore: () => {
      if (enabled && hasNextPage && !isFetching) void fetchNextPage();
    },
    retry: () => void refetch(),
  };
}

export interface LoadedRecord<Item> {
  record: Item | undefined;
  error: Error | null;
  retry: () => void;
}

/** Returns a record from the cache, or else from `path` on the server. Queued commands show in both. */
export function useLoadedRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | null,
  path: string,
): LoadedRecord<RecordsByKind[Kind]> {
  const client = useSyncClient();
  const needsFetch = useAtomValue(
    useMemo(() => atom((get) => id !== null && !get(syncStateAtom).cachedTables[kind].has(id)), [kind, id]),
  );
  const { data, error, refetch } = useServerQuery<SyncedRecord>({
    path,
    schema: recordSchemas[kind],
    enabled: needsFetch,
  });
  const isRefused = error instanceof ProblemError && error.status === 404;
  const fetchedRecord = needsFetch && !isRefused ? data : undefined;

  useLayoutEffect(
    () => fetchedRecord && client.holdRecord({ kind, id: fetchedRecord.id, record: fetchedRecord }),
    [client, kind, fetchedRecord],
  );
  return { record: useRecord(kind, id), error: needsFetch ? error : null, retry: () => void refetch() };
}

/** Returns a function for writes that are not queued. When it resolves, the cache already shows the result. */
export function useOnlineWrite(): <Body>(request: ApiRequest<Body>) => Promise<Body> {
  const client = useSyncClient();
  const queryClient = useQueryClient();
  return useCallback(
    async (request) => {
      const body = await client.api.request(request);
      await client.pullNow();
      void queryClient.invalidateQueries(SERVER_DATA_FILTER);
      return body;
    },
    [client, queryClient],
  );
}
