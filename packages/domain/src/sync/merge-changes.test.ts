import { describe, expect, it } from 'vitest';
import { buildClub, buildPlayedRound, buildRound } from '../../test/builders';
import { setPublish } from '../records/publication';
import { updateFields } from '../records/update-fields';
import { updateBooking } from '../rounds/booking';
import { setPackItemDone } from '../rounds/packing';
import { clearHole, markRoundPlayed, scoreHole, setHolePar } from '../rounds/scoring';
import { createDeletion, mergeChanges } from './merge-changes';
import { toClubChange, toRoundChange } from './record-changes';

const EARLIER = new Date('2027-01-10T09:00:00.000Z');
const LATER = new Date('2027-01-10T15:00:00.000Z');

function shortenToNine(round, now) {
  const { id, stage, holes, removedHoles, ...booking } = round;
  return updateBooking(round, { ...booking, holeCount: 9, pars: [] }, now);
}

describe.each([
  ['in order', (first, second) => mergeChanges(first, second)],
  ['in reverse order', (first, second) => mergeChanges(second, first)],
])('two changes that arrive %s', (_order, mergePair) => {
  const mergeRounds = (first, second) =>
    mergePair(toRoundChange(first), toRoundChange(second)).record;
  const round = buildRound();

  it('take the fields of the newer updatedAt', () => {
    const merged = mergeRounds(
      updateFields(round, { course: 'Saltings' }, EARLIER),
      updateFields(round, { course: 'Oak Hollow' }, LATER),
    );

    expect(merged.course).toBe('Oak Hollow');
  });

  it('keep a finished card and a later packing tick', () => {
    const finishedRound = markRoundPlayed(scoreHole(round, 1, { strokes: 5 }, EARLIER));

    const merged = mergeRounds(finishedRound, setPackItemDone(round, 1, true, LATER));

    expect([merged.holes[0].strokes, merged.stage, merged.packing[1].done]).toEqual([
      5,
      'played',
      true,
    ]);
  });

  it('keep scores on different holes', () => {
    const merged = mergeRounds(
      scoreHole(round, 1, { strokes: 5 }, EARLIER),
      scoreHole(round, 2, { strokes: 3 }, LATER),
    );

    expect([merged.holes[0].strokes, merged.holes[1].strokes]).toEqual([5, 3]);
  });

  it('keep a score and a later change of its par', () => {
    const merged = mergeRounds(
      scoreHole(round, 1, { strokes: 6 }, EARLIER),
      setHolePar(round, 1, 5, LATER),
    );

    expect(merged.holes[0]).toMatchObject({ strokes: 6, par: 5 });
  });

  it('keep 18 holes when one scored past the ninth and the other shortened the round', () => {
    const merged = mergeRounds(
      scoreHole(round, 12, { strokes: 5 }, EARLIER),
      shortenToNine(round, LATER),
    );

    expect([merged.holeCount, merged.holes[11].strokes]).toEqual([18, 5]);
  });

  it('do not restore a score that was cleared before the round was shortened', () => {
    const scoredRound = scoreHole(round, 12, { strokes: 5 }, EARLIER);

    const merged = mergeRounds(
      scoredRound,
      shortenToNine(clearHole(scoredRound, 12, LATER), LATER),
    );

    expect(merged.holeCount).toBe(9);
  });

  it('do not republish a round through a later, unrelated edit', () => {
    const publishedRound = buildPlayedRound({ publish: true });

    const merged = mergeRounds(
      setPublish(publishedRound, false, EARLIER),
      setPackItemDone(publishedRound, 0, true, LATER),
    );

    expect(merged.publish).toBe(false);
  });

  it('give a tie on publish to false', () => {
    expect(mergeRounds({ ...round, publish: true }, round).publish).toBe(false);
  });

  it('delete a record that was edited before the deletion', () => {
    const deletion = createDeletion(toRoundChange(round), LATER);

    expect(mergePair(toRoundChange(scoreHole(round, 1, { strokes: 5 }, EARLIER)), deletion)).toBe(
      deletion,
    );
  });

  it('restore a record, unpublished, that was edited after the deletion', () => {
    const publishedRound = buildPlayedRound({ publish: true });
    const deletion = createDeletion(toRoundChange(publishedRound), EARLIER);

    const merged = mergePair(
      deletion,
      toRoundChange(scoreHole(publishedRound, 1, { strokes: 9 }, LATER)),
    );

    expect(merged).toMatchObject({ record: { publish: false } });
  });
});

it('keeps the stored record on a tie', () => {
  const club = buildClub({ name: 'Stored' });

  expect(
    mergeChanges(toClubChange(club), toClubChange({ ...club, name: 'Incoming' })),
  ).toMatchObject({ record: { name: 'Stored' } });
});

it('dates a deletion after every edit, also when the clock is behind', () => {
  const change = toRoundChange(scoreHole(buildRound(), 1, { strokes: 5 }, LATER));

  expect(createDeletion(change, EARLIER).deletedAt).toBe('2027-01-10T15:00:00.001Z');
});
