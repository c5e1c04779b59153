import { setPublish, toRoundChange, type Round } from '@niblick/domain';
import { describe, expect, it } from 'vitest';

import {
  connectSocket,
  createPendingRound,
  createTestUser,
  startTestServer,
  syncChanges,
} from '../support';
import { createModerator, openRecord } from './support';

const server = await startTestServer();
const moderator = await createModerator(server);
const viewer = await createTestUser(server);

/** Creates a pending round that the moderator has open. */
async function createReview() {
  const owner = await createTestUser(server);
  const round = await createPendingRound(owner);
  const fields = await openRecord(moderator, round.id);
  return {
    owner,
    round,
    approveRound: () => moderator.submitForm(`/records/${round.id}/approve`, fields),
    rejectRound: (reason: string) =>
      moderator.submitForm(`/records/${round.id}/reject`, { ...fields, reason }),
    editRound: (edit: Partial<Round>) =>
      syncChanges(owner, [
        toRoundChange({ ...round, ...edit, updatedAt: new Date().toISOString() }),
      ]),
    isVisible: async () =>
      (await viewer.request('GET', `/records/round/${round.id}`)).status === 200,
  };
}

describe('an approval', () => {
  it('makes the record visible to others', async () => {
    const { approveRound, isVisible } = await createReview();
    expect(await isVisible()).toBe(false);

    await approveRound();

    expect(await isVisible()).toBe(true);
  });

  it('reaches an up-to-date device through sync, with updatedAt unchanged', async () => {
    const { owner, round, approveRound } = await createReview();
    const { cursor } = await syncChanges(owner);

    await approveRound();

    expect((await syncChanges(owner, [], cursor)).changes).toMatchObject([
      { record: { reviewStatus: 'approved', updatedAt: round.updatedAt } },
    ]);
  });

  it('tells the owner’s device to sync', async () => {
    const { owner, approveRound } = await createReview();
    const socket = await connectSocket(server, owner);

    await approveRound();

    expect(await socket.getEvents('sync:required')).toHaveLength(1);
  });

  it('alerts the owner once when it is submitted twice', async () => {
    const { owner, round, approveRound } = await createReview();

    await Promise.all([approveRound(), approveRound()]);

    expect(server.pushGateway.getNotifications(owner.id)).toMatchObject([
      { title: 'Your round is published', link: { type: 'round', id: round.id } },
    ]);
  });

  it('does not publish an edit made while the record was open', async () => {
    const { approveRound, editRound, isVisible } = await createReview();
    await editRound({ course: 'Unreviewed name' });

    const response = await approveRound();

    expect(response.status).toBe(409);
    expect(await isVisible()).toBe(false);
  });

  it('does not publish an edit that arrives at the same time', async () => {
    for (let attempt = 0; attempt < 10; attempt += 1) {
      const { approveRound, editRound, isVisible } = await createReview();

      await Promise.all([approveRound(), editRound({ course: 'Unreviewed name' })]);

      expect(await isVisible()).toBe(false);
    }
  });

  it('still applies after an edit that others cannot see', async () => {
    const { approveRound, editRound, isVisible } = await createReview();
    await editRound({ stage: 'reviewed' });

    await approveRound();

    expect(await isVisible()).toBe(true);
  });

  it('does not publish a record that was withdrawn while it was open', async () => {
    const { round, approveRound, editRound, isVisible } = await createReview();
    await editRound(setPublish(round, false, new Date()));

    await approveRound();

    expect(await isVisible()).toBe(false);
  });
});

describe('a rejection', () => {
  it('gives the owner its reason through sync', async () => {
    const { owner, rejectRound } = await createReview();

    await rejectRound(' Not a real course ');

    expect((await syncChanges(owner)).changes).toMatchObject([
      { record: { reviewStatus: 'rejected', reviewReason: 'Not a real course' } },
    ]);
  });

  it('alerts the owner', async () => {
    const { owner, rejectRound } = await createReview();

    await rejectRound('Not a real course');

    expect(server.pushGateway.getNotifications(owner.id)).toMatchObject([
      { title: 'Your round wasn’t published', body: 'Not a real course' },
    ]);
  });

  it('needs a reason', async () => {
    const { rejectRound } = await createReview();

    expect((await rejectRound('  ')).status).toBe(400);
  });

  it('is not overturned by an approval from a stale page', async () => {
    const { approveRound, rejectRound, isVisible } = await createReview();
    await rejectRound('Not a real course');

    await approveRound();

    expect(await isVisible()).toBe(false);
  });
});

describe('the queue', () => {
  it('lists the oldest record first', async () => {
    await createPendingRound(viewer, { course: 'Older links' });
    await createPendingRound(viewer, { course: 'Newer links' });

    const { body } = await moderator.getPage('?limit=100');

    expect(body.match(/\w+ links/g)).toEqual(['Older links', 'Newer links']);
  });

  it('escapes markup in a name and a course', async () => {
    const owner = await createTestUser(server, { displayName: '"><b>Alex' });
    await createPendingRound(owner, { course: '<b>Course' });

    const { body } = await moderator.getPage('?limit=100');

    expect(body).toContain('&quot;&gt;&lt;b&gt;Alex');
    expect(body).toContain('&lt;b&gt;Course');
    expect(body).not.toContain('<b>');
  });
});
