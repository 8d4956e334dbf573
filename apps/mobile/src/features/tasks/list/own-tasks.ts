import { addMilliseconds, DAY_MS } from '@trm/domain/durations';
import { CACHE_RETENTION_MS } from '@trm/domain/sync/records';
import { createTaskMatcher } from '@trm/domain/tasks/matching';
import { taskSummarySchema, type Task, type TaskFilter, type TaskSummary } from '@trm/domain/tasks/schemas';
import { FINISHED_STATUSES } from '@trm/domain/tasks/status';
import { startOfDay } from 'date-fns/startOfDay';
import { intersection, isEqual, uniqBy } from 'es-toolkit';
import { atom, useAtomValue, type Atom } from 'jotai';
import { useDeferredValue, useMemo } from 'react';
import { useNow } from '../../../ui/now';
import { useIsOffline } from '../../sync/client';
import { actorAtom, tableAtoms, useActor } from '../../sync/records';
import { useServerList, type ServerList } from '../../sync/server-data';

/** The task field that must be the signed-in member's id. */
export type TaskParty = 'assigneeId' | 'creatorId';

function createOwnTasksAtom(party: TaskParty): Atom<Task[]> {
  return atom((get) => {
    const { id } = get(actorAtom);
    return [...get(tableAtoms.task).values()].filter((task) => task[party] === id);
  });
}

export const ownTasksAtoms = {
  assigneeId: createOwnTasksAtom('assigneeId'),
  creatorId: createOwnTasksAtom('creatorId'),
};

interface FilteredTasks {
  tasks: TaskSummary[];
  /** The finished tasks that are too old for the cache. They are included in `tasks`. */
  olderTasks: ServerList<TaskSummary>;
}

export function useFilteredTasks(party: TaskParty, filter: TaskFilter): FilteredTasks {
  const now = useNow();
  const actor = useActor();
  const isOffline = useIsOffline();
  // Deferred, so that the open task shows a change before thousands of rows are sorted again.
  const cachedTasks = useDeferredValue(useAtomValue(ownTasksAtoms[party]));

  const finishedStatuses = intersection(FINISHED_STATUSES, filter.status ?? FINISHED_STATUSES);
  // Rounded up to a day, so that the query stays the same and overlaps the cache rather than leaving a gap.
  const updatedBefore = addMilliseconds(startOfDay(now).toISOString(), 2 * DAY_MS - CACHE_RETENTION_MS);
  const needsOlderTasks = finishedStatuses.length > 0 && !isOffline;
  // A new filter shows its cached matches before its request is sent.
  const isRequestDeferred = !isEqual(useDeferredValue(filter), filter) && needsOlderTasks;
  const olderTasks = useServerList({
    path: '/tasks',
    query: { ...filter, [party]: actor.id, status: finishedStatuses, updatedBefore, order: 'desc' },
    schema: taskSummarySchema,
    enabled: needsOlderTasks && !isRequestDeferred,
  });

  const tasks = useMemo(() => {
    const matches: TaskSummary[] = cachedTasks.filter(createTaskMatcher(filter, now));
    return olderTasks.items.length === 0 ? matches : uniqBy([...matches, ...olderTasks.items], ({ id }) => id);
  }, [cachedTasks, olderTasks.items, filter, now]);
  return { tasks, olderTasks: { ...olderTasks, isLoading: olderTasks.isLoading || isRequestDeferred } };
}
