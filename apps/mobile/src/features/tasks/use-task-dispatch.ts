import { parseInput } from '@trm/domain/errors';
import { taskActionSchema, type TaskAction, type TaskSummary } from '@trm/domain/tasks/schemas';
import type { DispatchDetails } from '@trm/sync/client-types';
import { useSyncClient } from '../sync/client';

type DispatchTaskAction = (task: TaskSummary, action: TaskAction, details?: Omit<DispatchDetails, 'title'>) => void;

/** Returns a function that queues an action on a task. It throws if the action is refused on the device. */
export function useTaskDispatch(): DispatchTaskAction {
  const client = useSyncClient();
  // The action is parsed alone, so that its errors are keyed by the form's field names.
  return (task, action, details) =>
    client.dispatch(
      { kind: 'task', recordId: task.id, action: parseInput(taskActionSchema, action) },
      { ...details, title: task.title },
    );
}
