import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useDeviceServices } from '@/lib/device/device-services';
import type { NotificationPermission } from '@/lib/device/notifications';
import { requestReminderPermission, useReminderSettings } from '@/lib/reminders/reminder-settings';

type ReminderSwitch = {
  isOn: boolean;
  /** True when only the system settings can grant the permission. */
  isBlocked: boolean;
  setIsOn(isOn: boolean): Promise<void>;
};

export function useReminderSwitch(): ReminderSwitch {
  const { notifications } = useDeviceServices();
  const isEnabled = useReminderSettings((settings) => settings.isEnabled);
  const [permission, setPermission] = useState<NotificationPermission>('undetermined');

  useEffect(() => {
    function refreshPermission(): void {
      void notifications.getPermission().then(setPermission);
    }
    refreshPermission();
    return focusManager.subscribe(refreshPermission);
  }, [notifications]);

  async function setIsOn(isOn: boolean): Promise<void> {
    useReminderSettings.setState({ isEnabled: isOn });
    if (isOn && permission !== 'granted') {
      setPermission(await requestReminderPermission(notifications));
    }
  }

  return {
    isOn: isEnabled && permission === 'granted',
    isBlocked: permission === 'denied',
    setIsOn,
  };
}
