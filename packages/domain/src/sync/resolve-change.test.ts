import { expect, it } from 'vitest';
import { buildPlayedRound, buildPracticeSession, buildRound } from '../../test/builders';
import { setPublish } from '../records/publication';
import { updateFields } from '../records/update-fields';
import { setPackItemDone } from '../rounds/packing';
import { markRoundReviewed, scoreHole } from '../rounds/scoring';
import { toPracticeChange, toRoundChange } from './record-changes';
import { resolveChange } from './resolve-change';

const NOW = new Date('2027-01-10T12:00:00.000Z');
const round = buildPlayedRound({ publish: true, reviewStatus: 'approved' });
const session = buildPracticeSession({ publish: true, reviewStatus: 'approved' });

it('ignores the reviewStatus that a device sends', () => {
  expect(resolveChange(undefined, toRoundChange(round))).toMatchObject({
    record: { reviewStatus: 'pending' },
  });
});

it('does not submit a round that is not played', () => {
  expect(resolveChange(undefined, toRoundChange(buildRound({ publish: true })))).toMatchObject({
    record: { reviewStatus: 'none' },
  });
});

it.each([
  ['a replayed sync', 'approved', round],
  ['a packing tick', 'approved', setPackItemDone(round, 0, true, NOW)],
  ['Mark reviewed', 'approved', markRoundReviewed(round)],
  ['a corrected score', 'pending', scoreHole(round, 1, { strokes: 3 }, NOW)],
  ['a new course', 'pending', updateFields(round, { course: 'Saltings' }, NOW)],
  ['publishing again', 'pending', setPublish(setPublish(round, false, NOW), true, NOW)],
  ['unpublishing', 'none', setPublish(round, false, NOW)],
])('%s leaves an approved round %s', (_edit, reviewStatus, editedRound) => {
  expect(resolveChange(toRoundChange(round), toRoundChange(editedRound))).toMatchObject({
    record: { reviewStatus },
  });
});

it.each([
  [{ cost: '99.00' }, 'approved'],
  [{ notes: 'New notes' }, 'pending'],
])('the edit %o leaves an approved session %s', (fields, reviewStatus) => {
  const editedSession = updateFields(session, fields, NOW);

  expect(resolveChange(toPracticeChange(session), toPracticeChange(editedSession))).toMatchObject({
    record: { reviewStatus },
  });
});
