import { planReminders } from '@niblick/domain';
import { focusManager } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';

import type { RecordChangeEvent, RecordStore } from '@/lib/db/record-store';
import { listUnfinishedRoundSummaries } from '@/lib/db/round-queries';
import type { Notifications } from '@/lib/device/notifications';
import { toNotification } from '@/lib/reminders/reminder-notification';
import { requestReminderPermission, useReminderSettings } from '@/lib/reminders/reminder-settings';

// Shared by all sessions, so that a late update cannot restore a signed-out account's reminders.
const mutex = new Mutex();

function enqueueUpdate(update: () => Promise<void>): void {
  // A failed update is repeated at the next change to a round, or when the app is next opened.
  mutex.runExclusive(update).catch((error) => console.warn('Failed to update reminders', error));
}

export function cancelReminders(notifications: Notifications): void {
  enqueueUpdate(() => notifications.replaceScheduled([]));
}

/** Keeps the pending notifications in step with the booked rounds. Returns a function that stops it. */
export function startReminderScheduler(
  records: RecordStore,
  notifications: Notifications,
): () => void {
  let isStopped = false;
  let scheduledJson: string | null = null;

  /** Asks for permission, once, if a round in `editedRoundIds` has a reminder. */
  async function updateSchedule(editedRoundIds: string[]): Promise<void> {
    if (isStopped) return;
    const rounds = await records.read(listUnfinishedRoundSummaries);
    const { isEnabled, hasRequestedPermission } = useReminderSettings.getState();
    const reminders = isEnabled ? planReminders(rounds, new Date()) : [];

    let permission = await notifications.getPermission();
    const isBooking = reminders.some(({ round }) => editedRoundIds.includes(round.id));
    if (isBooking && permission === 'undetermined' && !hasRequestedPermission) {
      permission = await requestReminderPermission(notifications);
    }

    const schedule = permission === 'granted' ? reminders.map(toNotification) : [];
    const json = JSON.stringify(schedule);
    if (json !== scheduledJson) {
      await notifications.replaceScheduled(schedule);
      scheduledJson = json;
    }
  }

  function handleRecordChange({ source, changes }: RecordChangeEvent): void {
    const roundIds = changes.filter(({ type }) => type === 'round').map(({ id }) => id);
    if (roundIds.length > 0) {
      enqueueUpdate(() => updateSchedule(source === 'device' ? roundIds : []));
    }
  }

  function refreshSchedule(): void {
    enqueueUpdate(() => updateSchedule([]));
  }

  const unsubscribeFunctions = [
    records.subscribe(handleRecordChange),
    useReminderSettings.subscribe(refreshSchedule),
    // The user may have changed the permission in the system settings.
    focusManager.subscribe((isFocused) => isFocused && refreshSchedule()),
  ];
  refreshSchedule();

  return function stopScheduler(): void {
    isStopped = true;
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
