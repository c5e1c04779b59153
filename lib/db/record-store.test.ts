import { scoreHole } from '@niblick/domain';
import {
  buildChanges,
  buildClub,
  buildHoles,
  buildIssue,
  buildPlayedRound,
  buildPracticeSession,
  buildRound,
  repeatValue,
} from '@niblick/domain/test/builders';

import { FakeDatabaseFiles } from '@/dev/fakes/fake-database-files';
import { deleteClub } from '@/lib/db/club-edits';
import { findClub } from '@/lib/db/club-queries';
import { deleteIssue } from '@/lib/db/issue-edits';
import { findIssue } from '@/lib/db/issue-queries';
import { openLocalDatabase } from '@/lib/db/local-database';
import { findPracticeSession } from '@/lib/db/practice-queries';
import { createRecordStore } from '@/lib/db/record-store';
import { deleteRound, updateRound } from '@/lib/db/round-edits';
import { findRound, listCourseNames, listPodiumRounds } from '@/lib/db/round-queries';

async function createStore(records, files = new FakeDatabaseFiles()) {
  const store = createRecordStore(await openLocalDatabase(await files.open('test.db')));
  await store.applyEdit(async () => buildChanges(records));
  return store;
}

function addStroke(roundId: string) {
  return updateRound(roundId, (round, now) =>
    scoreHole(round, 1, { strokes: round.holes[0].strokes + 1 }, now),
  );
}

it('applies concurrent edits one after the other', async () => {
  const round = buildPlayedRound();
  const store = await createStore({ rounds: [round] });

  await Promise.all(repeatValue(addStroke(round.id), 3).map(store.applyEdit));

  expect((await store.read((db) => findRound(db, round.id))).holes[0].strokes).toBe(8);
});

it('leaves a record unchanged when the commit fails', async () => {
  const round = buildPlayedRound();
  const files = new FakeDatabaseFiles();
  const store = await createStore({ rounds: [round] }, files);
  files.isDiskFull = true;

  await expect(store.applyEdit(addStroke(round.id))).rejects.toThrow('disk is full');

  expect(await store.read((db) => findRound(db, round.id))).toEqual(round);
});

describe('deletions', () => {
  const round = buildPlayedRound();
  const issue = buildIssue({ sourceRoundId: round.id });

  it('unlinks the kept issues of a round', async () => {
    const store = await createStore({ rounds: [round], issues: [issue] });

    await store.applyEdit(deleteRound(round.id, 'keep'));

    expect(await store.read((db) => findIssue(db, issue.id))).toMatchObject({
      sourceRoundId: null,
    });
  });

  it('deletes the issues of a round on request', async () => {
    const store = await createStore({ rounds: [round], issues: [issue] });

    await store.applyEdit(deleteRound(round.id, 'delete'));

    expect(await store.read((db) => findIssue(db, issue.id))).toBeNull();
  });

  it('unlinks the practice sessions of an issue', async () => {
    const session = buildPracticeSession({ issueId: issue.id });
    const store = await createStore({ issues: [issue], practiceSessions: [session] });

    await store.applyEdit(deleteIssue(issue.id));

    expect(await store.read((db) => findPracticeSession(db, session.id))).toMatchObject({
      issueId: null,
    });
  });

  it('unlinks the practice sessions of an issue that is deleted with its round', async () => {
    const session = buildPracticeSession({ issueId: issue.id });
    const store = await createStore({
      rounds: [round],
      issues: [issue],
      practiceSessions: [session],
    });

    await store.applyEdit(deleteRound(round.id, 'delete'));

    expect(await store.read((db) => findPracticeSession(db, session.id))).toMatchObject({
      issueId: null,
    });
  });

  it('retires a club that a round records', async () => {
    const club = buildClub();
    const store = await createStore({
      clubs: [club],
      rounds: [buildRound({ holes: buildHoles(repeatValue({ teeClubId: club.id }, 9)) })],
    });

    await store.applyEdit(deleteClub(club.id));

    expect(await store.read((db) => findClub(db, club.id))).toMatchObject({ active: false });
  });
});

it('lists a course once, as spelled in its latest round', async () => {
  const store = await createStore({
    rounds: [
      buildRound({ course: 'Oak Hollow', teeTime: '2026-08-01T09:00:00.000Z' }),
      buildRound({ course: 'oak hollow' }),
    ],
  });

  expect(await store.read(listCourseNames)).toEqual(['Oak Hollow']);
});

it('reorders the podium after a correction', async () => {
  const [best, corrected] = [
    buildPlayedRound({ totalStrokes: 89 }),
    buildPlayedRound({ totalStrokes: 90 }),
  ];
  const store = await createStore({ rounds: [best, corrected] });

  await store.applyEdit(
    updateRound(corrected.id, (round, now) => scoreHole(round, 1, { strokes: 3 }, now)),
  );

  expect((await store.read(listPodiumRounds)).map(({ id }) => id)).toEqual([corrected.id, best.id]);
});
