import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { runTransaction } from '../../src/db/client';
import { users } from '../../src/db/schema';
import { createSocketPushGateway } from '../../src/push/socket-push-gateway';
import { LISTENER_APPLICATION_NAME } from '../../src/realtime/broadcast-listener';
import { publishToConnection, publishToUsers } from '../../src/realtime/publish';
import {
  connectSocket,
  createMutualFollowers,
  createTestUser,
  postMessage,
  startTestServer,
} from '../support';

const server = await startTestServer();
const secondServer = await startTestServer({ databaseUrl: server.settings.databaseUrl });

async function createConnectedUser() {
  const user = await createTestUser(server);
  return { user, socket: await connectSocket(secondServer, user) };
}

describe('with two instances on one database', () => {
  it('delivers a message of 2,000 emoji once', async () => {
    const { alex, robin, threadId } = await createMutualFollowers(server);
    const socket = await connectSocket(secondServer, robin);
    const text = '🏌'.repeat(2000);

    await postMessage(alex, threadId, text);

    expect(await socket.getEvents('message:new')).toMatchObject([{ message: { text } }]);
  });

  it('delivers a message to nobody outside the thread', async () => {
    const { alex, threadId } = await createMutualFollowers(server);
    const { socket } = await createConnectedUser();

    await postMessage(alex, threadId);

    expect(await socket.getEvents('message:new')).toEqual([]);
  });

  it('keeps concurrent 100 kB events from both instances intact', async () => {
    const { user, socket } = await createConnectedUser();
    const bodies = [...'abcdefgh'].map((letter) => letter.repeat(100_000));

    await Promise.all(
      bodies.map((body, index) => {
        const { db } = index % 2 ? server : secondServer;
        return createSocketPushGateway(db).send(user.id, 'Title', body);
      }),
    );

    const events = await socket.getEvents('notification');
    expect(events.map((event) => event.body).sort()).toEqual(bodies);
  });

  it('delivers to one connection and not to the user’s others', async () => {
    const { user, socket } = await createConnectedUser();
    const otherSocket = await connectSocket(secondServer, user);

    await publishToConnection(server.db, socket.connectionId, { type: 'sync:required' });

    expect(await socket.getEvents('sync:required')).toHaveLength(1);
    expect(await otherSocket.getEvents('sync:required')).toEqual([]);
  });

  it('delivers nothing from a transaction that rolls back', async () => {
    const { user, socket } = await createConnectedUser();

    const transaction = runTransaction(server.pool, async (tx) => {
      await publishToUsers(tx, [user.id], { type: 'sync:required' });
      throw new Error('rollback');
    });

    await expect(transaction).rejects.toThrow('rollback');
    expect(await socket.getEvents('sync:required')).toEqual([]);
  });
});

describe('after the LISTEN connection drops', () => {
  /** Each test has a database of its own, so that no other test loses its broadcasts. */
  async function createFixture() {
    const instance = await startTestServer();
    const followers = await createMutualFollowers(instance);
    const socket = await connectSocket(instance, followers.robin);
    const dropListenConnection = () =>
      instance.pool.query(
        `select pg_terminate_backend(pid) from pg_stat_activity
          where datname = current_database() and application_name = $1`,
        [LISTENER_APPLICATION_NAME],
      );
    return { ...followers, instance, socket, dropListenConnection };
  }

  it('tells clients to refetch', async () => {
    const { socket, dropListenConnection } = await createFixture();

    await dropListenConnection();

    expect(await socket.waitForEvent('connection:resync')).toEqual({ type: 'connection:resync' });
  });

  it('delivers a message that is sent after the resync', async () => {
    const { alex, threadId, socket, dropListenConnection } = await createFixture();
    await dropListenConnection();
    await socket.waitForEvent('connection:resync');

    await postMessage(alex, threadId);

    expect(await socket.getEvents('message:new')).toHaveLength(1);
  });

  it.each([
    ['suspension', { suspendedAt: new Date() }],
    ['password reset', { tokenVersion: 1 }],
  ])('closes the socket of a user whose %s was missed', async (_title, fields) => {
    const { instance, robin, socket, dropListenConnection } = await createFixture();
    await instance.db.update(users).set(fields).where(eq(users.id, robin.id));

    await dropListenConnection();

    expect(await socket.closed).toBe(4403);
  });
});
