import { useEffect } from 'react';

import type { SessionState } from '@/lib/auth/session-manager';
import { useDeviceServices } from '@/lib/device/device-services';
import { cancelReminders, startReminderScheduler } from '@/lib/reminders/reminder-scheduler';

/** Schedules reminders while signed in and cancels them at sign-out. Unmounting leaves them pending. */
export function useReminderScheduler(state: SessionState): void {
  const { notifications } = useDeviceServices();

  useEffect(() => {
    if (state.status === 'signed_in') {
      return startReminderScheduler(state.session.records, notifications);
    }
    if (state.status === 'signed_out') {
      cancelReminders(notifications);
    }
    return undefined;
  }, [state, notifications]);
}
