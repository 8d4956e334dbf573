import { addMilliseconds } from '@trm/domain/durations';
import { taskGroupSchema, type TaskGroup } from '@trm/domain/groups/schemas';
import { summariseTaskGroup } from '@trm/domain/groups/summary';
import { CACHE_RETENTION_MS } from '@trm/domain/sync/records';
import { groupBy } from 'es-toolkit';
import { atom, useAtomValue } from 'jotai';
import { useNow } from '../../ui/now';
import { useServerQuery, type LoadedRecord } from '../sync/server-data';
import { ownTasksAtoms } from '../tasks/list/own-tasks';

const copiesByGroupIdAtom = atom(
  (get) => new Map(Object.entries(groupBy(get(ownTasksAtoms.creatorId), ({ groupId }) => groupId ?? ''))),
);

/** Summarises a group from the cache if that holds every copy, and asks the server otherwise. */
export function useTaskGroup(groupId: string): LoadedRecord<TaskGroup> {
  const now = useNow();
  const copies = useAtomValue(copiesByGroupIdAtom).get(groupId) ?? [];
  const retainedSince = addMilliseconds(now, -CACHE_RETENTION_MS);
  // Copies are created together, so none of a recent group has left the cache yet.
  const isFullyCached = copies.some(({ createdAt }) => createdAt > retainedSince);
  const { data, error, refetch } = useServerQuery({
    path: `/taskGroups/${encodeURIComponent(groupId)}`,
    schema: taskGroupSchema,
    enabled: !isFullyCached,
  });
  return { record: isFullyCached ? summariseTaskGroup(copies, now) : data, error, retry: () => void refetch() };
}
