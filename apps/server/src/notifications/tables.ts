import type { Notification } from '@trm/domain/notifications/schemas';
import type { JsonColumn } from '../db/tables';

declare module '../db/tables' {
  interface Tables {
    notifications: Omit<Notification, 'data'> & { orgId: string; data: JsonColumn<Notification['data']> };
  }
}
