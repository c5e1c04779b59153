import { randomUUID } from 'node:crypto';

import { setPublish, toPracticeChange, toRoundChange } from '@niblick/domain';
import { buildHoles, buildPracticeSession, repeatValue } from '@niblick/domain/test/builders';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { boardPosts } from '../../src/db/schema';
import {
  createApprovedRound,
  createPendingRound,
  createTestUser,
  fetchAllPages,
  markApproved,
  postComment,
  startTestServer,
  syncChanges,
} from '../support';

const server = await startTestServer();

async function createSharedRound() {
  const owner = await createTestUser(server);
  const viewer = await createTestUser(server, { displayName: 'Robin' });
  const round = await createApprovedRound(server, owner);
  return { owner, viewer, round, path: `/records/round/${round.id}` };
}

describe('a shared record', () => {
  it('shows only the course, local date, pars, strokes and putts of a round', async () => {
    const { owner, viewer } = await createSharedRound();
    const round = await createApprovedRound(server, owner, {
      teeTime: '2026-06-14T00:30:00.000Z',
      timeZone: 'America/Chicago',
      holes: buildHoles(repeatValue({ strokes: 5, putts: 2, teeClubId: randomUUID() }, 9)),
    });

    const response = await viewer.request('GET', `/records/round/${round.id}`);

    expect(response.body.content).toEqual({
      course: 'Heron Marsh',
      date: '2026-06-13',
      firstHoleNumber: 1,
      holes: repeatValue({ number: expect.any(Number), par: 4, strokes: 5, putts: 2 }, 9),
    });
  });

  it('shows only the date, minutes, balls and notes of a practice session', async () => {
    const { owner, viewer } = await createSharedRound();
    const session = buildPracticeSession({ publish: true, notes: 'Wedges', issueId: randomUUID() });
    await syncChanges(owner, [toPracticeChange(session)]);
    await markApproved(server, session.id);

    const response = await viewer.request('GET', `/records/practice/${session.id}`);

    expect(response.body.content).toEqual({
      date: '2026-06-01',
      minutes: 45,
      balls: 60,
      notes: 'Wedges',
    });
  });

  it('is hidden as soon as publishing is switched off', async () => {
    const { owner, viewer, round, path } = await createSharedRound();

    await syncChanges(owner, [toRoundChange(setPublish(round, false, new Date()))]);

    expect((await viewer.request('GET', path)).status).toBe(404);
  });

  it.each([
    ['hidden after an edit that others would see', { course: 'Oak Hollow' }, 404],
    ['still visible after a packing tick', { packing: [{ label: 'Balls', done: true }] }, 200],
  ])('is %s', async (_description, edit, expectedStatus) => {
    const { owner, viewer, round, path } = await createSharedRound();

    await syncChanges(owner, [
      toRoundChange({ ...round, ...edit, updatedAt: new Date().toISOString() }),
    ]);

    expect((await viewer.request('GET', path)).status).toBe(expectedStatus);
  });

  it('is not found under the other record type', async () => {
    const { viewer, round } = await createSharedRound();

    expect((await viewer.request('GET', `/records/practice/${round.id}`)).status).toBe(404);
  });
});

describe('the feed', () => {
  it('pages through records approved in the same millisecond without loss or repetition', async () => {
    const owner = await createTestUser(server);
    for (const course of ['A', 'B', 'C', 'D', 'E']) {
      const round = await createPendingRound(owner, { course });
      await markApproved(server, round.id, new Date('2026-06-02'));
    }

    const items = await fetchAllPages(owner, '/records', { ownerId: owner.id });

    expect(items.map((item) => item.content.course).sort()).toEqual(['A', 'B', 'C', 'D', 'E']);
  });

  it('lists the newest approval first', async () => {
    const { owner, viewer } = await createSharedRound();
    await createApprovedRound(server, owner, { course: 'Oak Hollow' });

    const items = await fetchAllPages(viewer, '/records', { ownerId: owner.id });

    expect(items.map((item) => item.content.course)).toEqual(['Oak Hollow', 'Heron Marsh']);
  });

  it('lists no pending record', async () => {
    const { owner, viewer } = await createSharedRound();
    await createPendingRound(owner, { course: 'Saltings' });

    const items = await fetchAllPages(viewer, '/records', { ownerId: owner.id });

    expect(items.map((item) => item.content.course)).toEqual(['Heron Marsh']);
  });
});

