import { z } from 'zod';
import { NotFoundError } from '../errors';
import { getPinnedVersionId } from '../forms/schemas';
import type { ActionContext } from '../history/events';
import { assertPermission } from '../members/permissions';
import { idSchema } from '../primitives';
import type { CommandRequest } from '../sync/commands';
import type { RecordTables } from '../sync/records';
import { buildTask } from './create';
import { createTaskSchema, taskActionSchema, type Task } from './schemas';
import { applyTaskAction } from './transitions';

export const taskCommandSchema = z.object({
  kind: z.literal('task'),
  recordId: idSchema,
  action: z.discriminatedUnion('type', [
    createTaskSchema.omit({ id: true }).extend({ type: z.literal('create') }),
    taskActionSchema,
  ]),
});
export type TaskCommand = z.infer<typeof taskCommandSchema>;

export function describeTaskRequest({ recordId, action }: TaskCommand): CommandRequest {
  const { type, ...body } = action;
  if (type === 'create') return { method: 'POST', path: '/tasks', body: { ...body, id: recordId } };
  if (type === 'edit') return { method: 'PATCH', path: `/tasks/${recordId}`, body };
  return { method: 'POST', path: `/tasks/${recordId}/${type}`, body };
}

export function replayTaskCommand(
  { recordId, action }: TaskCommand,
  tables: RecordTables,
  context: ActionContext,
): Task {
  const task = tables.task.get(recordId);
  const assignee = 'assigneeId' in action && action.assigneeId ? tables.member.get(action.assigneeId) : undefined;
  if (action.type === 'create') {
    assertPermission(context.actor, 'createTasks');
    const template = action.templateId ? tables.template.get(action.templateId) : undefined;
    return task ?? buildTask({ ...action, id: recordId }, { ...context, assignee, template });
  }
  if (!task) throw new NotFoundError('task');
  const versionId = getPinnedVersionId(task);
  const templateVersion = versionId ? tables.templateVersion.get(versionId) : undefined;
  return applyTaskAction(task, action, { ...context, assignee, fields: templateVersion?.fields ?? [] });
}
