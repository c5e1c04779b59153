import { describe, expect, it } from 'vitest';
import { buildHoles, repeatValue } from '../../test/builders';
import {
  calculateParAverages,
  calculateParTotals,
  calculateRoundTotals,
  getDisplayHoleNumber,
} from './totals';

describe('calculateRoundTotals', () => {
  it('gives 70 and −2 for three birdies and a bogey on a par 72', () => {
    const holes = buildHoles([
      ...repeatValue({ strokes: 3 }, 3),
      { strokes: 5 },
      ...repeatValue({ strokes: 4 }, 14),
    ]);

    expect(calculateRoundTotals(holes)).toMatchObject({ totalStrokes: 70, scoreToPar: -2 });
  });

  it('gives out 45, in 36 and 81 for nine 5s and then nine 4s', () => {
    const holes = buildHoles([
      ...repeatValue({ strokes: 5 }, 9),
      ...repeatValue({ strokes: 4 }, 9),
    ]);

    const totals = [holes.slice(0, 9), holes.slice(9), holes].map(calculateRoundTotals);

    expect(totals.map(({ totalStrokes }) => totalStrokes)).toEqual([45, 36, 81]);
  });

  it('leaves unscored holes out of the score to par', () => {
    expect(calculateRoundTotals(buildHoles([{ strokes: 5 }, {}]))).toMatchObject({
      scoreToPar: 1,
      scoredHoleCount: 1,
    });
  });

  it('counts a chip-in as zero putts', () => {
    const holes = buildHoles([
      { strokes: 3, putts: 0 },
      { strokes: 4, putts: 2 },
    ]);

    expect(calculateRoundTotals(holes).totalPutts).toBe(2);
  });

  it('has no putt total when a scored hole has no putts', () => {
    const holes = buildHoles([{ strokes: 4, putts: 2 }, { strokes: 4 }]);

    expect(calculateRoundTotals(holes).totalPutts).toBeNull();
  });

  it('has no putt total before the first score', () => {
    expect(calculateRoundTotals(buildHoles([{}])).totalPutts).toBeNull();
  });
});

it('averages the scored holes of each par', () => {
  const holes = buildHoles([
    { par: 3, strokes: 3 },
    { par: 3, strokes: 4 },
    { par: 4, strokes: 6 },
    { par: 5 },
  ]);

  expect(calculateParAverages(calculateParTotals(holes))).toEqual({ 3: 3.5, 4: 6, 5: null });
});

it.each([
  [1, 1, 1],
  [18, 1, 18],
  [1, 10, 10],
  [9, 10, 18],
  [10, 10, 1],
])(
  'displays hole %i of a round that starts at hole %i as %i',
  (holeNumber, firstHoleNumber, expected) => {
    expect(getDisplayHoleNumber(holeNumber, firstHoleNumber)).toBe(expected);
  },
);
