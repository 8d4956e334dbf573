import { ConflictError, ForbiddenError, ValidationError } from '@trm/domain/errors';
import type { CreatedTaskGroup, CreateTaskGroupInput, TaskGroup } from '@trm/domain/groups/schemas';
import type { Recipient } from '@trm/domain/sites/audience';
import { compareNames } from '@trm/domain/sites/names';
import { buildTask } from '@trm/domain/tasks/create';
import { canManage } from '@trm/domain/tasks/permissions';
import { TASK_STATUSES, type TaskAction } from '@trm/domain/tasks/schemas';
import { listAllowedActions } from '@trm/domain/tasks/status';
import { difference } from 'es-toolkit';
import { sql } from 'kysely';
import { isAnyOf } from '../db/expressions';
import type { MemberWrite, Write } from '../db/write';
import { findTemplate } from '../forms/queries';
import { selectSites } from '../sites/queries';
import { lockRecipients } from '../sites/recipients';
import { performTaskActions, queueTaskNotifications } from '../tasks/commands';
import { insertTasks } from '../tasks/persistence';
import { getTaskGroup } from './queries';

/** A site that was silently skipped would make "39 of 39 submitted" look complete. */
async function assertEverySiteHasRecipient(
  { db, orgId }: Write,
  siteIds: readonly string[],
  recipients: readonly Recipient[],
): Promise<void> {
  const skippedSiteIds = difference(
    siteIds,
    recipients.flatMap(({ site }) => site?.id ?? []),
  );
  if (skippedSiteIds.length === 0) return;
  const sites = await selectSites(db, orgId).where(isAnyOf('id', skippedSiteIds)).orderBy('name').execute();
  const names = sites.map(({ name }) => name).join(', ');
  throw new ValidationError({
    audience: `No lead can be given tasks at ${names}. Change the lead or choose other sites.`,
  });
}

function compareRecipients(left: Recipient, right: Recipient): number {
  return (
    compareNames(left.site?.name ?? '', right.site?.name ?? '') || compareNames(left.member.name, right.member.name)
  );
}

export async function createTaskGroup(
  write: MemberWrite,
  { audience, ...content }: CreateTaskGroupInput,
): Promise<CreatedTaskGroup> {
  const recipients = await lockRecipients(write, audience);
  if (audience.type === 'site_leads') await assertEverySiteHasRecipient(write, audience.siteIds, recipients);
  if (recipients.length === 0) throw new ValidationError({ audience: 'None of these people can be given tasks' });

  const groupId = write.createId();
  const template = await findTemplate(write.db, write.orgId, content.templateId);
  // Ids ascend and break ties between equal due times, so this is the order of the copies in lists and exports.
  const tasks = recipients
    .sort(compareRecipients)
    .map(({ member, site }) =>
      buildTask(
        { ...content, assigneeId: member.id, siteId: site?.id },
        { ...write, assignee: member, template, origin: { groupId } },
      ),
    );
  insertTasks(write, tasks);
  for (const task of tasks) queueTaskNotifications(write, { previous: null, current: task }, write.actor.name);
  return { id: groupId, taskCount: tasks.length };
}

/** Applies `action` to every copy whose status allows it. */
export async function performGroupAction(write: MemberWrite, groupId: string, action: TaskAction): Promise<TaskGroup> {
  if (!canManage(write.actor, await getTaskGroup(write, groupId))) {
    throw new ForbiddenError(`These tasks are not yours to ${action.type}.`);
  }
  const statuses = TASK_STATUSES.filter((status) => listAllowedActions(status).includes(action.type));
  const tasks = await performTaskActions(
    write,
    sql`tasks.group_id = ${groupId} and ${isAnyOf('tasks.status', statuses)}`,
    action,
  );
  if (tasks.length === 0) throw new ConflictError('wrong-state', `None of these tasks is left to ${action.type}.`);
  return getTaskGroup(write, groupId);
}
