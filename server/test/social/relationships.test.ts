import { describe, expect, it } from 'vitest';

import { suspendUser } from '../../src/moderation/suspensions';
import {
  connectSocket,
  createApprovedRound,
  createMutualFollowers,
  createTestUser,
  fetchAllPages,
  findTablesContaining,
  postComment,
  postMessage,
  postReport,
  startTestServer,
  TEST_PASSWORD,
} from '../support';

const server = await startTestServer();

async function createStrangers() {
  return {
    alex: await createTestUser(server, { displayName: 'Alex' }),
    robin: await createTestUser(server, { displayName: 'Robin' }),
  };
}

describe('search by friend ID', () => {
  it('ignores case, spaces and hyphens', async () => {
    const viewer = await createTestUser(server);
    const robin = await createTestUser(server, { friendId: 'R8BN3HLE' });

    const response = await viewer.request('GET', '/profiles?friendId=%20r8bn-3h%20le');

    expect(response.body.items).toMatchObject([{ id: robin.id }]);
  });

  it('returns only the public fields', async () => {
    const viewer = await createTestUser(server);
    const robin = await createTestUser(server, { displayName: 'Robin', friendId: 'K7RM4XQ2' });

    const response = await viewer.request('GET', '/profiles?friendId=K7RM4XQ2');

    expect(response.body.items).toEqual([
      {
        id: robin.id,
        displayName: 'Robin',
        friendId: 'K7RM4XQ2',
        avatarUrl: null,
        isFollowing: false,
        isFollower: false,
      },
    ]);
  });

  it('returns no item for an unused ID', async () => {
    const viewer = await createTestUser(server);

    expect((await viewer.request('GET', '/profiles?friendId=AAAAAAAA')).body.items).toEqual([]);
  });
});

describe('following', () => {
  it('shows the followee a follower whom they do not follow', async () => {
    const { alex, robin } = await createStrangers();

    await alex.request('PUT', `/follows/${robin.id}`);

    expect(await fetchAllPages(robin, '/follows', { direction: 'followers' })).toMatchObject([
      { id: alex.id, isFollower: true, isFollowing: false },
    ]);
  });

  it('alerts the followee once when the request is repeated', async () => {
    const { alex, robin } = await createStrangers();

    await alex.request('PUT', `/follows/${robin.id}`);
    await alex.request('PUT', `/follows/${robin.id}`);

    expect(server.pushGateway.getNotifications(robin.id)).toEqual([
      { title: 'Alex', body: 'Started following you.', link: { type: 'profile', id: alex.id } },
    ]);
  });

  it('pages the list, newest first', async () => {
    const alex = await createTestUser(server);
    for (const displayName of ['A', 'B', 'C']) {
      const followee = await createTestUser(server, { displayName });
      await alex.request('PUT', `/follows/${followee.id}`);
    }

    const profiles = await fetchAllPages(alex, '/follows');

    expect(profiles.map((profile) => profile.displayName)).toEqual(['C', 'B', 'A']);
  });

  it('fills a page past a suspended user', async () => {
    const { alex, robin } = await createStrangers();
    const suspendedUser = await createTestUser(server);
    await alex.request('PUT', `/follows/${robin.id}`);
    await alex.request('PUT', `/follows/${suspendedUser.id}`);
    await suspendUser(server.db, suspendedUser.id);

    const response = await alex.request('GET', '/follows?limit=1');

    expect(response.body).toMatchObject({ items: [{ id: robin.id }], nextCursor: null });
  });
});

describe('blocking', () => {
  it('restores neither follow when the block is lifted', async () => {
    const { alex, robin } = await createMutualFollowers(server);

    await alex.request('PUT', `/blocks/${robin.id}`);
    await alex.request('DELETE', `/blocks/${robin.id}`);

    const response = await alex.request('GET', `/profiles/${robin.id}`);
    expect(response.body).toMatchObject({ isFollowing: false, isFollower: false });
  });

  it('cannot be lifted by the blocked user', async () => {
    const { alex, robin } = await createStrangers();
    await alex.request('PUT', `/blocks/${robin.id}`);

    await robin.request('DELETE', `/blocks/${alex.id}`);

    expect((await robin.request('GET', `/profiles/${alex.id}`)).status).toBe(404);
  });

  it('leaves no follow when one is sent at the same time', async () => {
    const alex = await createTestUser(server);
    for (let attempt = 0; attempt < 10; attempt += 1) {
      const follower = await createTestUser(server);
      await Promise.all([
        alex.request('PUT', `/blocks/${follower.id}`),
        follower.request('PUT', `/follows/${alex.id}`),
      ]);
      await alex.request('DELETE', `/blocks/${follower.id}`);
    }

    expect(await fetchAllPages(alex, '/follows', { direction: 'followers' })).toEqual([]);
  });
});

it.each([
  ['an unfollow', 'DELETE', '/follows'],
  ['a block', 'PUT', '/blocks'],
])('tells both users about %s', async (_description, method, path) => {
  const { alex, robin } = await createMutualFollowers(server);
  const alexSocket = await connectSocket(server, alex);
  const robinSocket = await connectSocket(server, robin);

  await alex.request(method, `${path}/${robin.id}`);

  expect((await alexSocket.waitForEvent('relationship:changed')).profileId).toBe(robin.id);
  expect((await robinSocket.waitForEvent('relationship:changed')).profileId).toBe(alex.id);
});

describe('deleting an account', () => {
  it('leaves its ID in no table', async () => {
    const { alex, robin, threadId } = await createMutualFollowers(server);
    await postMessage(alex, threadId);
    await postMessage(robin, threadId);
    await postComment(alex, (await createApprovedRound(server, robin)).id);
    await postReport(alex, 'profile', robin.id);
    await postReport(robin, 'profile', alex.id);
    await alex.request('PUT', `/blocks/${(await createTestUser(server)).id}`);
    expect(await findTablesContaining(server, alex.id)).toEqual(
      expect.arrayContaining([
        'blocks',
        'board_posts',
        'follows',
        'messages',
        'reports',
        'threads',
      ]),
    );

    await alex.request('DELETE', '/me', { password: TEST_PASSWORD });

    expect(await findTablesContaining(server, alex.id)).toEqual([]);
  });

  it('tells the other member of a read-only thread', async () => {
    const { alex, robin } = await createMutualFollowers(server);
    await alex.request('DELETE', `/follows/${robin.id}`);
    await robin.request('DELETE', `/follows/${alex.id}`);
    const robinSocket = await connectSocket(server, robin);

    await alex.request('DELETE', '/me', { password: TEST_PASSWORD });

    expect((await robinSocket.waitForEvent('relationship:changed')).profileId).toBe(alex.id);
  });

  it('tells its followers', async () => {
    const { alex, robin } = await createMutualFollowers(server);
    const robinSocket = await connectSocket(server, robin);

    await alex.request('DELETE', '/me', { password: TEST_PASSWORD });

    expect((await robinSocket.waitForEvent('relationship:changed')).profileId).toBe(alex.id);
  });
});
