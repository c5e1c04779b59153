import { randomUUID } from 'node:crypto';

import type { CallOutcome } from '@niblick/domain';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { runTransaction } from '../../src/db/client';
import { users } from '../../src/db/schema';
import { appendMessage } from '../../src/messages/message-queries';
import { insertCallEntry } from '../../src/messages/service';
import {
  createMutualFollowers,
  createTestUser,
  createThread,
  fetchAllPages,
  markRead,
  postMessage,
  startTestServer,
  type TestUser,
} from '../support';

const server = await startTestServer();

async function countThreads(user: TestUser, query: Record<string, string>): Promise<number> {
  return (await fetchAllPages(user, '/threads', query)).length;
}

/** `firstDigit` sets the order of the IDs, which decides who is a thread's first member. */
function buildUserId(firstDigit: string): string {
  return firstDigit + randomUUID().slice(1);
}

async function setSuspended(user: TestUser): Promise<void> {
  await server.db.update(users).set({ suspendedAt: new Date() }).where(eq(users.id, user.id));
}

describe('the thread list', () => {
  it('gives both members the same thread', async () => {
    const { alex, robin, threadId } = await createMutualFollowers(server);

    const response = await robin.request('POST', '/threads', { profileId: alex.id });

    expect(response.body).toMatchObject({
      id: threadId,
      profile: { id: alex.id },
      lastMessage: null,
    });
  });

  it('omits a thread with no message', async () => {
    const { alex } = await createMutualFollowers(server);

    expect(await fetchAllPages(alex, '/threads')).toEqual([]);
  });

  it('pages by the newest message', async () => {
    const alex = await createTestUser(server);
    for (const text of ['One', 'Two', 'Three']) {
      await postMessage(alex, await createThread(alex, await createTestUser(server)), text);
    }

    const threads = await fetchAllPages(alex, '/threads');

    expect(threads.map((thread) => thread.lastMessage.text)).toEqual(['Three', 'Two', 'One']);
  });

  it('merges the threads with lower and higher user IDs in order', async () => {
    const alex = await createTestUser(server, { id: buildUserId('8') });
    for (const firstDigit of ['1', 'e', 'f', '2', '3', 'd']) {
      const friend = await createTestUser(server, { id: buildUserId(firstDigit) });
      await postMessage(alex, await createThread(alex, friend), firstDigit);
    }

    const threads = await fetchAllPages(alex, '/threads');

    expect(threads.map((thread) => thread.lastMessage.text)).toEqual([
      'd',
      '3',
      '2',
      'f',
      'e',
      '1',
    ]);
  });

  it('fills a page when the newest threads are hidden', async () => {
    const alex = await createTestUser(server, { id: buildUserId('0') });
    const friends = [];
    for (const text of ['Visible', 'Hidden', 'Hidden', 'Hidden', 'Hidden']) {
      const friend = await createTestUser(server, { id: buildUserId('f') });
      await postMessage(alex, await createThread(alex, friend), text);
      friends.push(friend);
    }
    await alex.request('PUT', `/blocks/${friends[1].id}`);
    await friends[2].request('PUT', `/blocks/${alex.id}`);
    await setSuspended(friends[3]);
    await setSuspended(friends[4]);

    const { body } = await alex.request('GET', '/threads?limit=1');

    expect(body.items).toMatchObject([{ lastMessage: { text: 'Visible' } }]);
  });

  it.each(['unread', 'awaiting_reply'])('matches %s for the recipient only', async (filter) => {
    const { alex, robin, threadId } = await createMutualFollowers(server);

    await postMessage(alex, threadId);

    expect(await countThreads(robin, { filter })).toBe(1);
    expect(await countThreads(alex, { filter })).toBe(0);
  });

  it.each([
    ['unread', 0],
    ['awaiting_reply', 1],
  ])('matches %s in %i threads once the message is read', async (filter, expectedCount) => {
    const { alex, robin, threadId } = await createMutualFollowers(server);

    await markRead(robin, threadId, (await postMessage(alex, threadId)).body.id);

    expect(await countThreads(robin, { filter })).toBe(expectedCount);
  });

  it.each([
    [1, '2026-06-08T00:00:00-05:00'],
    [0, '2026-06-07T23:59:59-05:00'],
  ])(
    'matches this_week in %i threads after a reply to a message received at %s',
    async (expectedCount, sentAt) => {
      const { alex, robin, threadId } = await createMutualFollowers(server);
      const message = { id: randomUUID(), threadId, senderId: alex.id, recipientId: robin.id };
      await runTransaction(server.pool, (tx) => appendMessage(tx, message, new Date(sentAt)));

      await postMessage(robin, threadId);

      const query = { filter: 'this_week', weekStart: '2026-06-08T00:00:00-05:00' };
      expect(await countThreads(robin, query)).toBe(expectedCount);
    },
  );
});

describe('the unread totals', () => {
  it('count messages and threads', async () => {
    const { alex, robin, threadId } = await createMutualFollowers(server);
    const sam = await createTestUser(server);
    await postMessage(robin, threadId);
    await postMessage(robin, threadId);
    await postMessage(sam, await createThread(sam, alex));

    const response = await alex.request('GET', '/threads/unread');

    expect(response.body).toEqual({ messageCount: 3, threadCount: 2 });
  });

  it('exclude a blocked sender', async () => {
    const { alex, robin, threadId } = await createMutualFollowers(server);
    await postMessage(robin, threadId);
    await alex.request('PUT', `/blocks/${robin.id}`);

    const response = await alex.request('GET', '/threads/unread');

    expect(response.body).toEqual({ messageCount: 0, threadCount: 0 });
  });

  it('exclude a suspended sender', async () => {
    const { alex, robin, threadId } = await createMutualFollowers(server);
    await postMessage(robin, threadId);
    await setSuspended(robin);

    const response = await alex.request('GET', '/threads/unread');

    expect(response.body).toEqual({ messageCount: 0, threadCount: 0 });
  });
});

describe('a call entry', () => {
  it.each<[CallOutcome, number]>([
    ['missed', 1],
    ['declined', 0],
    ['ended', 0],
  ])(
    'with outcome %s leaves %i threads unread and awaiting reply',
    async (outcome, expectedCount) => {
      const { alex, robin } = await createMutualFollowers(server);
      const call = { id: randomUUID(), callerId: alex.id, calleeId: robin.id, durationSeconds: 0 };

      await runTransaction(server.pool, (tx) => insertCallEntry(tx, { ...call, outcome }));

      expect(await countThreads(robin, { filter: 'unread' })).toBe(expectedCount);
      expect(await countThreads(robin, { filter: 'awaiting_reply' })).toBe(expectedCount);
    },
  );
});
