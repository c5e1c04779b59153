import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  connectSocket,
  createMutualFollowers,
  fetchAllPages,
  markRead,
  postMessage,
  startTestServer,
} from '../support';

const server = await startTestServer();

describe('sending', () => {
  it('delivers to the sender’s other devices too', async () => {
    const { alex, threadId } = await createMutualFollowers(server);
    const socket = await connectSocket(server, alex);

    const response = await postMessage(alex, threadId);

    expect((await socket.waitForEvent('message:new')).message).toEqual(response.body);
  });

  it('returns the one stored message to each concurrent retry', async () => {
    const { alex, threadId } = await createMutualFollowers(server);
    const id = randomUUID();

    const [first, second] = await Promise.all([
      postMessage(alex, threadId, 'Hello', id),
      postMessage(alex, threadId, 'Hello', id),
    ]);

    expect(second.body).toEqual(first.body);
    expect(await fetchAllPages(alex, `/threads/${threadId}/messages`)).toEqual([first.body]);
  });

  it('delivers a retried message once', async () => {
    const { alex, robin, threadId } = await createMutualFollowers(server);
    const socket = await connectSocket(server, robin);
    const { id } = (await postMessage(alex, threadId, 'Hello')).body;

    await postMessage(alex, threadId, 'Hello', id);

    expect(await socket.getEvents('message:new')).toHaveLength(1);
  });

  it('alerts the recipient to a retried message once', async () => {
    const { alex, robin, threadId } = await createMutualFollowers(server);
    const { id } = (await postMessage(alex, threadId, 'Hello')).body;

    await postMessage(alex, threadId, 'Hello', id);

    expect(server.pushGateway.getNotifications(robin.id)).toMatchObject([
      { body: 'Started following you.' },
      { title: 'Alex', body: 'Hello', link: { type: 'thread', id: threadId } },
    ]);
  });

  it('returns the stored message to a retry that arrives after an unfollow', async () => {
    const { alex, robin, threadId } = await createMutualFollowers(server);
    const message = (await postMessage(alex, threadId)).body;
    await robin.request('DELETE', `/follows/${alex.id}`);

    const response = await postMessage(alex, threadId, message.text, message.id);

    expect(response.body).toEqual(message);
  });

  it('refuses the ID of a message in someone else’s thread', async () => {
    const others = await createMutualFollowers(server);
    const { id } = (await postMessage(others.alex, others.threadId, 'Private')).body;
    const { alex, threadId } = await createMutualFollowers(server);

    expect((await postMessage(alex, threadId, 'Hello', id)).status).toBe(409);
  });

  it('delivers concurrent messages in the order of the paged history', async () => {
    const { alex, robin, threadId } = await createMutualFollowers(server);
    const socket = await connectSocket(server, robin);

    await Promise.all(
      Array.from({ length: 20 }, (_, index) => postMessage(index % 2 ? alex : robin, threadId)),
    );

    const events = await socket.getEvents('message:new');
    const history = await fetchAllPages(robin, `/threads/${threadId}/messages`);
    expect(history).toHaveLength(20);
    expect(events.map((event) => event.message)).toEqual(history.reverse());
  });
});

describe('a read mark', () => {
  it('leaves a later message unread', async () => {
    const { alex, robin, threadId } = await createMutualFollowers(server);
    await postMessage(alex, threadId, 'One');
    const second = await postMessage(alex, threadId, 'Two');
    await postMessage(alex, threadId, 'Three');

    await markRead(robin, threadId, second.body.id);

    expect((await robin.request('GET', `/threads/${threadId}`)).body.unreadCount).toBe(1);
  });

  it('has no effect on the reader’s own messages', async () => {
    const { alex, robin, threadId } = await createMutualFollowers(server);
    const message = await postMessage(alex, threadId);

    await markRead(alex, threadId, message.body.id);

    expect((await robin.request('GET', `/threads/${threadId}`)).body.unreadCount).toBe(1);
  });

  it('reaches the sender once', async () => {
    const { alex, robin, threadId } = await createMutualFollowers(server);
    const socket = await connectSocket(server, alex);
    const { id, sentAt } = (await postMessage(alex, threadId)).body;

    await markRead(robin, threadId, id);
    await markRead(robin, threadId, id);

    expect(await socket.getEvents('message:read')).toMatchObject([
      { threadId, readerId: robin.id, lastSentAt: sentAt },
    ]);
  });
});
