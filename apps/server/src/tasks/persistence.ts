import type { Task, TaskSummary } from '@trm/domain/tasks/schemas';
import { omit } from 'es-toolkit';
import { insertRows, updateRows } from '../db/bulk';
import type { Write } from '../db/write';
import { insertNewEvents, insertResponse } from '../history/commands';

export interface TaskUpdate {
  previous: Task;
  current: Task;
}

function toRow(task: Task): TaskSummary {
  return omit(task, ['attempts', 'history']);
}

/** Stores tasks made by `buildTask`. Notifying their assignees is left to the caller. */
export async function insertTasks(write: Write, tasks: readonly Task[]): Promise<void> {
  await insertRows(write.db, 'tasks', tasks.map(toRow));
  await insertNewEvents(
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
    await updateRows(write.db, 'responses', write.orgId, [{ id: response.id, returnComment: response.returnComment }]);
  }
}

/** Stores the results of `applyTaskAction`. The tasks' rows must be locked. */
export async function updateTasks(write: Write, updates: readonly TaskUpdate[]): Promise<void> {
  await updateRows(
    write.db,
    'tasks',
    write.orgId,
    updates.map(({ current }) => toRow(current)),
  );
  await insertNewEvents(write, updates);
  for (const update of updates) {
    const { previous, current } = update;
    await saveLatestAttempt(write, update);
    write.recordChange('task', current.id, [current.creatorId, previous.assigneeId, current.assigneeId]);
  }
}
