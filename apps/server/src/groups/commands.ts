import { ValidationError } from '@trm/domain/errors';
import type { CreatedTaskGroup, CreateTaskGroupInput } from '@trm/domain/groups/schemas';
import { buildTask } from '@trm/domain/tasks/create';
import type { MemberWrite } from '../db/write';
import { findTemplate } from '../forms/queries';
import { lockRecipients } from '../sites/recipients';
import { queueTaskNotifications } from '../tasks/commands';
import { insertTasks } from '../tasks/persistence';

export async function createTaskGroup(
  write: MemberWrite,
  { audience, ...content }: CreateTaskGroupInput,
): Promise<CreatedTaskGroup> {
  const recipients = await lockRecipients(write, audience);
  if (recipients.length === 0) throw new ValidationError({ audience: 'None of these people can be given tasks' });

  const groupId = write.createId();
  const template = await findTemplate(write.db, write.orgId, content.templateId);
  const tasks = recipients.map(({ member, site }) =>
    buildTask(
      { ...content, assigneeId: member.id, siteId: site?.id },
      { ...write, assignee: member, template, origin: { groupId } },
    ),
  );
  await insertTasks(write, tasks);
  for (const task of tasks) queueTaskNotifications(write, { previous: null, current: task }, write.actor.name);
  return { id: groupId, taskCount: tasks.length };
}
