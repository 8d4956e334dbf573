import { taskSummarySchema, type Task, type TaskSummary } from '@trm/domain/tasks/schemas';
import { pick } from 'es-toolkit';
import type { Write } from '../db/write';
import { insertNewEvents, insertResponse } from '../history/commands';

export interface TaskUpdate {
  previous: Task;
  current: Task;
}

const TASK_COLUMNS = taskSummarySchema.keyof().options;

function toRow(task: Task): TaskSummary {
  return pick(task, TASK_COLUMNS);
}

/** Stores tasks made by `buildTask`. Notifying their assignees is left to the caller. */
export function insertTasks(write: Write, tasks: readonly Task[]): void {
  write.buffer.insertRows('tasks', tasks.map(toRow));
  insertNewEvents(
    write,
    tasks.map((current) => ({ previous: null, current })),
  );
  for (const task of tasks) write.recordChange('task', task.id, [task.creatorId, task.assigneeId]);
}

async function saveLatestAttempt(write: Write, { previous, current }: TaskUpdate): Promise<void> {
  const response = current.attempts.at(-1);
  if (!response) return;
  if (current.attempt > previous.attempt) {
    await insertResponse(write, current.id, response);
  } else if (response.returnComment !== previous.attempts.at(-1)?.returnComment) {
    write.buffer.updateRows('responses', write.orgId, [{ id: response.id, returnComment: response.returnComment }]);
  }
}

/** Stores the results of `applyTaskAction`. The tasks' rows must be locked. */
export async function updateTasks(write: Write, updates: readonly TaskUpdate[]): Promise<void> {
  const changedColumns = TASK_COLUMNS.filter((column) =>
    updates.some(({ previous, current }) => previous[column] !== current[column]),
  );
  const rows = updates.map(({ current }) => pick(current, ['id', ...changedColumns]));
  write.buffer.updateRows('tasks', write.orgId, rows);
  insertNewEvents(write, updates);
  for (const update of updates) {
    const { previous, current } = update;
    await saveLatestAttempt(write, update);
    write.recordChange('task', current.id, [current.creatorId, previous.assigneeId, current.assigneeId]);
  }
}
