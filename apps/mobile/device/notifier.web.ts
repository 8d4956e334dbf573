import type { NotificationLink } from '@trm/domain/notifications/links';
import type { Notifier, NotifierPermission } from '../src/features/notifications/notifier';

function readPermission(): NotifierPermission {
  if (!('Notification' in window)) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export function createNotifier(): Notifier {
  const tapHandlers = new Set<(link: NotificationLink) => void>();
  const displayedNotifications = new Set<Notification>();
  return {
    getPermission: () => Promise.resolve(readPermission()),
    register: async () => {
      await Notification.requestPermission();
      return readPermission();
    },
    // The executor turns an exception from the constructor into a rejection.
    send: (memberId, { id, orgId, title, body, data }) =>
      new Promise((resolve) => {
        // Every open tab sends the message, and the browser shows one per tag.
        const notification = new Notification(title, { body, tag: id });
        displayedNotifications.add(notification);
        notification.addEventListener('close', () => displayedNotifications.delete(notification));
        notification.addEventListener('click', () => {
          window.focus();
          notification.close();
          for (const handler of tapHandlers) handler({ ...data, orgId, memberId });
        });
        resolve();
      }),
    // A browser cannot schedule notifications, so it shows the server's reminder instead.
    schedule: () => Promise.resolve(false),
    cancelScheduled: () => Promise.resolve(),
    clearAll: () => {
      for (const notification of displayedNotifications) notification.close();
      return Promise.resolve();
    },
    onTap: (handler) => {
      tapHandlers.add(handler);
      return () => tapHandlers.delete(handler);
    },
  };
}
