import { buildTask } from '@trm/domain/tasks/create';
import { listTaskMessages } from '@trm/domain/tasks/notifications';
import type { CreateTaskInput, Task, TaskAction } from '@trm/domain/tasks/schemas';
import { applyTaskAction } from '@trm/domain/tasks/transitions';
import { sql, type Expression, type SqlBool } from 'kysely';
import { requireRecord } from '../db/selection';
import type { MemberWrite, Write } from '../db/write';
import { findTemplate } from '../forms/queries';
import type { Revision } from '../history/commands';
import { lockMember } from '../members/queries';
import { lockTasks } from './locks';
import { insertTasks, updateTasks } from './persistence';

export function queueTaskNotifications(write: Write, { previous, current }: Revision<Task>, actorName: string): void {
  for (const { memberId, message } of listTaskMessages(previous, current, actorName)) {
    write.queueNotification(memberId, message);
  }
}

export async function createTask(write: MemberWrite, input: CreateTaskInput): Promise<Task> {
  const assignee = await lockMember(write, input.assigneeId);
  const template = await findTemplate(write.db, write.orgId, input.templateId);
  const task = buildTask(input, { ...write, assignee, template });
  insertTasks(write, [task]);
  queueTaskNotifications(write, { previous: null, current: task }, write.actor.name);
  return task;
}

/** Applies `action` to every visible task that meets `condition`. One refusal refuses them all. */
export async function performTaskActions(
  write: MemberWrite,
  condition: Expression<SqlBool>,
  action: TaskAction,
): Promise<Task[]> {
  const assignee = action.type === 'edit' && action.assigneeId ? await lockMember(write, action.assigneeId) : undefined;
  const updates = (await lockTasks(write, condition)).map(({ task, fields }) => ({
    previous: task,
    current: applyTaskAction(task, action, { assignee, fields, ...write }),
  }));
  await updateTasks(write, updates);
  for (const update of updates) queueTaskNotifications(write, update, write.actor.name);
  return updates.map(({ current }) => current);
}

export async function performTaskAction(write: MemberWrite, taskId: string, action: TaskAction): Promise<Task> {
  return requireRecord(await performTaskActions(write, sql`tasks.id = ${taskId}`, action), 'task');
}
