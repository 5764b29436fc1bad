import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';

import { registerPushToken, unregisterPushToken, type InboxEntry } from '../api/inbox';
import type { PushGateway, PushPermission } from './types';

export const PUSH_TASK_NAME = 'deliver-unread-entries';

/** The shortest interval that Android allows. Both systems may wait much longer. */
const PUSH_TASK_INTERVAL_MINUTES = 15;
const CHANNEL_ID = 'inbox';

type NotificationData = { userId: string; entry: InboxEntry };

// Without a handler, the OS hides a notification while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function toPushPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

/** Android needs a channel for its permission dialog and for banners. iOS ignores the call. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Topsheet',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Raises local notifications. A background task stands in for the socket of a suspended app. */
export const localPushGateway: PushGateway = {
  getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return toPushPermission(await Notifications.requestPermissionsAsync());
  },

  async register(token) {
    await createChannel();
    await registerPushToken(token);
    await BackgroundTask.registerTaskAsync(PUSH_TASK_NAME, {
      minimumInterval: PUSH_TASK_INTERVAL_MINUTES,
    });
  },

  async unregister(token) {
    await unregisterPushToken(token);
    await BackgroundTask.unregisterTaskAsync(PUSH_TASK_NAME);
  },

  async deliver(userId, { entry, title, body }) {
    const data: NotificationData = { userId, entry };
    await Notifications.scheduleNotificationAsync({
      identifier: entry.id,
      content: { title, body, data, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  subscribeToOpen(onOpen) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const { userId, entry } = response.notification.request.content.data as NotificationData;
      onOpen(userId, entry);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
