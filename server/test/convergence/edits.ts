import { randomUUID } from 'node:crypto';

import {
  clearHole,
  getBooking,
  hasScoreAfterNinthHole,
  hasScoredHole,
  isPlayed,
  markIssueOvercome,
  markRoundPlayed,
  markRoundReviewed,
  PARS,
  type RecordType,
  type Round,
  scoreHole,
  setHolePar,
  setPackItemDone,
  setPublish,
  updateBooking,
  updateFields,
} from '@niblick/domain';
import { buildRound } from '@niblick/domain/test/builders';

import { addClub, deleteClub, updateClub } from '@/lib/db/club-edits';
import { addIssue, deleteIssue, updateIssue } from '@/lib/db/issue-edits';
import {
  addPracticeSession,
  deletePracticeSession,
  updatePracticeSession,
} from '@/lib/db/practice-edits';
import type { RecordEdit } from '@/lib/db/record-store';
import { addRound, deleteRound, updateRound } from '@/lib/db/round-edits';

import { listStoredChanges } from './device';

/** Applies `createEdit` to the record of `type` that `value` selects, if the device has any. */
function editOne(type: RecordType, createEdit: (id: string, value: number) => RecordEdit) {
  return (value: number): RecordEdit =>
    async (db, now) => {
      const stored = await listStoredChanges(db, type);
      return stored.length === 0
        ? []
        : createEdit(stored[value % stored.length].id, value)(db, now);
    };
}

function editRound(update: (round: Round, value: number, now: Date) => Round) {
  return editOne('round', (id, value) =>
    updateRound(id, (round, now) => update(round, value, now)),
  );
}

/** Only the first and the last hole are edited, so that devices often collide. */
function pickHoleNumber(round: Round, value: number) {
  return value < 50 ? 1 : round.holeCount;
}

function toggleHoleCount(round: Round, now: Date) {
  const holeCount = round.holeCount === 18 && !hasScoreAfterNinthHole(round.holes) ? 9 : 18;
  return updateBooking(round, { ...getBooking(round), holeCount }, now);
}

function advanceStage(round: Round) {
  if (isPlayed(round)) return markRoundReviewed(round);
  return hasScoredHole(round.holes) ? markRoundPlayed(round) : round;
}

const PRACTICE_FIELDS = {
  date: '2027-01-10',
  minutes: 30,
  balls: 0,
  cost: '0.00',
  currency: 'USD',
  notes: '',
};

/** Each takes a random `value` from 0 to 99. */
export const EDITS: Record<string, (value: number) => RecordEdit> = {
  addRound: () => addRound(randomUUID(), getBooking(buildRound())),
  scoreHole: editRound((round, value, now) =>
    scoreHole(round, pickHoleNumber(round, value), { strokes: 1 + (value % 13), putts: 1 }, now),
  ),
  clearHole: editRound((round, value, now) => clearHole(round, pickHoleNumber(round, value), now)),
  setPar: editRound((round, value, now) =>
    setHolePar(round, pickHoleNumber(round, value), PARS[value % 3], now),
  ),
  tickItem: editRound((round, _value, now) =>
    setPackItemDone(round, 0, !round.packing[0].done, now),
  ),
  toggleHoleCount: editRound((round, _value, now) => toggleHoleCount(round, now)),
  togglePublish: editRound((round, _value, now) => setPublish(round, !round.publish, now)),
  advanceStage: editRound(advanceStage),
  reviewRound: editRound((round, _value, now) =>
    markRoundReviewed(markRoundPlayed(scoreHole(round, 1, { strokes: 4 }, now))),
  ),
  deleteRound: editOne('round', (id, value) => deleteRound(id, value < 50 ? 'keep' : 'delete')),
  addClub: () => addClub(randomUUID(), { name: 'Driver', type: 'driver', loft: null }),
  renameClub: editOne('club', (id, value) => updateClub(id, { name: `Club ${value}` })),
  deleteClub: editOne('club', deleteClub),
  addIssue: editOne('round', (sourceRoundId) =>
    addIssue(randomUUID(), { title: 'Slice', category: 'tee', sourceRoundId }),
  ),
  overcomeIssue: editOne('issue', (id) => updateIssue(id, markIssueOvercome)),
  deleteIssue: editOne('issue', deleteIssue),
  addPractice: editOne('issue', (issueId) =>
    addPracticeSession(randomUUID(), { ...PRACTICE_FIELDS, issueId }),
  ),
  editPractice: editOne('practice', (id, balls) =>
    updatePracticeSession(id, (session, now) => updateFields(session, { balls }, now)),
  ),
  deletePractice: editOne('practice', deletePracticeSession),
};
