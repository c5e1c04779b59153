import { buildRound } from '@niblick/domain/test/builders';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { navigationRef } from '@/lib/navigation/routes';
import { useReminderSettings } from '@/lib/reminders/reminder-settings';
import { pressButton } from '@/test/interactions';
import { navigateTo, renderApp, renderRoot } from '@/test/render-app';

const ROUND = buildRound({ teeTime: '2099-06-13T08:40:00.000Z' });
const ROUND_ROUTE = { name: 'RoundDetail', params: { roundId: ROUND.id } };

async function renderWithReminders() {
  const { services } = await renderApp({ rounds: [ROUND] });
  const getSchedule = () => services.notifications.replaceScheduled.mock.lastCall[0];
  await waitFor(() => expect(getSchedule()).toHaveLength(2));
  return { services, getSchedule };
}

beforeEach(() => {
  useReminderSettings.setState(useReminderSettings.getInitialState());
});

it('opens the round of a pressed reminder', async () => {
  const { services } = await renderWithReminders();
  const [listener] = services.notifications.addPressListener.mock.lastCall;

  await act(async () => listener({ roundId: ROUND.id }));

  expect(await screen.findByRole('button', { name: 'Back' })).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute()).toMatchObject(ROUND_ROUTE);
});

it('opens the round of the reminder that launched the app', async () => {
  const { services } = await renderWithReminders();
  await screen.unmountAsync();
  services.notifications.addPressListener.mockImplementationOnce((listener) => {
    listener({ roundId: ROUND.id });
    return () => undefined;
  });

  renderRoot(services);

  await waitFor(() => expect(navigationRef.current?.getCurrentRoute()).toMatchObject(ROUND_ROUTE));
});

it('cancels the reminders when the switch is turned off', async () => {
  const { getSchedule } = await renderWithReminders();
  await navigateTo('Settings');

  fireEvent(screen.getByLabelText('Round reminders'), 'valueChange', false);

  await waitFor(() => expect(getSchedule()).toEqual([]));
});

it('cancels the reminders at sign-out', async () => {
  const { getSchedule } = await renderWithReminders();
  await navigateTo('Settings');

  await pressButton('Sign out');

  await waitFor(() => expect(getSchedule()).toEqual([]));
});

it('keeps the reminders when the app closes', async () => {
  const { getSchedule } = await renderWithReminders();

  await screen.unmountAsync();

  expect(getSchedule()).toHaveLength(2);
});

it('asks for permission when the switch is turned on', async () => {
  const { services } = await renderApp();
  services.notifications.getPermission.mockResolvedValue('undetermined');
  await navigateTo('Settings');

  await act(async () => fireEvent(screen.getByLabelText('Round reminders'), 'valueChange', true));

  expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

it('links to the system settings when the permission is denied', async () => {
  const { services } = await renderApp();
  services.notifications.getPermission.mockResolvedValue('denied');
  await navigateTo('Settings');

  await pressButton(/Round reminders/);

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
