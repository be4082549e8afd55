import { NOTIFICATIONS_TEXT } from '@Constants/Text/notifications';
import type { Push, PushPermission, ScheduledPushMessage } from '@Types/services';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

export function createPush(): Push {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });
  let lastUpdate = Promise.resolve();

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async register() {
      // Android 13 shows the permission prompt only once a channel exists.
      await createChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    schedule(messages) {
      // Updates run in series, or an older one could restore a message that a newer one removed.
      const update = (): Promise<void> => replaceMessages(messages);
      lastUpdate = lastUpdate.then(update, update);
      return lastUpdate;
    },
    dismissDelivered: Notifications.dismissAllNotificationsAsync,
    receive(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const path = response?.notification.request.content.data?.path;
        if (typeof path !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(path);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}

function toPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: NOTIFICATIONS_TEXT.channelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function replaceMessages(messages: readonly ScheduledPushMessage[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (messages.length > 0) await createChannel();
  await Promise.all(messages.map(scheduleMessage));
}

async function scheduleMessage(message: ScheduledPushMessage): Promise<void> {
  const { id, title, body, path, deliverAt } = message;
  const { DATE } = Notifications.SchedulableTriggerInputTypes;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: 'default', data: { path } },
    trigger:
      deliverAt > Date.now()
        ? { type: DATE, date: deliverAt, channelId: CHANNEL_ID }
        : { channelId: CHANNEL_ID },
  });
}
