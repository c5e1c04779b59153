import { API_URL_STORAGE_KEY } from '../dev/preview/storage-keys';
import { startDevServerProcess } from '../dev/server-process';
import {
  callApi,
  createMutualFollowers,
  createSharedRound,
  expect,
  getVisibleText,
  openSharedRecord,
  openSocialTab,
  openThread,
  pressButton,
  sendMessage,
  test,
} from './support';
import {
  acceptCall,
  callFromProfile,
  countLiveTracks,
  createActiveCall,
  waitForDecodedMedia,
  getCallStats,
  openFriendApps,
  recordCallObjects,
} from './support/calls';

test('a call carries video and sound both ways', async ({ openApp }) => {
  const { alexPage, robinPage } = await createActiveCall(openApp);

  await waitForDecodedMedia(alexPage, robinPage);
});

test('hanging up releases both cameras and microphones', async ({ openApp }) => {
  const { alexPage, robinPage } = await createActiveCall(openApp);

  await pressButton(alexPage, 'End');

  await expect(robinPage.getByRole('heading', { name: 'Call ended' })).toBeVisible();
  expect(await countLiveTracks(alexPage)).toBe(0);
  expect(await countLiveTracks(robinPage)).toBe(0);
});

test('a call from a thread appears in that thread when it ends', async ({ openApp }) => {
  const { alex, robin, alexPage, robinPage } = await openFriendApps(openApp);
  await sendMessage(alex, robin, 'Free to talk?');
  await openThread(alexPage, robin);
  await pressButton(alexPage, 'Video call');
  await acceptCall(robinPage, alexPage);

  await pressButton(alexPage, 'End');

  await expect(getVisibleText(alexPage, /^Video call · \d+ (sec|min)$/)).toBeVisible();
});

test('a call about a round names it to the callee', async ({ browser, openApp }) => {
  const { robin, alexPage, robinPage } = await openFriendApps(openApp);
  await createSharedRound(browser, robin, { course: 'Heron Marsh' });
  await openSharedRecord(alexPage, robin, 'Heron Marsh');

  await pressButton(alexPage, 'Call about this');

  await expect(robinPage.getByText('About your round')).toBeVisible();
  await expect(getVisibleText(robinPage, /^Heron Marsh · /)).toBeVisible();
});

test('a cancelled call is an unread missed call', async ({ openApp }) => {
  const { robin, alexPage, robinPage } = await openFriendApps(openApp);
  await callFromProfile(alexPage, robin);
  await expect(robinPage.getByText('Incoming video call')).toBeVisible();

  await pressButton(alexPage, 'End');

  await openSocialTab(robinPage);
  await expect(
    robinPage.getByRole('button', { name: '1 unread · Missed video call' }),
  ).toBeVisible();
});

test('answering on one device stops the other from ringing', async ({ openApp }) => {
  const { robin, alexPage, robinPage } = await openFriendApps(openApp);
  const tabletPage = await openApp(robin);
  await callFromProfile(alexPage, robin);
  await expect(tabletPage.getByText('Incoming video call')).toBeVisible();

  await acceptCall(robinPage, alexPage);

  await expect(tabletPage.getByText('Incoming video call')).toBeHidden();
});

test('a call restarts ICE and continues after its socket drops', async ({ openApp }) => {
  const { alexPage, robinPage } = await createActiveCall(openApp);
  const { iceUsernameFragment } = await getCallStats(robinPage);

  await robinPage.evaluate(() => window.sockets.forEach((socket) => socket.close()));

  await expect.poll(() => getCallStats(robinPage)).not.toMatchObject({ iceUsernameFragment });
  await waitForDecodedMedia(alexPage, robinPage);
});

test('a block ends the call', async ({ openApp }) => {
  const { alex, robin, alexPage } = await createActiveCall(openApp);

  await callApi(robin, 'PUT', `/blocks/${alex.profile.id}`);

  await expect(alexPage.getByRole('heading', { name: 'Call ended' })).toBeVisible();
});

test('a call connects users on two server instances', async ({ openApp }) => {
  const secondServer = await startDevServerProcess({
    stdout: 'ignore',
    environment: { PORT: '0', DATABASE_URL: process.env.E2E_DATABASE_URL ?? '' },
  });
  try {
    const { alex, robin } = await createMutualFollowers();
    const alexPage = await openApp(alex, { beforeLoad: recordCallObjects });
    const robinPage = await openApp(robin, { beforeLoad: recordCallObjects });
    await robinPage.evaluate(({ key, url }) => localStorage.setItem(key, url), {
      key: API_URL_STORAGE_KEY,
      url: `http://localhost:${secondServer.port}`,
    });
    await robinPage.reload();

    await callFromProfile(alexPage, robin);
    await acceptCall(robinPage, alexPage);

    await waitForDecodedMedia(alexPage, robinPage);
  } finally {
    await secondServer.stop();
  }
});
