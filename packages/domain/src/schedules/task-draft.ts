import { z } from 'zod';
import { idSchema } from '../primitives';
import { audienceSchema, type Audience } from '../sites/audience';
import { taskContentSchema } from '../tasks/schemas';

/** The task that each run creates, for either `assigneeId` or `audience`. */
export const taskDraftSchema = taskContentSchema
  .extend({ assigneeId: idSchema.nullable().default(null), audience: audienceSchema.nullable().default(null) })
  .refine(({ assigneeId, audience }) => (assigneeId === null) !== (audience === null), {
    path: ['assigneeId'],
    error: 'Give either assigneeId or audience',
  });
export type TaskDraft = z.infer<typeof taskDraftSchema>;

const { title, description, priority, templateId, autoAccept, assigneeId, audience } = taskDraftSchema.shape;

// `unwrap` removes each default, which would otherwise overwrite the stored value of an omitted field.
export const taskDraftChangesSchema = z
  .object({
    title,
    description: description.unwrap(),
    priority: priority.unwrap(),
    templateId: templateId.unwrap(),
    autoAccept: autoAccept.unwrap(),
    assigneeId: assigneeId.unwrap(),
    audience: audience.unwrap(),
  })
  .partial();

/** A new `assigneeId` or `audience` in `changes` replaces whichever of the two `draft` had. */
export function mergeTaskDraft(draft: TaskDraft, changes: Partial<TaskDraft> = {}): TaskDraft {
  const replacesRecipients = Boolean(changes.assigneeId ?? changes.audience);
  return { ...draft, ...(replacesRecipients && { assigneeId: null, audience: null }), ...changes };
}

export function getAudience(draft: TaskDraft): Audience {
  return draft.audience ?? { type: 'members', memberIds: draft.assigneeId === null ? [] : [draft.assigneeId] };
}

export function getSiteIds(draft: TaskDraft): string[] {
  return draft.audience && draft.audience.type !== 'members' ? draft.audience.siteIds : [];
}

/** Returns the member's id if `audience` is exactly one named member, and null otherwise. */
export function getSoleAssigneeId(audience: Audience): string | null {
  return audience.type === 'members' && audience.memberIds.length === 1 ? (audience.memberIds[0] ?? null) : null;
}

export function isSentToMany(audience: Audience): boolean {
  return audience.type !== 'members' || audience.memberIds.length > 1;
}
