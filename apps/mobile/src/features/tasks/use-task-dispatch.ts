import type { TaskAction, TaskSummary } from '@trm/domain/tasks/schemas';
import type { DispatchDetails } from '@trm/sync/client-types';
import { useSyncClient } from '../sync/client';

type DispatchTaskAction = (task: TaskSummary, action: TaskAction, details?: Omit<DispatchDetails, 'title'>) => void;

/** Returns a function that queues an action on a task. It throws if the action is refused on the device. */
export function useTaskDispatch(): DispatchTaskAction {
  const client = useSyncClient();
  return (task, action, details) =>
    client.dispatch({ kind: 'task', recordId: task.id, action }, { ...details, title: task.title });
}
