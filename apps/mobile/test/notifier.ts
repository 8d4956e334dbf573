import type { LocalMessage, NotifierPermission } from '../src/features/notifications/notifier';

/** An in-memory `Notifier` that records what it is asked to show. */
export function createRecordingNotifier(permission: NotifierPermission = 'granted') {
  const sentMessages: (LocalMessage & { memberId: string })[] = [];
  const scheduledMessages = new Map<string, LocalMessage & { memberId: string; showAt: string }>();
  return {
    sentMessages,
    listScheduled: () => [...scheduledMessages.values()],
    getPermission: async () => permission,
    register: async () => (permission = 'granted'),
    send: async (memberId, message) => void sentMessages.push({ ...message, memberId }),
    schedule: async (memberId, message, showAt) => {
      scheduledMessages.set(message.id, { ...message, memberId, showAt });
      return true;
    },
    cancelScheduled: async (messageId) => void scheduledMessages.delete(messageId),
    clearAll: async () => scheduledMessages.clear(),
    onTap: () => () => {},
  };
}
