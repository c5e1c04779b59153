import type { Relationship } from '@niblick/domain';
import { act, screen, within } from '@testing-library/react-native';

import { navigationRef } from '@/lib/navigation/routes';
import { ACCEPT_EVENT, CALL_ID, HANG_UP_EVENT, RING_EVENT } from '@/test/calls';
import { FakeWebSocket } from '@/test/fake-web-socket';
import { pressButton, pressControl } from '@/test/interactions';
import { navigateTo, renderApp } from '@/test/render-app';
import {
  buildSharedPractice,
  buildThread,
  emitServerEvent,
  MUTUAL_PROFILE,
  setListResponse,
  setResponse,
} from '@/test/social';

function getRouteNames() {
  return navigationRef.getRootState().routes.map(({ name }) => name);
}

async function renderConnectedApp() {
  const app = await renderApp();
  const socket = FakeWebSocket.getLatest();
  await act(async () => socket.acceptConnection());
  return { ...app, ...app.services, socket };
}

async function renderActiveCall() {
  const app = await renderConnectedApp();
  await emitServerEvent(RING_EVENT);
  await pressButton('Accept');
  await emitServerEvent(ACCEPT_EVENT);
  await act(async () => app.webRtc.emitConnected());
  return app;
}

async function renderSharedRecord(relationship: Partial<Relationship> = {}) {
  const app = await renderConnectedApp();
  const record = { ...buildSharedPractice(), owner: { ...MUTUAL_PROFILE, ...relationship } };
  setResponse(app.server, `GET /records/practice/${record.id}`, record);
  setListResponse(app.server, `GET /records/practice/${record.id}/posts`, []);
  await navigateTo('SharedRecord', { type: 'practice', id: record.id });
  return { ...app, record };
}

describe('an incoming call', () => {
  it('returns to the screen below when it is declined', async () => {
    await renderConnectedApp();
    await navigateTo('Calendar');
    await emitServerEvent(RING_EVENT);

    await pressButton('Decline');

    expect(getRouteNames()).toEqual(['Tabs', 'Calendar']);
  });

  it('explains the permissions before the system prompts', async () => {
    const { webRtc } = await renderConnectedApp();
    webRtc.getPermission.mockResolvedValue('prompt');
    await emitServerEvent(RING_EVENT);

    await pressButton('Accept');

    expect(screen.getByText('Be seen and heard')).toBeOnTheScreen();
    expect(webRtc.requestPermission).not.toHaveBeenCalled();
  });

  it.each([
    ['Continue', { type: 'call:accept', callId: CALL_ID }],
    ['Close', { type: 'call:end', callId: CALL_ID, reason: 'declined' }],
  ])('answers %s on the explanation with %j', async (buttonName, expectedEvent) => {
    const { webRtc, socket } = await renderConnectedApp();
    webRtc.getPermission.mockResolvedValue('prompt');
    await emitServerEvent(RING_EVENT);
    await pressButton('Accept');

    await pressButton(buttonName);

    expect(socket.sentEvents.at(-1)).toEqual(expectedEvent);
  });

  it('links to Settings when a permission is denied', async () => {
    const { webRtc } = await renderConnectedApp();
    webRtc.getPermission.mockResolvedValue('denied');
    await emitServerEvent(RING_EVENT);
    await pressButton('Accept');

    await pressButton('Open Settings');

    expect(webRtc.openPermissionSettings).toHaveBeenCalledTimes(1);
  });
});

describe('an active call', () => {
  it('shows both videos', async () => {
    await renderActiveCall();

    expect(screen.getByTestId('remote-stream')).toBeOnTheScreen();
    expect(screen.getByTestId('local-stream')).toBeOnTheScreen();
  });

  it.each([
    ['Mute', 'audio'],
    ['Video off', 'video'],
  ])('applies %s to the %s track', async (name, kind) => {
    const { webRtc } = await renderActiveCall();

    await pressControl('switch', name);

    expect(webRtc.localMedia.setTrackEnabled).toHaveBeenCalledWith(kind, false);
  });

  it('flips to the back camera', async () => {
    await renderActiveCall();

    await pressButton('Flip');

    expect(screen.getByLabelText('Your back camera')).toBeOnTheScreen();
  });

  it('says when the other camera does not start', async () => {
    const { webRtc } = await renderActiveCall();
    webRtc.localMedia.setFacingMode.mockRejectedValue(new Error('OverconstrainedError'));

    await pressButton('Flip');

    expect(screen.getByText('The other camera didn’t start.')).toBeOnTheScreen();
  });

  it('says when the peer is muted', async () => {
    await renderActiveCall();

    const signal = { type: 'tracks', isMuted: true, isCameraOff: false } as const;
    await emitServerEvent({ type: 'call:signal', callId: CALL_ID, signal });

    expect(screen.getByText('They’re muted')).toBeOnTheScreen();
  });

  it.each([
    [true, ['Tabs']],
    [false, ['Tabs', 'Call']],
  ])('follows the confirmation (%s) after the back button', async (isConfirmed, expectedRoutes) => {
    const { dialogs } = await renderActiveCall();
    dialogs.confirm.mockResolvedValue(isConfirmed);

    await act(async () => navigationRef.goBack());

    expect(getRouteNames()).toEqual(expectedRoutes);
  });

  it('hangs up before the session closes its socket', async () => {
    const { socket } = await renderActiveCall();

    await act(async () => screen.unmount());

    expect(socket.sentEvents).toContainEqual(HANG_UP_EVENT);
  });
});

describe('an ended call', () => {
  it('closes with the back button', async () => {
    await renderActiveCall();
    await emitServerEvent(HANG_UP_EVENT);

    await act(async () => navigationRef.goBack());

    expect(getRouteNames()).toEqual(['Tabs']);
  });

  it('calls back', async () => {
    const { socket } = await renderActiveCall();
    await emitServerEvent(HANG_UP_EVENT);

    await pressButton('Call back');

    expect(socket.sentEvents.at(-1)).toMatchObject({
      type: 'call:ring',
      calleeId: MUTUAL_PROFILE.id,
    });
  });

  it('is replaced by the thread after Message', async () => {
    const { server } = await renderActiveCall();
    setResponse(server, 'POST /threads', buildThread());
    await emitServerEvent(HANG_UP_EVENT);

    await pressButton('Message');

    expect(getRouteNames()).toEqual(['Tabs', 'Thread']);
  });
});

describe('Call about this', () => {
  it('rings the owner with the record', async () => {
    const { socket, record } = await renderSharedRecord();

    await pressButton('Call about this');

    expect(socket.sentEvents.at(-1)).toMatchObject({
      type: 'call:ring',
      topic: { type: 'practice', id: record.id },
    });
  });

  it('says that the user is offline when the socket is closed', async () => {
    const { socket } = await renderSharedRecord();
    await act(async () => socket.close());

    await pressButton('Call about this');

    expect(screen.getByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
  });

  it('offers Follow when the user does not follow the owner', async () => {
    await renderSharedRecord({ isFollowing: false, isFollower: false });

    await pressButton('Call about this');

    const sheet = within(screen.getByLabelText('Follow each other to call'));
    expect(sheet.getByRole('button', { name: 'Follow Robin' })).toBeOnTheScreen();
  });

  it('explains that the owner has not followed back', async () => {
    await renderSharedRecord({ isFollower: false });

    await pressButton('Call about this');

    expect(screen.getByText(/as soon as they follow you back/)).toBeOnTheScreen();
  });
});
