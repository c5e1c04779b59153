import { getDeviceClockTime, getDeviceDate } from '@niblick/domain';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, Notifications } from '@/lib/device/notifications';

const CHANNEL_ID = 'reminders';

function toPermission(
  status: ExpoNotifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Round reminders',
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

/**
 * A reminder belongs to a clock time, as its tee time does. On iOS a calendar trigger without a
 * `timezone` follows the device's clock into another zone. Android schedules only instants.
 */
function createTrigger(date: Date): ExpoNotifications.SchedulableNotificationTriggerInput {
  const { CALENDAR, DATE } = ExpoNotifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android') return { type: DATE, date, channelId: CHANNEL_ID };

  const [year, month, day] = getDeviceDate(date).split('-').map(Number);
  const [hour, minute] = getDeviceClockTime(date).split(':').map(Number);
  return { type: CALENDAR, year, month, day, hour, minute };
}

export function createNativeNotifications(): Notifications {
  // Without a handler, a notification that fires while the app is open is discarded.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      return toPermission(await ExpoNotifications.getPermissionsAsync());
    },

    async requestPermission() {
      // Android shows its prompt only to an app that has a channel.
      await createAndroidChannel();
      return toPermission(await ExpoNotifications.requestPermissionsAsync());
    },

    async replaceScheduled(notifications) {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      if (notifications.length === 0) return;

      await createAndroidChannel();
      for (const { id, title, body, date, data } of notifications) {
        await ExpoNotifications.scheduleNotificationAsync({
          identifier: id,
          content: { title, body, data, sound: true },
          trigger: createTrigger(date),
        });
      }
    },

    addPressListener(listener) {
      function handleResponse(response: ExpoNotifications.NotificationResponse): void {
        // Clearing stops the next listener from receiving the same press.
        ExpoNotifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data);
      }

      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
