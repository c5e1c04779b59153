import { useEffect } from 'react';

import { useDeviceServices } from '@/lib/device/device-services';
import { useStackNavigation } from '@/lib/navigation/routes';
import { reminderDataSchema } from '@/lib/reminders/reminder-notification';

/** Opens the round of a pressed reminder. Call it from a screen that stays mounted. */
export function useReminderNavigation(): void {
  const navigation = useStackNavigation();
  const { notifications } = useDeviceServices();

  useEffect(() => {
    return notifications.addPressListener((data) => {
      const result = reminderDataSchema.safeParse(data);
      if (result.success) navigation.navigate('RoundDetail', result.data);
    });
  }, [navigation, notifications]);
}
