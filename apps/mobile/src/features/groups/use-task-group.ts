import { addMilliseconds, DAY_MS } from '@trm/domain/durations';
import { taskGroupSchema, type TaskGroup } from '@trm/domain/groups/schemas';
import { summariseTaskGroup } from '@trm/domain/groups/summary';
import { CACHE_RETENTION_MS } from '@trm/domain/sync/records';
import { groupBy } from 'es-toolkit';
import { atom, useAtomValue } from 'jotai';
import { useNow } from '../../ui/now';
import { useServerQuery, type LoadedRecord } from '../sync/server-data';
import { ownTasksAtoms } from '../tasks/list/own-tasks';

/** A schedule creates a group's copies at each site's local time, which can be over a day apart. */
const MAX_CREATION_SPREAD_MS = 2 * DAY_MS;

const copiesByGroupIdAtom = atom(
  (get) => new Map(Object.entries(groupBy(get(ownTasksAtoms.creatorId), ({ groupId }) => groupId ?? ''))),
);

/** Summarises a group from the cache if that holds every copy, and asks the server otherwise. */
export function useTaskGroup(groupId: string): LoadedRecord<TaskGroup> {
  const now = useNow();
  const copies = useAtomValue(copiesByGroupIdAtom).get(groupId) ?? [];
  const retainedSince = addMilliseconds(now, MAX_CREATION_SPREAD_MS - CACHE_RETENTION_MS);
  // No copy of a group this recent can have left the cache.
  const isFullyCached = copies.some(({ createdAt }) => createdAt > retainedSince);
  const { data, error, refetch } = useServerQuery({
    path: `/taskGroups/${encodeURIComponent(groupId)}`,
    schema: taskGroupSchema,
    enabled: !isFullyCached,
  });
  return { record: isFullyCached ? summariseTaskGroup(copies, now) : data, error, retry: () => void refetch() };
}
