import { randomUUID } from 'node:crypto';
import { addMilliseconds, HOUR_MS } from '../src/durations';
import { buildTask } from '../src/tasks/create';
import { createTaskSchema } from '../src/tasks/schemas';
import { buildMember } from './builders';

export const MANAGER = buildMember({ name: 'Maria', roles: ['creator'] });

/** A task that `MANAGER` gives to `assignee` at `now`. */
export function buildAssignedTask(assignee, now: string, { dueInHours = 72, batchId = null } = {}) {
  const dueAt = addMilliseconds(now, dueInHours * HOUR_MS);
  const input = createTaskSchema.parse({ title: 'Count oat milk', assigneeId: assignee.id, dueAt });
  return buildTask(input, {
    actor: MANAGER,
    assignee,
    template: undefined,
    now,
    createId: randomUUID,
    origin: { batchId },
  });
}

/** An unread notification about `task` for its assignee. */
export function buildNotification(task, data = {}) {
  return {
    id: randomUUID(),
    memberId: task.assigneeId,
    title: 'New task from Maria',
    body: task.title,
    data: { kind: 'task_assigned', taskId: task.id, ...data },
    createdAt: task.createdAt,
    readAt: null,
  };
}
