import { once } from 'node:events';

import { afterEach, describe, expect, it, vi } from 'vitest';

import { signAccessToken } from '../../src/auth/access-token';
import { MAX_FRAME_BYTES } from '../../src/realtime/socket-server';
import {
  AUTH_TIMEOUT_MS,
  HEARTBEAT_INTERVAL_MS,
  MAX_EVENTS_PER_HEARTBEAT,
} from '../../src/realtime/socket-session';
import {
  connectSocket,
  createTestUser,
  openSocket,
  startTestServer,
  TEST_PASSWORD,
  type TestSocket,
} from '../support';

const server = await startTestServer();
const user = await createTestUser(server);

afterEach(() => {
  vi.useRealTimers();
});

async function expectOpen(socket: TestSocket): Promise<void> {
  socket.send({ type: 'ping' });
  expect(await socket.waitForEvent('pong')).toEqual({ type: 'pong' });
}

describe('authentication', () => {
  it.each([
    ['an invalid token', '{"type":"auth","token":"invalid"}'],
    ['another event', '{"type":"ping"}'],
    ['malformed JSON', '{'],
  ])('closes a socket that starts with %s', async (_description, frame) => {
    const socket = await openSocket(server);

    socket.webSocket.send(frame);

    expect(await socket.closed).toBe(4401);
  });

  it('closes a socket that sends nothing', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const socket = await openSocket(server);

    vi.advanceTimersByTime(AUTH_TIMEOUT_MS);

    expect(await socket.closed).toBe(4401);
  });

  it('handles an event that is sent before the token is verified', async () => {
    const socket = await openSocket(server);

    socket.send({ type: 'auth', token: user.accessToken });

    await expectOpen(socket);
  });

  it('refuses a second token that belongs to another user', async () => {
    const socket = await connectSocket(server, user);

    socket.send({ type: 'auth', token: (await createTestUser(server)).accessToken });

    expect(await socket.waitForEvent('error')).toMatchObject({
      eventType: 'auth',
      code: 'unauthorized',
    });
  });

  it('closes the socket when its account is deleted', async () => {
    const deletedUser = await createTestUser(server);
    const socket = await connectSocket(server, deletedUser);

    await deletedUser.request('DELETE', '/me', { password: TEST_PASSWORD });

    expect(await socket.closed).toBe(4403);
  });
});

describe('a socket whose token has 70 seconds left', () => {
  async function connectWithExpiringToken(): Promise<TestSocket> {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    return connectSocket(server, {
      accessToken: await signAccessToken(server.tokenSigner, user, 70),
    });
  }

  it('is warned a minute before the expiry', async () => {
    const socket = await connectWithExpiringToken();

    vi.advanceTimersByTime(10_000);

    expect(await socket.getEvents('auth:expiring')).toHaveLength(1);
  });

  it('closes at the expiry', async () => {
    const socket = await connectWithExpiringToken();

    vi.advanceTimersByTime(70_000);

    expect(await socket.closed).toBe(4401);
  });

  it('stays open once it has sent a new token', async () => {
    const socket = await connectWithExpiringToken();
    socket.send({ type: 'auth', token: user.accessToken });
    await expectOpen(socket);

    vi.advanceTimersByTime(70_000);

    await expectOpen(socket);
  });
});

describe('the heartbeat', () => {
  it('drops a socket that has not answered the previous ping', async () => {
    vi.useFakeTimers({ toFake: ['setInterval'] });
    const socket = await connectSocket(server, user);

    vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);

    expect(await socket.closed).toBe(1006);
  });

  it('keeps a socket that answers', async () => {
    vi.useFakeTimers({ toFake: ['setInterval'] });
    const socket = await connectSocket(server, user);
    vi.advanceTimersToNextTimer();
    await once(socket.webSocket, 'ping');
    await expectOpen(socket);

    vi.advanceTimersToNextTimer();

    await expectOpen(socket);
  });
});

describe('limits', () => {
  it('closes a socket that sends an oversized frame', async () => {
    const socket = await connectSocket(server, user);

    socket.webSocket.send('a'.repeat(MAX_FRAME_BYTES + 1));

    expect(await socket.closed).toBe(1009);
  });

  it('closes a socket that exceeds the event rate', async () => {
    const socket = await connectSocket(server, user);

    for (let count = 0; count <= 2 * MAX_EVENTS_PER_HEARTBEAT; count += 1) {
      socket.send({ type: 'ping' });
    }

    expect(await socket.closed).toBe(4429);
  });
});

it('runs the close handlers while the database is still open at shutdown', async () => {
  const instance = await startTestServer({ databaseUrl: server.settings.databaseUrl });
  const closedConnectionIds: string[] = [];
  instance.realtime.onConnectionClosed(async (connection) => {
    await instance.pool.query('select 1');
    closedConnectionIds.push(connection.id);
  });
  const socket = await connectSocket(instance, user);

  await instance.close();

  expect(closedConnectionIds).toEqual([socket.connectionId]);
});
