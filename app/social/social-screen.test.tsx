import { fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse, FakeServer } from '@/test/fake-server';
import { pressButton, pressControl } from '@/test/interactions';
import { navigateTo, renderApp } from '@/test/render-app';
import {
  buildSharedPractice,
  buildThread,
  emitServerEvent,
  MUTUAL_PROFILE,
  setListResponse,
  setResponse,
  THREAD_ID,
} from '@/test/social';

function openSocialTab() {
  return navigateTo('Tabs', { screen: 'Social' });
}

it('counts unread threads on the tab', async () => {
  const server = new FakeServer();
  setResponse(server, 'GET /threads/unread', { messageCount: 5, threadCount: 2 });

  await renderApp({ server });

  expect(await screen.findByLabelText('Fairway, 2 unread')).toBeOnTheScreen();
});

it('shows no progress on Share my ID while the share sheet is open', async () => {
  const { server, services } = await renderApp();
  services.sharing.shareText.mockReturnValue(new Promise(() => undefined));
  setListResponse(server, 'GET /follows', []);
  await openSocialTab();
  await pressControl('tab', 'Friends');
  await pressControl('radio', 'Followers');

  await pressButton('Share my ID');

  expect(screen.getByRole('button', { name: 'Share my ID' })).not.toBeBusy();
});

it('shows the offline state when nothing is cached', async () => {
  const { server } = await renderApp();
  server.isReachable = false;

  await openSocialTab();

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

it('loads the threads on Try again after an error', async () => {
  const { server } = await renderApp();
  server.setRoute('GET /threads', () => buildErrorResponse(429, 'rate_limited'));
  await openSocialTab();
  const retryButton = await screen.findByLabelText('Try again');
  setListResponse(server, 'GET /threads', [buildThread()]);

  fireEvent.press(retryButton);

  expect(await screen.findByText('Good game')).toBeOnTheScreen();
});

it('starts the first thread from a mutual follower in the empty list', async () => {
  const { server } = await renderApp();
  setListResponse(server, 'GET /threads', []);
  setListResponse(server, 'GET /follows', [MUTUAL_PROFILE]);
  setResponse(server, 'POST /threads', buildThread({ lastMessage: null }));
  setResponse(server, `GET /threads/${THREAD_ID}`, buildThread({ lastMessage: null }));
  setListResponse(server, `GET /threads/${THREAD_ID}/messages`, []);
  await openSocialTab();

  fireEvent.press(await screen.findByLabelText('Message Robin'));

  expect(await screen.findByText('Say hello')).toBeOnTheScreen();
});

it('opens a cached thread from a mutual follower while offline', async () => {
  const { server } = await renderApp();
  setListResponse(server, 'GET /threads', [buildThread()]);
  setListResponse(server, 'GET /follows', [MUTUAL_PROFILE]);
  await openSocialTab();
  await screen.findByText('Good game');
  fireEvent.press(screen.getByText('Friends'));
  const messageButton = await screen.findByLabelText('Message Robin');
  server.isReachable = false;

  fireEvent.press(messageButton);

  expect(await screen.findByLabelText('Write a message')).toBeOnTheScreen();
});

it('opens the thread of a pressed push', async () => {
  const { server } = await renderApp();
  setResponse(server, `GET /threads/${THREAD_ID}`, buildThread());
  setListResponse(server, `GET /threads/${THREAD_ID}/messages`, []);
  await emitServerEvent({
    type: 'notification',
    title: 'Robin',
    body: 'Friday?',
    link: { type: 'thread', id: THREAD_ID },
  });

  fireEvent.press(screen.getByText('Friday?'));

  expect(await screen.findByLabelText('Write a message')).toBeOnTheScreen();
});

it('hides a push at sign-out', async () => {
  await renderApp();
  await navigateTo('Settings');
  await emitServerEvent({ type: 'notification', title: 'Robin', body: 'Friday?' });

  await pressButton('Sign out');

  await screen.findByRole('button', { name: 'Sign in' });
  expect(screen.queryByText('Friday?')).not.toBeOnTheScreen();
});

it('removes a record from the feed once it returns 404', async () => {
  const { server } = await renderApp();
  const record = buildSharedPractice();
  setListResponse(server, 'GET /records', [record]);
  server.setRoute(`GET /records/practice/${record.id}`, () => buildErrorResponse(404, 'not_found'));
  await openSocialTab();
  fireEvent.press(screen.getByText('Shared'));

  fireEvent.press(await screen.findByText('Ladder drill'));
  fireEvent.press(await screen.findByLabelText('Go back'));

  expect(await screen.findByText('Nothing shared yet')).toBeOnTheScreen();
});
