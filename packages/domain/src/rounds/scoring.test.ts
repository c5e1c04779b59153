import { describe, expect, it } from 'vitest';
import { BUILD_TIMESTAMP, buildPlayedRound, buildRound } from '../../test/builders';
import { clearHole, markRoundPlayed, markRoundReviewed, scoreHole, setHolePar } from './scoring';

const NOW = new Date('2027-01-10T12:00:00.000Z');

describe('scoreHole', () => {
  it.each([
    [{ strokes: 0 }, { strokes: 1 }],
    [{ strokes: 16 }, { strokes: 15 }],
    [{ strokes: 3, putts: 4 }, { putts: 3 }],
    [{ strokes: 3, putts: -1 }, { putts: 0 }],
    [{ putts: 2 }, { strokes: null, putts: null }],
  ])('limits %o to %o', (entry, expected) => {
    expect(scoreHole(buildRound(), 1, entry, NOW).holes[0]).toMatchObject(expected);
  });

  it('lowers putts with strokes', () => {
    expect(scoreHole(buildPlayedRound(), 1, { strokes: 1 }, NOW).holes[0]).toMatchObject({
      strokes: 1,
      putts: 1,
    });
  });

  it('stamps only the scored hole', () => {
    const { holes, updatedAt } = scoreHole(buildPlayedRound(), 1, { strokes: 7 }, NOW);

    expect([holes[0].updatedAt, holes[1].updatedAt, updatedAt]).toEqual([
      '2027-01-10T12:00:00.000Z',
      BUILD_TIMESTAMP,
      BUILD_TIMESTAMP,
    ]);
  });

  it('stamps nothing when the score is unchanged', () => {
    expect(scoreHole(buildPlayedRound(), 1, { strokes: 5 }, NOW).holes[0].updatedAt).toBe(
      BUILD_TIMESTAMP,
    );
  });

  it('stamps 1 ms after the previous edit when the clock is behind', () => {
    const round = scoreHole(buildPlayedRound(), 1, { strokes: 7 }, new Date('2020-01-01'));

    expect(round.holes[0].updatedAt).toBe('2026-06-01T09:00:00.001Z');
  });

  it('refuses a hole that the round does not have', () => {
    expect(() => scoreHole(buildRound({ holeCount: 9 }), 10, { strokes: 4 }, NOW)).toThrow(
      'holeNumber must be between 1 and 9, received 10',
    );
  });
});

it('clears the strokes and putts of a hole', () => {
  expect(clearHole(buildPlayedRound(), 1, NOW).holes[0]).toMatchObject({
    strokes: null,
    putts: null,
  });
});

it('stamps a changed par apart from the score', () => {
  expect(setHolePar(buildPlayedRound(), 1, 5, NOW).holes[0]).toMatchObject({
    par: 5,
    parUpdatedAt: '2027-01-10T12:00:00.000Z',
    updatedAt: BUILD_TIMESTAMP,
  });
});

describe('stages', () => {
  it('refuses to finish a round with no score', () => {
    expect(() => markRoundPlayed(buildRound())).toThrow(RangeError);
  });

  it('keeps a reviewed round reviewed when it is finished again', () => {
    expect(markRoundPlayed(buildPlayedRound({ stage: 'reviewed' })).stage).toBe('reviewed');
  });

  it('refuses to review a round that is not played', () => {
    expect(() => markRoundReviewed(buildRound())).toThrow(RangeError);
  });
});
