import type { NotificationLink } from '@trm/domain/notifications/links';
import type { NotificationMessage } from '@trm/domain/notifications/schemas';

/** `undetermined` means that `register` can still ask; after `denied`, only the system's settings can allow it. */
export type NotifierPermission = 'granted' | 'undetermined' | 'denied' | 'unsupported';

export interface LocalMessage {
  /** A message replaces an earlier one with the same id. */
  id: string;
  orgId: string;
  title: string;
  body: string;
  data: Partial<NotificationMessage['data']>;
}

/** The system's notifications on this device. */
export interface Notifier {
  getPermission: () => Promise<NotifierPermission>;
  /** Shows the system's permission prompt. */
  register: () => Promise<NotifierPermission>;
  send: (memberId: string, message: LocalMessage) => Promise<void>;
  /** Shows `message` at `showAt`, even with the app closed. Resolves to false on a platform that cannot. */
  schedule: (memberId: string, message: LocalMessage, showAt: string) => Promise<boolean>;
  cancelScheduled: (messageId: string) => Promise<void>;
  /** Removes every scheduled and every displayed message. */
  clearAll: () => Promise<void>;
  /** Calls `handler` for each tap, including one that launched the app. Returns the unsubscribe function. */
  onTap: (handler: (link: NotificationLink) => void) => () => void;
}
