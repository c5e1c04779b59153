import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { NotificationPermission, Notifications } from '@/lib/device/notifications';

type ReminderSettings = {
  isEnabled: boolean;
  /** Android would prompt a second time after a refusal, so the app remembers that it asked. */
  hasRequestedPermission: boolean;
};

export const useReminderSettings = create<ReminderSettings>()(
  persist((): ReminderSettings => ({ isEnabled: true, hasRequestedPermission: false }), {
    name: 'reminder-settings',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export async function requestReminderPermission(
  notifications: Notifications,
): Promise<NotificationPermission> {
  const permission = await notifications.requestPermission();
  useReminderSettings.setState({ hasRequestedPermission: true });
  return permission;
}
