import { toRoundChange, type Round, type SyncChange } from '@niblick/domain';
import { buildRound } from '@niblick/domain/test/builders';
import { focusManager } from '@tanstack/react-query';

import { FakeDatabaseFiles } from '@/dev/fakes/fake-database-files';
import { openLocalDatabase } from '@/lib/db/local-database';
import { createRecordStore } from '@/lib/db/record-store';
import type { NotificationPermission } from '@/lib/device/notifications';
import { startReminderScheduler } from '@/lib/reminders/reminder-scheduler';
import { useReminderSettings } from '@/lib/reminders/reminder-settings';
import { createFakeServices } from '@/test/fake-services';

const ROUND = buildRound({ teeTime: '2099-06-13T08:40:00.000Z' });
let stopScheduler: () => void;

/** The fakes resolve in microtasks, so every update has ended by the next macrotask. */
function flushMicrotasks() {
  return new Promise((resolve) => setImmediate(resolve));
}

async function startScheduler(permission: NotificationPermission = 'granted') {
  const connection = await new FakeDatabaseFiles().open('test.db');
  const records = createRecordStore(await openLocalDatabase(connection));
  const { notifications } = createFakeServices();
  notifications.getPermission.mockResolvedValue(permission);
  stopScheduler = startReminderScheduler(records, notifications);

  async function saveChange(change: SyncChange) {
    await records.applyEdit(async () => [change]);
    await flushMicrotasks();
  }

  async function pullRound(round: Round) {
    const changes = [toRoundChange(round)];
    await records.applySyncResponse([], {
      cursor: 1,
      hasMore: false,
      changes,
      rejected: [],
      points: 250,
    });
    await flushMicrotasks();
  }

  return {
    notifications,
    saveChange,
    pullRound,
    saveRound: (round: Round) => saveChange(toRoundChange(round)),
    getSchedule: () => notifications.replaceScheduled.mock.lastCall[0],
  };
}

afterEach(() => {
  stopScheduler();
  useReminderSettings.setState(useReminderSettings.getInitialState());
});

it('schedules two reminders for a booking', async () => {
  const { saveRound, getSchedule } = await startScheduler();

  await saveRound(ROUND);

  expect(getSchedule()).toMatchObject([
    { title: 'Time to pack', data: { roundId: ROUND.id } },
    { title: expect.stringContaining('You tee off at 8:40'), data: { roundId: ROUND.id } },
  ]);
});

it('reschedules when the tee time is edited', async () => {
  const { saveRound, getSchedule } = await startScheduler();
  await saveRound(ROUND);

  await saveRound({ ...ROUND, teeTime: '2099-06-20T10:00:00.000Z' });

  expect(getSchedule()[0].date).toEqual(new Date('2099-06-18T10:00:00.000Z'));
});

it('schedules reminders for a round that another device booked', async () => {
  const { pullRound, getSchedule } = await startScheduler();

  await pullRound(ROUND);

  expect(getSchedule()).toHaveLength(2);
});

it('leaves the schedule alone when an edit does not affect it', async () => {
  const { saveRound, notifications } = await startScheduler();
  await saveRound(ROUND);
  notifications.replaceScheduled.mockClear();

  await saveRound({ ...ROUND, packing: [] });

  expect(notifications.replaceScheduled).not.toHaveBeenCalled();
});

it.each<[string, SyncChange]>([
  ['finished', toRoundChange({ ...ROUND, stage: 'played' })],
  ['deleted', { type: 'round', id: ROUND.id, deletedAt: '2027-01-01T00:00:00.000Z' }],
])('cancels the reminders of a %s round', async (_description, change) => {
  const { saveRound, saveChange, getSchedule } = await startScheduler();
  await saveRound(ROUND);

  await saveChange(change);

  expect(getSchedule()).toEqual([]);
});

it('schedules the first booking once the user grants the permission', async () => {
  const { saveRound, notifications, getSchedule } = await startScheduler('undetermined');
  notifications.requestPermission.mockImplementation(async () => {
    notifications.getPermission.mockResolvedValue('granted');
    return 'granted';
  });

  await saveRound(ROUND);

  expect(getSchedule()).toHaveLength(2);
});

it('asks for permission at the first booking only', async () => {
  const { saveRound, notifications } = await startScheduler('undetermined');
  notifications.requestPermission.mockResolvedValue('undetermined');

  await saveRound(ROUND);
  await saveRound(buildRound({ teeTime: '2099-07-01T08:00:00.000Z' }));

  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
});

it('does not ask for permission when a past round is logged', async () => {
  const { saveRound, notifications } = await startScheduler('undetermined');

  await saveRound(buildRound({ teeTime: '2020-06-13T08:40:00.000Z' }));

  expect(notifications.requestPermission).not.toHaveBeenCalled();
});

it('does not ask for permission when a booking arrives by sync', async () => {
  const { pullRound, notifications } = await startScheduler('undetermined');

  await pullRound(ROUND);

  expect(notifications.requestPermission).not.toHaveBeenCalled();
});

it('schedules nothing while the permission is denied', async () => {
  const { saveRound, getSchedule } = await startScheduler('denied');

  await saveRound(ROUND);

  expect(getSchedule()).toEqual([]);
});

it('schedules on return from granting the permission in the system settings', async () => {
  const { saveRound, notifications, getSchedule } = await startScheduler('denied');
  await saveRound(ROUND);
  notifications.getPermission.mockResolvedValue('granted');

  focusManager.onFocus();
  await flushMicrotasks();

  expect(getSchedule()).toHaveLength(2);
});
