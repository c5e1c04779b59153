import { randomUUID } from 'node:crypto';

import { CALL_CONNECT_TIMEOUT_MS, type ClientEvent, type ServerEvent } from '@niblick/domain';

import {
  captureScreen,
  captureState,
  createMutualFollowers,
  createSharedRound,
  createTestUser,
  expect,
  type OpenApp,
  openProfile,
  openSharedRecord,
  pressButton,
  setOffline,
  test,
} from '../support';
import { acceptCall, callFromProfile, waitForDecodedMedia, openFriendApps } from '../support/calls';
import { setCameraScene } from './fake-camera';
import { applyFontScale } from './font-scale';
import { disableTimeouts } from './timers';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Opens Alex's app on a scripted socket, so that a state lasts until it has been captured. */
async function openScriptedApp(
  openApp: OpenApp,
  getReply: (event: ClientEvent) => ServerEvent | false,
) {
  const { alex, robin } = await createMutualFollowers();
  const page = await openApp(alex, {
    beforeLoad: (page) =>
      page.routeWebSocket('**/ws', (socket) => {
        socket.onMessage((frame) => {
          const event: ClientEvent = JSON.parse(String(frame));
          const ready = { type: 'connection:ready', connectionId: randomUUID() };
          const reply = event.type === 'auth' ? ready : getReply(event) || { type: 'pong' };
          socket.send(JSON.stringify(reply));
        });
      }),
  });
  await setCameraScene(page, 'evening');
  return { page, robin };
}

test('call about a stranger’s round', async ({ browser, openApp }) => {
  const robin = await createTestUser({ displayName: 'Robin Shaw' });
  await createSharedRound(browser, robin);
  const page = await openApp(await createTestUser());
  await openSharedRecord(page, robin, 'Heron Marsh');
  await pressButton(page, 'Call about this');
  await captureState(page, 'Follow each other to call', 'call-about-follow');
  await page.getByRole('dialog').getByRole('button', { name: 'Follow Robin Shaw' }).click();
  await captureState(page, 'as soon as they follow you back', 'call-about-waiting');
});

for (const { name, camera, microphone, text } of [
  { name: 'permission', camera: 'prompt', microphone: 'prompt', text: 'see and hear you' },
  { name: 'denied-camera', camera: 'denied', microphone: 'granted', text: 'Open Settings' },
  { name: 'denied-microphone', camera: 'granted', microphone: 'denied', text: 'Open Settings' },
  { name: 'denied-both', camera: 'denied', microphone: 'denied', text: 'Open Settings' },
]) {
  test(name, async ({ openApp }) => {
    const { page, robin } = await openScriptedApp(openApp, () => false);
    await page.evaluate(
      (states: Record<string, string>) => {
        const query = async ({ name }: PermissionDescriptor) => ({ state: states[name] });
        Object.assign(navigator.permissions, { query });
      },
      { camera, microphone },
    );
    await callFromProfile(page, robin);
    await captureState(page, text, `call-${name}`);
  });
}

for (const { name, displayName, course } of [
  { name: 'incoming', displayName: 'Robin Shaw', course: null },
  { name: 'incoming-about', displayName: 'Robin Shaw', course: 'Heron Marsh' },
  {
    name: 'incoming-long',
    displayName: 'Maximiliana Featherstonehaugh-Smythe',
    course: 'The Royal and Ancient Links of Saltings',
  },
]) {
  test(name, async ({ openApp }) => {
    const ring: ServerEvent = {
      type: 'call:ring',
      callId: randomUUID(),
      caller: { id: randomUUID(), displayName, friendId: 'RBN42ABC', avatarUrl: null },
      topic:
        course === null ? null : { type: 'round', id: randomUUID(), course, date: '2027-01-02' },
    };
    const { page } = await openScriptedApp(openApp, ({ type }) => type === 'call:check' && ring);
    await captureState(page, 'Incoming video call', `call-${name}`);
  });
}

