import { addMilliseconds } from '@trm/domain/durations';
import type { NotificationPreferences } from '@trm/domain/notifications/preferences';
import { notificationSchema, type Notification } from '@trm/domain/notifications/schemas';
import type { Page, PageQuery } from '@trm/domain/pagination';
import { idSchema } from '@trm/domain/primitives';
import { CACHE_RETENTION_MS } from '@trm/domain/sync/records';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../db/database';
import { buildPage, decodeCursor } from '../db/pagination';
import { applySelection, type ReadContext, type RecordLoader } from '../db/selection';
import type { Tables } from '../db/tables';

export const NOTIFICATION_COLUMNS = notificationSchema.keyof().options;

function selectOwnNotifications({ db, actor }: ReadContext): SelectQueryBuilder<Tables, 'notifications', Notification> {
  return db
    .selectFrom('notifications')
    .select(NOTIFICATION_COLUMNS)
    .where('orgId', '=', actor.orgId)
    .where('memberId', '=', actor.id);
}

export const loadCachedNotifications: RecordLoader<Notification> = (context, selection) => {
  const retainedSince = addMilliseconds(context.now, -CACHE_RETENTION_MS);
  return applySelection(selectOwnNotifications(context).where('createdAt', '>', retainedSince), selection).execute();
};

/** Newest first: notification ids are time-ordered. */
export async function listNotifications(
  context: ReadContext,
  { cursor, limit }: PageQuery,
): Promise<Page<Notification>> {
  let query = selectOwnNotifications(context)
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (cursor) query = query.where('id', '<', decodeCursor(cursor, idSchema));
  return buildPage(await query.execute(), limit, ({ id }) => id);
}

export async function loadPreferences(db: Database, orgId: string, memberId: string): Promise<NotificationPreferences> {
  const row = await db
    .selectFrom('notificationPreferences')
    .select('toggles')
    .where('orgId', '=', orgId)
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  return row?.toggles ?? {};
}
