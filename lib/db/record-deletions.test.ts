import {
  buildClub,
  buildHoles,
  buildIssue,
  buildPlayedRound,
  buildPracticeSession,
  buildRound,
  repeatValue,
} from '@niblick/domain/test/builders';

import { deleteClub } from '@/lib/db/club-edits';
import { findClub } from '@/lib/db/club-queries';
import { deleteIssue } from '@/lib/db/issue-edits';
import { findIssue } from '@/lib/db/issue-queries';
import { findPracticeSession } from '@/lib/db/practice-queries';
import { deleteRound } from '@/lib/db/round-edits';
import { createTestStore } from '@/test/record-store';

describe('deletions', () => {
  const round = buildPlayedRound();
  const issue = buildIssue({ sourceRoundId: round.id });

  it('unlinks the kept issues of a round', async () => {
    const store = await createTestStore({ rounds: [round], issues: [issue] });

    await store.applyEdit(deleteRound(round.id, 'keep'));

    expect(await store.read((db) => findIssue(db, issue.id))).toMatchObject({
      sourceRoundId: null,
    });
  });

  it('deletes the issues of a round on request', async () => {
    const store = await createTestStore({ rounds: [round], issues: [issue] });

    await store.applyEdit(deleteRound(round.id, 'delete'));

    expect(await store.read((db) => findIssue(db, issue.id))).toBeNull();
  });

  it('unlinks the practice sessions of an issue', async () => {
    const session = buildPracticeSession({ issueId: issue.id });
    const store = await createTestStore({ issues: [issue], practiceSessions: [session] });

    await store.applyEdit(deleteIssue(issue.id));

    expect(await store.read((db) => findPracticeSession(db, session.id))).toMatchObject({
      issueId: null,
    });
  });

  it('unlinks the practice sessions of an issue that is deleted with its round', async () => {
    const session = buildPracticeSession({ issueId: issue.id });
    const store = await createTestStore({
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
    const store = await createTestStore({
      clubs: [club],
      rounds: [buildRound({ holes: buildHoles(repeatValue({ teeClubId: club.id }, 9)) })],
    });

    await store.applyEdit(deleteClub(club.id));

    expect(await store.read((db) => findClub(db, club.id))).toMatchObject({ active: false });
  });
});
