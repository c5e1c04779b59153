import { randomUUID } from 'node:crypto';

import { setPublish, toPracticeChange, toRoundChange } from '@niblick/domain';
import { buildHoles, buildPracticeSession, repeatValue } from '@niblick/domain/test/builders';
import { describe, expect, it } from 'vitest';

import {
  createApprovedRound,
  createPendingRound,
  createSharedRound,
  createTestUser,
  fetchAllPages,
  markApproved,
  startTestServer,
  syncChanges,
} from '../support';

const server = await startTestServer();

describe('a shared record', () => {
  it('shows only the course, local date, pars, strokes and putts of a round', async () => {
    const { owner, viewer } = await createSharedRound(server);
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
    const { owner, viewer } = await createSharedRound(server);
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
    const { owner, viewer, round, path } = await createSharedRound(server);

    await syncChanges(owner, [toRoundChange(setPublish(round, false, new Date()))]);

    expect((await viewer.request('GET', path)).status).toBe(404);
  });

  it.each([
    ['hidden after an edit that others would see', { course: 'Oak Hollow' }, 404],
    ['still visible after a packing tick', { packing: [{ label: 'Balls', done: true }] }, 200],
  ])('is %s', async (_description, edit, expectedStatus) => {
    const { owner, viewer, round, path } = await createSharedRound(server);

    await syncChanges(owner, [
      toRoundChange({ ...round, ...edit, updatedAt: new Date().toISOString() }),
    ]);

    expect((await viewer.request('GET', path)).status).toBe(expectedStatus);
  });

  it('is not found under the other record type', async () => {
    const { viewer, round } = await createSharedRound(server);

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
    const { owner, viewer } = await createSharedRound(server);
    await createApprovedRound(server, owner, { course: 'Oak Hollow' });

    const items = await fetchAllPages(viewer, '/records', { ownerId: owner.id });

    expect(items.map((item) => item.content.course)).toEqual(['Oak Hollow', 'Heron Marsh']);
  });

  it('lists no pending record', async () => {
    const { owner, viewer } = await createSharedRound(server);
    await createPendingRound(owner, { course: 'Saltings' });

    const items = await fetchAllPages(viewer, '/records', { ownerId: owner.id });

    expect(items.map((item) => item.content.course)).toEqual(['Heron Marsh']);
  });
});
