// Fake timers can also time out the server's LISTEN connection, so no test here uses a broadcast.
import { once } from 'node:events';

import { afterEach, describe, expect, it, vi } from 'vitest';

import { signAccessToken } from '../../src/auth/access-token';
import { AUTH_TIMEOUT_MS, HEARTBEAT_INTERVAL_MS } from '../../src/realtime/socket-session';
import {
  connectSocket,
  createTestUser,
  openSocket,
  startTestServer,
  type TestSocket,
} from '../support';
import { expectOpen } from './support';

const server = await startTestServer();
const user = await createTestUser(server);

afterEach(() => {
  vi.useRealTimers();
});

it('closes a socket that sends nothing', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const socket = await openSocket(server);

  vi.advanceTimersByTime(AUTH_TIMEOUT_MS);

  expect(await socket.closed).toBe(4401);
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

    const [frame] = await once(socket.webSocket, 'message');
    expect(JSON.parse(frame)).toEqual({ type: 'auth:expiring' });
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
