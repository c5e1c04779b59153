import { createDeletion, setPublish, toRoundChange, type Round } from '@niblick/domain';
import { buildPlayedRound } from '@niblick/domain/test/builders';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { runTransaction } from '../src/db/client';
import { records, type RecordRow } from '../src/db/schema';
import { reserveSyncVersion } from '../src/sync/version';
import { createTestUser, startTestServer } from './support';
import { syncChanges } from './support/sync';

const LATER = '2026-07-01T09:00:00.000Z';
const APPROVAL = {
  reviewStatus: 'approved',
  approvedAt: new Date('2026-06-02T09:00:00Z'),
} as const;

const server = await startTestServer();

async function getRow(round: Round) {
  const [row] = await server.db.select().from(records).where(eq(records.id, round.id));
  return row;
}

/** Publishes a round for a new user, then writes `review` to its row as a moderator does. */
async function createPublishedRound(review: Partial<RecordRow> = {}) {
  const user = await createTestUser(server);
  const round = buildPlayedRound({ publish: true });
  const { cursor } = await syncChanges(user, [toRoundChange(round)]);
  await runTransaction(server.pool, async (tx) => {
    const version = await reserveSyncVersion(tx, user.id);
    await tx
      .update(records)
      .set({ ...review, version })
      .where(eq(records.id, round.id));
  });
  return { user, round, cursor };
}

describe('review columns', () => {
  it('record when a round became pending', async () => {
    const { round } = await createPublishedRound();

    expect(await getRow(round)).toMatchObject({
      reviewStatus: 'pending',
      submittedAt: expect.any(Date),
    });
  });

  it('reach the owner in the next pull', async () => {
    const review = { reviewStatus: 'rejected', reviewReason: 'Advertising' } as const;
    const { user, cursor } = await createPublishedRound(review);

    const page = await syncChanges(user, [], cursor);

    expect(page.changes).toMatchObject([{ record: review }]);
  });

  it('keep the submission time when a pending round is pushed again', async () => {
    const submittedAt = new Date('2026-06-01T12:00:00Z');
    const { user, round } = await createPublishedRound({ submittedAt });

    await syncChanges(user, [toRoundChange(round)]);

    expect(await getRow(round)).toMatchObject({ submittedAt });
  });

  it('keep an approval after an edit that others cannot see', async () => {
    const { user, round } = await createPublishedRound(APPROVAL);

    await syncChanges(user, [toRoundChange({ ...round, packing: [], updatedAt: LATER })]);

    expect(await getRow(round)).toMatchObject(APPROVAL);
  });

  it('return to pending after an edit that others can see', async () => {
    const { user, round } = await createPublishedRound(APPROVAL);

    await syncChanges(user, [toRoundChange({ ...round, course: 'Saltings', updatedAt: LATER })]);

    expect(await getRow(round)).toMatchObject({ reviewStatus: 'pending', approvedAt: null });
  });

  it('are cleared when publishing is switched off', async () => {
    const { user, round } = await createPublishedRound(APPROVAL);

    await syncChanges(user, [toRoundChange(setPublish(round, false, new Date(LATER)))]);

    expect(await getRow(round)).toMatchObject({
      reviewStatus: 'none',
      submittedAt: null,
      approvedAt: null,
    });
  });
});

describe('a deletion', () => {
  it('leaves only a tombstone in the row', async () => {
    const { user, round } = await createPublishedRound(APPROVAL);

    await syncChanges(user, [createDeletion(toRoundChange(round), new Date(LATER))]);

    const row = await getRow(round);
    expect(row?.change).toEqual({ type: 'round', id: round.id, deletedAt: LATER });
    expect(row?.reviewStatus).toBe('none');
  });
});

describe('a record ID that two users push at once', () => {
  it('is accepted from one of them', async () => {
    const pushers = [await createTestUser(server), await createTestUser(server)];
    const request = { cursor: 0, changes: [toRoundChange(buildPlayedRound())] };

    const responses = await Promise.all(
      pushers.map((user) => user.request('POST', '/sync', request)),
    );

    expect(responses.flatMap((response) => response.body.changes)).toHaveLength(1);
  });
});

describe('a large sync response', () => {
  it.each([
    { accepted: 'gzip, deflate, br', expectedEncoding: 'gzip' },
    { accepted: 'identity', expectedEncoding: null },
  ])('has the encoding $expectedEncoding for $accepted', async ({ accepted, expectedEncoding }) => {
    const user = await createTestUser(server);
    const changes = Array.from({ length: 10 }, () => toRoundChange(buildPlayedRound()));
    const headers = { 'Accept-Encoding': accepted };

    const response = await user.request('POST', '/sync', { cursor: 0, changes }, headers);

    expect(response.headers.get('Content-Encoding')).toBe(expectedEncoding);
    expect(response.body.changes).toEqual(changes);
  });
});
