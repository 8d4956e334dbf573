import { parseInput } from '@trm/domain/errors';
import { createdTaskGroupSchema, createTaskGroupSchema } from '@trm/domain/groups/schemas';
import { scheduleSchema } from '@trm/domain/schedules/schemas';
import { getSoleAssigneeId } from '@trm/domain/schedules/task-draft';
import { getSchedulePath } from '../schedules/schedule-data';
import { parseScheduleValues, type ScheduleValues } from '../schedules/schedule-values';
import { useSyncClient } from '../sync/client';
import { useOnlineWrite } from '../sync/server-data';
import { getTaskHref } from './TaskScreen';

/** Holds both a due time and a recurrence, so that switching `isRecurring` loses neither. */
export interface NewTaskValues extends ScheduleValues {
  isRecurring: boolean;
  dueAt: string;
}

/** Resolves to the route that shows what was saved. */
type SaveNewTask = (values: NewTaskValues, idempotencyKey: string) => Promise<string>;

export function useSaveNewTask(): SaveNewTask {
  const client = useSyncClient();
  const writeOnline = useOnlineWrite();

  const saveSchedule: SaveNewTask = async (values, idempotencyKey) => {
    const schedule = await writeOnline({
      method: 'POST',
      path: '/schedules',
      body: parseScheduleValues(values),
      idempotencyKey,
      schema: scheduleSchema,
    });
    return getSchedulePath(schedule.id);
  };

  const saveOneOffTask: SaveNewTask = async (values, idempotencyKey) => {
    const body = parseInput(createTaskGroupSchema, values);
    const { audience, ...content } = body;
    const assigneeId = getSoleAssigneeId(audience);
    if (assigneeId !== null) {
      // The key doubles as the task's id, so that a double tap cannot create two tasks.
      client.dispatch(
        { kind: 'task', recordId: idempotencyKey, action: { ...content, type: 'create', assigneeId } },
        { title: content.title },
      );
      return getTaskHref(idempotencyKey);
    }
    const group = await writeOnline({
      method: 'POST',
      path: '/taskGroups',
      body,
      idempotencyKey,
      schema: createdTaskGroupSchema,
    });
    return `/groups/${group.id}`;
  };

  return (values, idempotencyKey) =>
    values.isRecurring ? saveSchedule(values, idempotencyKey) : saveOneOffTask(values, idempotencyKey);
}
