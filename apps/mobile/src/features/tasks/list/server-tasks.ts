import { MAX_PAGE_SIZE } from '@trm/domain/pagination';
import { createTaskMatcher } from '@trm/domain/tasks/matching';
import { taskCountSchema, taskSummarySchema, type TaskFilter, type TaskSummary } from '@trm/domain/tasks/schemas';
import { useMemo } from 'react';
import { useNow } from '../../../ui/now';
import { useIsOffline } from '../../sync/client';
import { useTable } from '../../sync/records';
import { useServerList, useServerQuery, type ServerList } from '../../sync/server-data';

interface ServerTasks {
  tasks: TaskSummary[];
  serverList: ServerList<TaskSummary>;
  /** Whether the list is longer than one page. If so, `tasks` are in descending order of due time. */
  isPaged: boolean;
  /** The length of the whole list. Undefined until the server has reported it. */
  totalCount: number | undefined;
}

/** Every visible task that matches `filter`. Offline, only those in the cache. */
export function useServerTasks(filter: TaskFilter): ServerTasks {
  const now = useNow();
  const isOffline = useIsOffline();
  const localTasks = useTable('task');
  const serverList = useServerList({
    path: '/tasks',
    query: { ...filter, order: 'desc', limit: MAX_PAGE_SIZE },
    schema: taskSummarySchema,
    enabled: !isOffline,
  });
  const { items, hasMore, isLoading, error } = serverList;
  const isPaged = hasMore || items.length > MAX_PAGE_SIZE;
  const countQuery = useServerQuery({ path: '/tasks/count', query: filter, schema: taskCountSchema, enabled: isPaged });

  const tasks = useMemo(() => {
    if (isOffline) return [...localTasks.values()].filter(createTaskMatcher(filter, now));
    // The local copy includes queued commands.
    return items.map((task) => localTasks.get(task.id) ?? task);
  }, [isOffline, localTasks, items, filter, now]);

  const loadedCount = isOffline || isLoading || error ? undefined : items.length;
  return { tasks, serverList, isPaged, totalCount: isPaged ? countQuery.data?.count : loadedCount };
}