test('outgoing', async ({ openApp }) => {
  const { page, robin } = await openScriptedApp(openApp, () => false);
  await callFromProfile(page, robin);
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 540);
  await captureState(page, 'Calling…', 'call-outgoing');
  await applyFontScale(page, 2);
  await captureScreen(page, 'large-text-call');
});

test('connecting', async ({ openApp }) => {
  const iceConfiguration = { iceServers: [], iceTransportPolicy: 'all' as const };
  const { page, robin } = await openScriptedApp(
    openApp,
    (event) =>
      event.type === 'call:ring' && { type: 'call:accept', callId: event.callId, iceConfiguration },
  );
  await callFromProfile(page, robin);
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 540);
  await captureState(page, 'Connecting…', 'call-connecting');
});

for (const reason of ['declined', 'busy', 'missed', 'failed'] as const) {
  test(reason, async ({ openApp }) => {
    const { page, robin } = await openScriptedApp(
      openApp,
      (event) => event.type === 'call:ring' && { type: 'call:end', callId: event.callId, reason },
    );
    await callFromProfile(page, robin);
    await captureState(page, 'Call again', `call-${reason}`);
  });
}

test('refused', async ({ openApp }) => {
  const message = 'You’re already on a call on another device.';
  const { page, robin } = await openScriptedApp(
    openApp,
    ({ type }) =>
      type === 'call:ring' && { type: 'error', eventType: type, code: 'conflict', message },
  );
  await callFromProfile(page, robin);
  await captureState(page, message, 'call-refused');
});

test('camera unavailable', async ({ openApp }) => {
  const { page, robin } = await openScriptedApp(openApp, () => false);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('NotReadableError'));
  });
  await callFromProfile(page, robin);
  await captureState(page, 'Your camera didn’t start', 'call-camera-unavailable');
  await applyFontScale(page, 2);
  await captureScreen(page, 'large-text-call-ended');
});

test('offline', async ({ openApp }) => {
  const { page, robin } = await openScriptedApp(openApp, () => false);
  await openProfile(page, robin);
  await expect(page.getByText('Nothing shared yet')).toBeVisible();
  await setOffline(page, true);
  await pressButton(page, 'Video call');
  await captureState(page, 'when you have a signal', 'call-offline');
});

test('a whole call', async ({ browser, openApp }) => {
  test.slow();
  const { robin, alexPage, robinPage } = await openFriendApps(openApp);
  await setCameraScene(alexPage, 'evening');
  await setCameraScene(robinPage, 'sunny');
  await createSharedRound(browser, robin);
  await openSharedRecord(alexPage, robin, 'Heron Marsh');

  await pressButton(alexPage, 'Call about this');
  await acceptCall(robinPage, alexPage);
  await waitForDecodedMedia(alexPage);
  await captureState(alexPage, 'About their round', 'call-active');

  await alexPage.getByRole('button', { name: 'About their round' }).click();
  await captureState(alexPage, 'Putts', 'call-active-record');
  await pressButton(alexPage, 'Dismiss');

  for (const page of [alexPage, robinPage]) {
    await page.getByRole('switch', { name: 'Mute' }).click();
    await page.getByRole('switch', { name: 'Video off' }).click();
  }
  await captureState(alexPage, 'Their camera is off', 'call-active-muted');
  for (const page of [alexPage, robinPage]) {
    await page.getByRole('switch', { name: 'Mute' }).click();
    await page.getByRole('switch', { name: 'Video off' }).click();
  }

  await disableTimeouts(alexPage, CALL_CONNECT_TIMEOUT_MS);
  await alexPage.evaluate(() => {
    const [connection] = window.peerConnections;
    Object.defineProperty(connection, 'connectionState', { value: 'disconnected' });
    connection.dispatchEvent(new Event('connectionstatechange'));
  });
  await captureState(alexPage, 'Reconnecting…', 'call-reconnecting');

  await pressButton(robinPage, 'End');
  await captureState(alexPage, 'Call ended', 'call-ended');
});
