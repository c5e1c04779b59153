import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { boardPosts } from '../../src/db/schema';
import { suspendUser } from '../../src/moderation/suspensions';
import {
  createPendingRound,
  createSharedRound,
  createTestUser,
  fetchAllPages,
  postComment,
  startTestServer,
  syncChanges,
} from '../support';

const server = await startTestServer();

describe('a message board', () => {
  it('pages its posts, newest first', async () => {
    const { viewer, round, path } = await createSharedRound(server);
    for (const text of ['One', 'Two', 'Three']) {
      await postComment(viewer, round.id, text);
    }

    const posts = await fetchAllPages(viewer, `${path}/posts`);

    expect(posts.map((post) => post.text)).toEqual(['Three', 'Two', 'One']);
  });

  it('stores a retried post once', async () => {
    const { viewer, path } = await createSharedRound(server);
    const post = { id: randomUUID(), text: 'Well played' };

    await viewer.request('POST', `${path}/posts`, post);
    await viewer.request('POST', `${path}/posts`, post);

    expect((await viewer.request('GET', path)).body.postCount).toBe(1);
  });

  it('refuses the ID of another user’s post', async () => {
    const { owner, viewer, round, path } = await createSharedRound(server);
    const { id } = (await postComment(owner, round.id)).body;

    const response = await viewer.request('POST', `${path}/posts`, { id, text: 'Mine' });

    expect(response.status).toBe(409);
  });

  it('alerts the owner to the posts of others only', async () => {
    const { owner, viewer, round } = await createSharedRound(server);

    await postComment(viewer, round.id, 'Well played');
    await postComment(owner, round.id, 'Thanks');

    expect(server.pushGateway.getNotifications(owner.id)).toEqual([
      { title: 'Robin commented', body: 'Well played', link: { type: 'round', id: round.id } },
    ]);
  });

  it.each(['viewer', 'owner'] as const)('lets the %s remove the viewer’s post', async (remover) => {
    const fixture = await createSharedRound(server);
    const { id } = (await postComment(fixture.viewer, fixture.round.id)).body;

    await fixture[remover].request('DELETE', `${fixture.path}/posts/${id}`);

    expect(await fetchAllPages(fixture.owner, `${fixture.path}/posts`)).toEqual([]);
  });

  it('gives its owner no power over the posts of another board', async () => {
    const { owner, viewer, round } = await createSharedRound(server);
    const { id } = (await postComment(owner, round.id)).body;
    const viewerRound = await createPendingRound(viewer);

    const response = await viewer.request('DELETE', `/records/round/${viewerRound.id}/posts/${id}`);

    expect(response.status).toBe(404);
  });

  it('neither lists nor counts the posts of a blocked user', async () => {
    const { viewer, round, path } = await createSharedRound(server);
    const author = await createTestUser(server);
    await postComment(author, round.id);

    await viewer.request('PUT', `/blocks/${author.id}`);

    const response = await viewer.request('GET', `${path}/posts`);
    expect(response.body).toEqual({ items: [], nextCursor: null, postCount: 0 });
  });

  it('neither lists nor counts the posts of a suspended user', async () => {
    const { viewer, round, path } = await createSharedRound(server);
    const author = await createTestUser(server);
    await postComment(author, round.id);

    await suspendUser(server.db, author.id);

    const response = await viewer.request('GET', `${path}/posts`);
    expect(response.body).toEqual({ items: [], nextCursor: null, postCount: 0 });
  });

  it.each([
    { blocker: 'owner', blocked: 'author' },
    { blocker: 'author', blocked: 'owner' },
  ] as const)(
    'hides a post from everyone once the $blocker blocks the $blocked',
    async ({ blocker, blocked }) => {
      const { owner, viewer, round, path } = await createSharedRound(server);
      const users = { owner, author: await createTestUser(server) };
      await postComment(users.author, round.id);

      await users[blocker].request('PUT', `/blocks/${users[blocked].id}`);

      const response = await viewer.request('GET', `${path}/posts`);
      expect(response.body).toEqual({ items: [], nextCursor: null, postCount: 0 });
    },
  );

  describe('of a deleted record', () => {
    async function createDeletedRound() {
      const fixture = await createSharedRound(server);
      const { id } = fixture.round;
      await postComment(fixture.viewer, id);
      await syncChanges(fixture.owner, [
        { type: 'round', id, deletedAt: new Date().toISOString() },
      ]);
      return fixture;
    }

    it('is closed to its owner too', async () => {
      const { owner, round } = await createDeletedRound();

      expect((await postComment(owner, round.id)).status).toBe(404);
    });

    it('has its posts erased', async () => {
      const { round } = await createDeletedRound();

      expect(await server.db.$count(boardPosts, eq(boardPosts.recordId, round.id))).toBe(0);
    });
  });
});
