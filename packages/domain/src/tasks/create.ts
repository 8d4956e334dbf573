import { ValidationError } from '../errors';
import type { Template } from '../forms/schemas';
import { createEvent, type ActionContext } from '../history/events';
import type { Member } from '../members/schemas';
import { assertAssignable, assertDueInFuture, selectSiteId } from './assignment';
import type { CreateTaskInput, Task } from './schemas';

export interface BuildTaskContext extends ActionContext {
  /** The member with `input.assigneeId`, if the organisation has one. */
  assignee: Member | undefined;
  /** The template with `input.templateId`, if the organisation has one. */
  template: Pick<Template, 'version' | 'archived'> | undefined;
  origin?: Partial<Pick<Task, 'scheduleId' | 'batchId' | 'groupId'>>;
}

/** Builds an open task created by `context.actor`, pinned to the template's current version. */
export function buildTask(input: CreateTaskInput, context: BuildTaskContext): Task {
  const { actor, assignee, template, now, origin } = context;
  assertAssignable(assignee);
  assertDueInFuture(input.dueAt, now);
  if (input.templateId !== null && (!template || template.archived)) {
    throw new ValidationError({ templateId: 'This form is archived or does not exist. Choose another.' });
  }
  if (input.siteId && !assignee.siteIds.includes(input.siteId)) {
    throw new ValidationError({ siteId: `${assignee.name} is not a member of this site` });
  }

  const id = input.id ?? context.createId();
  return {
    id,
    orgId: actor.orgId,
    title: input.title,
    description: input.description,
    creatorId: actor.id,
    assigneeId: assignee.id,
    dueAt: input.dueAt,
    priority: input.priority,
    status: 'open',
    templateId: input.templateId,
    templateVersion: template?.version ?? null,
    scheduleId: origin?.scheduleId ?? null,
    batchId: origin?.batchId ?? null,
    groupId: origin?.groupId ?? null,
    siteId: selectSiteId(assignee, input.siteId ?? null),
    autoAccept: input.autoAccept,
    flagged: false,
    attempt: 0,
    submittedAt: null,
    createdAt: now,
    updatedAt: now,
    attempts: [],
    history: [createEvent({ parentId: id, type: 'created', from: null, to: 'open', byId: actor.id }, context)],
  };
}
