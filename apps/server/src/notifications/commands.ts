import type { NotificationPreferences } from '@trm/domain/notifications/preferences';
import { sql } from 'kysely';
import { isAnyOf } from '../db/expressions';
import type { MemberWrite } from '../db/write';

/** Returns the ids that it changed. Ids that are not the actor's unread notifications are ignored. */
export async function markNotificationsRead(write: MemberWrite, ids: readonly string[]): Promise<string[]> {
  const { db, orgId, actor, now } = write;
  const rows = await db
    .updateTable('notifications')
    .set({ readAt: now })
    .where('orgId', '=', orgId)
    .where('memberId', '=', actor.id)
    .where(isAnyOf('id', ids))
    .where('readAt', 'is', null)
    .returning('id')
    .execute();
  for (const { id } of rows) write.recordChange('notification', id, [actor.id]);
  return rows.map(({ id }) => id);
}

/** Merges `changes` into the actor's preferences, so that two devices do not overwrite each other's toggles. */
export async function updatePreferences(
  { db, orgId, actor }: MemberWrite,
  changes: NotificationPreferences,
): Promise<NotificationPreferences> {
  const { toggles } = await db
    .insertInto('notificationPreferences')
    .values({ orgId, memberId: actor.id, toggles: JSON.stringify(changes) })
    .onConflict((conflict) =>
      conflict
        .columns(['orgId', 'memberId'])
        .doUpdateSet({ toggles: sql`notification_preferences.toggles || excluded.toggles` }),
    )
    .returning('toggles')
    .executeTakeFirstOrThrow();
  return toggles;
}
