import { Platform } from 'react-native';

import { createNativeNotifications } from '@/lib/device/native-notifications';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.requireMock('expo-notifications');
const NOTIFICATION = {
  id: 'a:packing',
  title: 'Time to pack',
  body: 'Two days to go.',
  date: new Date('2027-06-11T08:00:00Z'),
  data: { roundId: 'a' },
};
const PRESS_RESPONSE = { notification: { request: { content: { data: { roundId: 'a' } } } } };

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (status, expected) => {
  library.getPermissionsAsync.mockResolvedValue(status);

  expect(await createNativeNotifications().getPermission()).toBe(expected);
});

it('creates a channel before asking for permission, on Android only', async () => {
  const calls: string[] = [];
  library.setNotificationChannelAsync.mockImplementation(async () => calls.push('channel'));
  library.requestPermissionsAsync.mockImplementation(async () => {
    calls.push('prompt');
    return { granted: true };
  });

  await createNativeNotifications().requestPermission();

  expect(calls).toEqual(Platform.select({ android: ['channel', 'prompt'], ios: ['prompt'] }));
});

it('schedules the device’s clock time on iOS, and the instant on Android', async () => {
  const deviceOptions = new Intl.DateTimeFormat().resolvedOptions();
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ ...deviceOptions, timeZone: 'Pacific/Marquesas' });

  await createNativeNotifications().replaceScheduled([NOTIFICATION]);

  expect(library.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual(
    Platform.select<object>({
      ios: { type: 'calendar', year: 2027, month: 6, day: 10, hour: 22, minute: 30 },
      android: { type: 'date', date: new Date('2027-06-11T08:00:00Z'), channelId: 'reminders' },
    }),
  );
});

it('cancels the pending notifications when the new schedule is empty', async () => {
  await createNativeNotifications().replaceScheduled([]);

  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
});

it('shows a notification while the app is open', async () => {
  createNativeNotifications();

  const [handler] = library.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('reports a press while the app runs', () => {
  const listener = jest.fn();
  createNativeNotifications().addPressListener(listener);

  library.addNotificationResponseReceivedListener.mock.lastCall[0](PRESS_RESPONSE);

  expect(listener.mock.calls).toEqual([[{ roundId: 'a' }]]);
});

it('reports the press that launched the app only once', () => {
  library.getLastNotificationResponse.mockReturnValue(PRESS_RESPONSE);
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();
  const notifications = createNativeNotifications();

  notifications.addPressListener(listener);
  notifications.addPressListener(listener);

  expect(listener.mock.calls).toEqual([[{ roundId: 'a' }]]);
});
