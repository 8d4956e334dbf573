import type { Actor } from '@trm/domain/members/permissions';
import { idSchema, instantSchema } from '@trm/domain/primitives';
import { recordKindSchema } from '@trm/domain/sync/records';
import { z } from 'zod';
import type { ReadContext } from '../db/selection';

export const feedPositionSchema = z.object({
  version: z.int(),
  /** The time of that version's log rows. After a database restore, the same version has another time. */
  changedAt: instantSchema,
  /** The roles under which the cache was filled, since they decide what it holds. */
  roles: z.string(),
  /** Present while a snapshot is being paged: the last record sent. */
  snapshot: z.object({ kind: recordKindSchema, id: idSchema }).optional(),
});
export type FeedPosition = z.infer<typeof feedPositionSchema>;

export function listScopes(actor: Actor): string[] {
  return [actor.orgId, actor.id];
}

export async function getHeadPosition({ db, actor }: ReadContext): Promise<FeedPosition> {
  const { version, changedAt } = await db
    .selectFrom('organisationVersions')
    .select(['version', 'changedAt'])
    .where('orgId', '=', actor.orgId)
    .executeTakeFirstOrThrow();
  return { version, changedAt, roles: actor.roles.join() };
}
