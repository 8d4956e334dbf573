import { addMilliseconds } from '@trm/domain/durations';
import { notificationSchema, type Notification } from '@trm/domain/notifications/schemas';
import { CACHE_RETENTION_MS } from '@trm/domain/sync/records';
import { applySelection, type RecordLoader } from '../db/selection';

const NOTIFICATION_COLUMNS = notificationSchema.keyof().options;

export const loadCachedNotifications: RecordLoader<Notification> = ({ db, actor, now }, selection) => {
  const notifications = db
    .selectFrom('notifications')
    .select(NOTIFICATION_COLUMNS)
    .where('orgId', '=', actor.orgId)
    .where('memberId', '=', actor.id)
    .where('createdAt', '>', addMilliseconds(now, -CACHE_RETENTION_MS));
  return applySelection(notifications, selection).execute();
};
