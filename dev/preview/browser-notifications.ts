import type { NotificationPermission, Notifications } from '@/lib/device/notifications';

import {
  NOTIFICATION_PERMISSION_STORAGE_KEY,
  SCHEDULED_NOTIFICATIONS_STORAGE_KEY,
} from './storage-keys';

function readPermission(): NotificationPermission {
  const permission = localStorage.getItem(NOTIFICATION_PERMISSION_STORAGE_KEY);
  return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
}

/** Records the schedule in localStorage, where it can be inspected, and delivers nothing. */
export const browserNotifications: Notifications = {
  getPermission: async () => readPermission(),

  async requestPermission() {
    if (readPermission() === 'undetermined') {
      localStorage.setItem(NOTIFICATION_PERMISSION_STORAGE_KEY, 'granted');
    }
    return readPermission();
  },

  async replaceScheduled(notifications) {
    localStorage.setItem(SCHEDULED_NOTIFICATIONS_STORAGE_KEY, JSON.stringify(notifications));
  },

  addPressListener: () => () => undefined,
};
