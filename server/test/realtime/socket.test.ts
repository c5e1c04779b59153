import { describe, expect, it } from 'vitest';

import { MAX_FRAME_BYTES } from '../../src/realtime/socket-server';
import { MAX_EVENTS_PER_HEARTBEAT } from '../../src/realtime/socket-session';
import {
  connectSocket,
  createTestUser,
  openSocket,
  startTestServer,
  TEST_PASSWORD,
} from '../support';
import { expectOpen } from './support';

const server = await startTestServer();
const user = await createTestUser(server);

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
