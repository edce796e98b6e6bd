import * as Notifications from 'expo-notifications';

import { createPermissionAdapter } from './permissions';
import type { NotificationData, NotificationsAdapter } from './types';

const CHANNEL_ID = 'default';

/** Android 13 shows its permission prompt only after a channel exists. iOS ignores channels. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Tamiu',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Clears the stored response, so that a later `consumeColdStartTap` does not repeat the tap. */
function consumeResponse(response: Notifications.NotificationResponse): NotificationData {
  Notifications.clearLastNotificationResponse();
  return response.notification.request.content.data ?? {};
}

export function createNotifications(): NotificationsAdapter {
  // Without a handler, a notification is not shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    ...createPermissionAdapter(Notifications.getPermissionsAsync, async () => {
      await createChannel();
      return Notifications.requestPermissionsAsync();
    }),
    async showNotification({ id, title, body, data }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: { channelId: CHANNEL_ID },
      });
    },
    addTapListener(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) =>
        listener(consumeResponse(response)),
      );
      return () => subscription.remove();
    },
    consumeColdStartTap() {
      const response = Notifications.getLastNotificationResponse();
      return response ? consumeResponse(response) : null;
    },
    clearNotifications: () => Notifications.dismissAllNotificationsAsync(),
  };
}