describe('a message board', () => {
  it('pages its posts, newest first', async () => {
    const { viewer, round, path } = await createSharedRound();
    for (const text of ['One', 'Two', 'Three']) {
      await postComment(viewer, round.id, text);
    }

    const posts = await fetchAllPages(viewer, `${path}/posts`);

    expect(posts.map((post) => post.text)).toEqual(['Three', 'Two', 'One']);
  });

  it('stores a retried post once', async () => {
    const { viewer, path } = await createSharedRound();
    const post = { id: randomUUID(), text: 'Well played' };

    await viewer.request('POST', `${path}/posts`, post);
    await viewer.request('POST', `${path}/posts`, post);

    expect((await viewer.request('GET', path)).body.postCount).toBe(1);
  });

  it('refuses the ID of another user’s post', async () => {
    const { owner, viewer, round, path } = await createSharedRound();
    const { id } = (await postComment(owner, round.id)).body;

    const response = await viewer.request('POST', `${path}/posts`, { id, text: 'Mine' });

    expect(response.status).toBe(409);
  });

  it('alerts the owner to the posts of others only', async () => {
    const { owner, viewer, round } = await createSharedRound();

    await postComment(viewer, round.id, 'Well played');
    await postComment(owner, round.id, 'Thanks');

    expect(server.pushGateway.getNotifications(owner.id)).toEqual([
      { title: 'Robin commented', body: 'Well played', link: { type: 'round', id: round.id } },
    ]);
  });

  it.each(['viewer', 'owner'] as const)('lets the %s remove the viewer’s post', async (remover) => {
    const fixture = await createSharedRound();
    const { id } = (await postComment(fixture.viewer, fixture.round.id)).body;

    await fixture[remover].request('DELETE', `${fixture.path}/posts/${id}`);

    expect(await fetchAllPages(fixture.owner, `${fixture.path}/posts`)).toEqual([]);
  });

  it('gives its owner no power over the posts of another board', async () => {
    const { owner, viewer, round } = await createSharedRound();
    const { id } = (await postComment(owner, round.id)).body;
    const viewerRound = await createPendingRound(viewer);

    const response = await viewer.request('DELETE', `/records/round/${viewerRound.id}/posts/${id}`);

    expect(response.status).toBe(404);
  });

  it('neither lists nor counts the posts of a blocked user', async () => {
    const { viewer, round, path } = await createSharedRound();
    const author = await createTestUser(server);
    await postComment(author, round.id);

    await viewer.request('PUT', `/blocks/${author.id}`);

    const response = await viewer.request('GET', `${path}/posts`);
    expect(response.body).toEqual({ items: [], nextCursor: null, postCount: 0 });
  });

  it.each([
    { blocker: 'owner', blocked: 'author' },
    { blocker: 'author', blocked: 'owner' },
  ] as const)(
    'hides a post from everyone once the $blocker blocks the $blocked',
    async ({ blocker, blocked }) => {
      const { owner, viewer, round, path } = await createSharedRound();
      const users = { owner, author: await createTestUser(server) };
      await postComment(users.author, round.id);

      await users[blocker].request('PUT', `/blocks/${users[blocked].id}`);

      const response = await viewer.request('GET', `${path}/posts`);
      expect(response.body).toEqual({ items: [], nextCursor: null, postCount: 0 });
    },
  );

  describe('of a deleted record', () => {
    async function createDeletedRound() {
      const fixture = await createSharedRound();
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
