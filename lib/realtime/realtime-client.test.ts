import { SOCKET_CLOSE_CODES } from '@niblick/domain';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { createRealtimeClient, type RealtimeClient } from '@/lib/realtime/realtime-client';
import { HEARTBEAT_INTERVAL_MS, RESPONSE_TIMEOUT_MS } from '@/lib/realtime/socket-connection';
import { FAKE_CONNECTION_ID, FakeWebSocket } from '@/test/fake-web-socket';

const ABNORMAL_CLOSE_CODE = 1006;

let client: RealtimeClient;
let socket: FakeWebSocket;

beforeEach(() => {
  jest.useFakeTimers();
  // The backoff's jitter then adds nothing: the delays are 500 ms, 1,000 ms and so on.
  jest.spyOn(Math, 'random').mockReturnValue(0);
  let tokenNumber = 1;
  client = createRealtimeClient('https://api.niblick.test', {
    getAccessToken: () => `token-${tokenNumber}`,
    replaceAccessToken: async () => {
      tokenNumber += 1;
      return `token-${tokenNumber}`;
    },
  });
  client.start();
  socket = FakeWebSocket.getLatest();
});

afterEach(() => {
  client.stop();
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('connecting', () => {
  it('uses wss for an https server', () => {
    expect(socket.url).toBe('wss://api.niblick.test/ws');
  });

  it('sends the access token as the first frame', () => {
    socket.emitOpen();

    expect(socket.sentEvents).toEqual([{ type: 'auth', token: 'token-1' }]);
  });

  it('has a connectionId once the server is ready', () => {
    socket.acceptConnection();

    expect(client.state.getState().connectionId).toBe(FAKE_CONNECTION_ID);
  });

  it('closes a socket that never becomes ready', () => {
    jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

    expect(socket.readyState).toBe(FakeWebSocket.CLOSED);
  });
});

describe('events', () => {
  it('refuses to send before the server is ready', () => {
    socket.emitOpen();

    expect(client.send({ type: 'ping' })).toBe(false);
  });

  it('sends an event when connected', () => {
    socket.acceptConnection();

    client.send({ type: 'ping' });

    expect(socket.sentEvents.at(-1)).toEqual({ type: 'ping' });
  });

  it('delivers events until the listener unsubscribes', () => {
    socket.acceptConnection();
    const listener = jest.fn();
    const unsubscribe = client.subscribe(listener);

    socket.emitEvent({ type: 'sync:required' });
    unsubscribe();
    socket.emitEvent({ type: 'profile:changed' });

    expect(listener.mock.calls).toEqual([[{ type: 'sync:required' }]]);
  });

  it('ignores an event of an unknown type', () => {
    socket.acceptConnection();
    const listener = jest.fn();
    client.subscribe(listener);

    socket.onmessage?.({ data: '{"type":"typing:started"}' });

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('token renewal', () => {
  it('sends a new token on the same socket before the old one expires', async () => {
    socket.acceptConnection();

    socket.emitEvent({ type: 'auth:expiring' });
    await jest.advanceTimersByTimeAsync(0);

    expect(socket.sentEvents.at(-1)).toEqual({ type: 'auth', token: 'token-2' });
  });

  it.each([
    [SOCKET_CLOSE_CODES.unauthorized, 'token-2'],
    [SOCKET_CLOSE_CODES.forbidden, 'token-2'],
    [SOCKET_CLOSE_CODES.rateLimited, 'token-1'],
    [ABNORMAL_CLOSE_CODE, 'token-1'],
  ])('reconnects after close code %i with %s', async (closeCode, expectedToken) => {
    socket.acceptConnection();

    socket.close(closeCode);
    await jest.advanceTimersByTimeAsync(500);
    FakeWebSocket.getLatest().emitOpen();

    expect(FakeWebSocket.getLatest().sentEvents).toEqual([{ type: 'auth', token: expectedToken }]);
  });
});

describe('heartbeat', () => {
  it('stays connected while the server answers', () => {
    socket.acceptConnection();

    jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    socket.emitEvent({ type: 'pong' });
    jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

    expect(client.state.getState().connectionId).toBe(FAKE_CONNECTION_ID);
  });

  it('disconnects when a ping gets no answer', () => {
    socket.acceptConnection();

    jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS);

    expect(client.state.getState().connectionId).toBeNull();
  });

  it('pings an open socket on foreground', () => {
    socket.acceptConnection();

    focusManager.setFocused(true);

    expect(socket.sentEvents.at(-1)).toEqual({ type: 'ping' });
  });
});

describe('reconnecting', () => {
  it('doubles the delay after each failure', () => {
    socket.close(ABNORMAL_CLOSE_CODE);
    jest.advanceTimersByTime(500);
    FakeWebSocket.getLatest().close(ABNORMAL_CLOSE_CODE);

    jest.advanceTimersByTime(999);
    expect(FakeWebSocket.instances).toHaveLength(2);
    jest.advanceTimersByTime(1);
    expect(FakeWebSocket.instances).toHaveLength(3);
  });

  it('resets the delay after a successful connection', () => {
    socket.close(ABNORMAL_CLOSE_CODE);
    jest.advanceTimersByTime(500);
    FakeWebSocket.getLatest().acceptConnection();

    FakeWebSocket.getLatest().close(ABNORMAL_CLOSE_CODE);
    jest.advanceTimersByTime(500);

    expect(FakeWebSocket.instances).toHaveLength(3);
  });

  it('replaces the scheduled attempt with an immediate one on foreground', () => {
    socket.close(ABNORMAL_CLOSE_CODE);

    focusManager.setFocused(true);
    expect(FakeWebSocket.instances).toHaveLength(2);
    jest.advanceTimersByTime(500);
    expect(FakeWebSocket.instances).toHaveLength(2);
  });

  it('waits for the network to return', () => {
    onlineManager.setOnline(false);
    socket.close(ABNORMAL_CLOSE_CODE);

    jest.advanceTimersByTime(60_000);
    expect(FakeWebSocket.instances).toHaveLength(1);
    onlineManager.setOnline(true);
    expect(FakeWebSocket.instances).toHaveLength(2);
  });

  it('leaves no open socket after stop', () => {
    socket.acceptConnection();

    client.stop();
    focusManager.setFocused(true);
    jest.advanceTimersByTime(60_000);

    expect(FakeWebSocket.instances).toMatchObject([{ readyState: FakeWebSocket.CLOSED }]);
  });
});
