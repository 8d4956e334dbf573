import type { NotificationPreferences } from '@trm/domain/notifications/preferences';
import type { Notification } from '@trm/domain/notifications/schemas';
import type { Generated } from 'kysely';
import type { JsonColumn } from '../db/tables';

declare module '../db/tables' {
  interface Tables {
    notifications: Omit<Notification, 'data'> & {
      orgId: string;
      data: JsonColumn<Notification['data']>;
      /** Whether the digest job has handled the row, by e-mailing it or by leaving it out. */
      digested: Generated<boolean>;
    };
    notificationPreferences: { orgId: string; memberId: string; toggles: JsonColumn<NotificationPreferences> };
    reminderClaims: { orgId: string; dueAt: string; taskId: string };
  }
}
