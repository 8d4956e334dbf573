import { notificationLinkSchema } from '@trm/domain/notifications/links';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { LocalMessage, Notifier, NotifierPermission } from '../src/features/notifications/notifier';

const CHANNEL_ID = 'work';

function toPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): NotifierPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Idempotent. Android 13 shows no permission prompt until the app has a channel. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Tasks and requests',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function postMessage(
  memberId: string,
  { id, orgId, title, body, data }: LocalMessage,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { ...data, orgId, memberId } },
    trigger,
  });
}

const subscribeToTaps: Notifier['onTap'] = (handler) => {
  const handleResponse = (response: Notifications.NotificationResponse): void => {
    // Otherwise the next subscriber would receive the same tap.
    Notifications.clearLastNotificationResponse();
    const link = notificationLinkSchema.safeParse(response.notification.request.content.data).data;
    if (link) handler(link);
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
};

export function createNotifier(): Notifier {
  // Without a handler, a notification is dropped while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
  });
  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    register: async () => {
      await createChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    send: (memberId, message) => postMessage(memberId, message, { channelId: CHANNEL_ID }),
    schedule: async (memberId, message, showAt) => {
      const type = Notifications.SchedulableTriggerInputTypes.DATE;
      await postMessage(memberId, message, { type, date: new Date(showAt), channelId: CHANNEL_ID });
      return true;
    },
    cancelScheduled: (messageId) => Notifications.cancelScheduledNotificationAsync(messageId),
    clearAll: async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    onTap: subscribeToTaps,
  };
}
