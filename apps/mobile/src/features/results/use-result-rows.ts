import { resultRowSchema, type ResultRow } from '@trm/domain/results/schemas';
import type { TaskFilter } from '@trm/domain/tasks/schemas';
import { useMemo } from 'react';
import { useTable } from '../sync/records';
import { useServerList, type ServerList } from '../sync/server-data';

const PAGE_SIZE = 100;

/** Pages through results on the server. The status of a cached task includes its queued commands. */
export function useResultRows(filter: TaskFilter): ServerList<ResultRow> {
  const cachedTasks = useTable('task');
  // The results of a template or a schedule keep growing, so the newest come first.
  const order = (filter.batchId ?? filter.groupId) ? 'asc' : 'desc';
  const list = useServerList({
    path: '/results',
    query: { ...filter, order, limit: PAGE_SIZE },
    schema: resultRowSchema,
  });
  const items = useMemo(
    () =>
      list.items.map((row) => {
        const task = cachedTasks.get(row.id);
        // The status of another attempt does not belong beside these answers.
        return task?.attempt === row.attempt && task.status !== row.status ? { ...row, status: task.status } : row;
      }),
    [list.items, cachedTasks],
  );
  return { ...list, items };
}
