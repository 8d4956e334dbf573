import { getPinnedVersionId } from '@trm/domain/forms/schemas';
import { buildTask } from '@trm/domain/tasks/create';
import { listTaskMessages } from '@trm/domain/tasks/notifications';
import type { CreateTaskInput, Task, TaskAction } from '@trm/domain/tasks/schemas';
import { applyTaskAction } from '@trm/domain/tasks/transitions';
import { sql, type Expression, type SqlBool } from 'kysely';
import { requireRecord } from '../db/selection';
import type { MemberWrite, Write } from '../db/write';
import { findTemplate, loadPinnedVersions } from '../forms/queries';
import type { Revision } from '../history/commands';
import { lockMember } from '../members/queries';
import { insertTasks, updateTasks } from './persistence';
import { loadTasks, selectVisibleTasks } from './queries';

export function queueTaskNotifications(write: Write, { previous, current }: Revision<Task>, actorName: string): void {
  for (const { memberId, message } of listTaskMessages(previous, current, actorName)) {
    write.queueNotification(memberId, message);
  }
}

export async function createTask(write: MemberWrite, input: CreateTaskInput): Promise<Task> {
  const assignee = await lockMember(write, input.assigneeId);
  const template = await findTemplate(write.db, write.orgId, input.templateId);
  const task = buildTask(input, { ...write, assignee, template });
  await insertTasks(write, [task]);
  queueTaskNotifications(write, { previous: null, current: task }, write.actor.name);
  return task;
}

async function lockTasks(write: MemberWrite, condition: Expression<SqlBool>): Promise<Task[]> {
  const rows = await selectVisibleTasks(write).select('id').where(condition).orderBy('id').forNoKeyUpdate().execute();
  // A second statement: after a lock wait, subqueries of the first would still read the old history.
  return loadTasks(write, { ids: rows.map(({ id }) => id) });
}

/** Applies `action` to every visible task that meets `condition`. One refusal refuses them all. */
export async function performTaskActions(
  write: MemberWrite,
  condition: Expression<SqlBool>,
  action: TaskAction,
): Promise<Task[]> {
  const assignee = action.type === 'edit' && action.assigneeId ? await lockMember(write, action.assigneeId) : undefined;
  const tasks = await lockTasks(write, condition);
  const templateVersions = await loadPinnedVersions(write.db, write.orgId, action.type === 'submit' ? tasks : []);

  const updates = tasks.map((previous) => {
    const versionId = getPinnedVersionId(previous);
    const templateVersion = versionId ? templateVersions.get(versionId) : undefined;
    return {
      previous,
      current: applyTaskAction(previous, action, { ...write, assignee, fields: templateVersion?.fields ?? [] }),
    };
  });
  await updateTasks(write, updates);
  for (const update of updates) queueTaskNotifications(write, update, write.actor.name);
  return updates.map(({ current }) => current);
}

export async function performTaskAction(write: MemberWrite, taskId: string, action: TaskAction): Promise<Task> {
  return requireRecord(await performTaskActions(write, sql`tasks.id = ${taskId}`, action), 'task');
}
