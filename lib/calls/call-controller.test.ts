import { focusManager } from '@tanstack/react-query';

import { createCallController } from '@/lib/calls/call-controller';
import { createRealtimeClient } from '@/lib/realtime/realtime-client';
import { ACCEPT_EVENT, CALL_ID, HANG_UP_EVENT, RING_EVENT } from '@/test/calls';
import { FakeWebSocket } from '@/test/fake-web-socket';
import { FakeWebRtc } from '@/test/fake-webrtc';
import { MUTUAL_PROFILE } from '@/test/social';

const START_INPUT = {
  type: 'start',
  callId: CALL_ID,
  peer: MUTUAL_PROFILE,
  topic: null,
  isOnline: true,
} as const;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  focusManager.setFocused(undefined);
  jest.clearAllTimers();
  jest.useRealTimers();
});

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

function startController() {
  const tokens = { getAccessToken: () => 'token', replaceAccessToken: jest.fn() };
  const realtime = createRealtimeClient('http://api.test', tokens);
  const webRtc = new FakeWebRtc();
  const callAudio = { setMode: jest.fn() };
  const controller = createCallController(realtime, { webRtc, callAudio });
  const stopController = controller.start();
  realtime.start();
  const socket = FakeWebSocket.getLatest();
  socket.acceptConnection();
  return { ...controller, stopController, webRtc, callAudio, socket };
}

async function startOutgoingCall() {
  const context = startController();
  context.dispatch(START_INPUT);
  await flushPromises();
  return context;
}

async function startActiveCall() {
  const context = await startOutgoingCall();
  context.socket.emitEvent(ACCEPT_EVENT);
  await flushPromises();
  context.webRtc.emitConnected();
  return context;
}

type Context = ReturnType<typeof startController>;

describe.each<[string, (context: Context) => void]>([
  ['the user hangs up', ({ dispatch }) => dispatch({ type: 'leave' })],
  ['the peer hangs up', ({ socket }) => socket.emitEvent(HANG_UP_EVENT)],
  ['the session closes', ({ stopController }) => stopController()],
  [
    'the media stays disconnected for 30 seconds',
    ({ webRtc }) => {
      webRtc.emitDisconnected();
      jest.advanceTimersByTime(30_000);
    },
  ],
])('when %s', (_description, endCall) => {
  it('releases the camera and the connection once', async () => {
    const context = await startActiveCall();

    endCall(context);

    expect(context.webRtc.localMedia.release).toHaveBeenCalledTimes(1);
    expect(context.webRtc.connection.close).toHaveBeenCalledTimes(1);
  });

  it('stops the audio session', async () => {
    const context = await startActiveCall();

    endCall(context);

    expect(context.callAudio.setMode).toHaveBeenLastCalledWith('off');
  });
});

it('releases a camera that opens after the user has left', async () => {
  const { dispatch, webRtc } = startController();
  webRtc.openLocalMedia.mockImplementation(async () => {
    dispatch({ type: 'leave' });
    return webRtc.localMedia;
  });

  dispatch(START_INPUT);
  await flushPromises();

  expect(webRtc.localMedia.release).toHaveBeenCalledTimes(1);
});

it('plays the ringtone for an incoming call', () => {
  const { socket, callAudio } = startController();

  socket.emitEvent(RING_EVENT);

  expect(callAudio.setMode).toHaveBeenLastCalledWith('ringtone');
});

it('plays no ringtone in the background', () => {
  const { socket, callAudio } = startController();
  focusManager.setFocused(false);

  socket.emitEvent(RING_EVENT);

  expect(callAudio.setMode).not.toHaveBeenCalledWith('ringtone');
});

it('starts the ringtone when the app returns to a ringing call', () => {
  const { socket, callAudio } = startController();
  focusManager.setFocused(false);
  socket.emitEvent(RING_EVENT);

  focusManager.setFocused(true);

  expect(callAudio.setMode).toHaveBeenLastCalledWith('ringtone');
});

it('asks a new socket for a call that is already ringing', () => {
  const { socket } = startController();

  expect(socket.sentEvents).toContainEqual({ type: 'call:check' });
});

it('tells the peer about a mute that was set while ringing', async () => {
  const { state, socket } = await startOutgoingCall();
  state.getState().media?.setMuted(true);

  socket.emitEvent(ACCEPT_EVENT);
  await flushPromises();

  expect(socket.sentEvents.at(-1)).toMatchObject({ signal: { type: 'tracks', isMuted: true } });
});

it('tells the peer that the camera is off while the app is in the background', async () => {
  const { socket } = await startActiveCall();

  focusManager.setFocused(false);

  expect(socket.sentEvents.at(-1)).toMatchObject({ signal: { type: 'tracks', isCameraOff: true } });
});

it('restarts ICE with the new relay credentials', async () => {
  const { socket, webRtc } = await startActiveCall();
  const iceServers = [{ urls: ['turn:relay.invalid'], username: 'new', credential: 'new' }];
  const iceConfiguration = { ...ACCEPT_EVENT.iceConfiguration, iceServers };

  socket.emitEvent({ ...ACCEPT_EVENT, iceConfiguration });
  await flushPromises();

  expect(webRtc.connection.setConfiguration).toHaveBeenCalledWith(iceConfiguration);
  expect(webRtc.connection.createOffer).toHaveBeenLastCalledWith({ iceRestart: true });
});

it('cancels the timeout when the media reconnects', async () => {
  const { state, webRtc } = await startActiveCall();
  webRtc.emitDisconnected();

  webRtc.emitConnected();
  jest.advanceTimersByTime(60_000);

  expect(state.getState().call?.phase).toBe('active');
});

it('fails the call when the offer cannot be created', async () => {
  const { state, socket, webRtc } = await startOutgoingCall();
  webRtc.connection.createOffer.mockRejectedValue(new Error('no codec'));

  socket.emitEvent(ACCEPT_EVENT);
  await flushPromises();

  expect(state.getState().call?.endReason).toBe('failed');
});

it('sends a hang-up on the next socket when there was none', async () => {
  const { dispatch, socket } = await startActiveCall();
  socket.close();
  dispatch({ type: 'leave' });

  jest.advanceTimersToNextTimer();
  FakeWebSocket.getLatest().acceptConnection();

  expect(FakeWebSocket.getLatest().sentEvents).toContainEqual(HANG_UP_EVENT);
});
