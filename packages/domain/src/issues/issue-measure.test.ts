import { describe, expect, it } from 'vitest';
import {
  buildClub,
  buildHoles,
  buildPlayedRound,
  buildRound,
  repeatValue,
} from '../../test/builders';
import { calculateIssueMeasure, getIssueDirection } from './issue-measure';

describe('calculateIssueMeasure', () => {
  const driver = buildClub({ type: 'driver' });
  const iron = buildClub({ type: 'iron' });
  const round = buildRound({
    stage: 'played',
    holes: buildHoles([
      ...repeatValue({ strokes: 5, putts: 3, teeClubId: driver.id }, 3),
      ...repeatValue({ strokes: 4, putts: 2, teeClubId: driver.id }, 3),
      ...repeatValue({ strokes: 4, putts: 1 }, 3),
      ...repeatValue({ strokes: 6, putts: 2, teeClubId: iron.id }, 9),
    ]),
  });

  it.each([
    ['putting', 3],
    ['tee', 0.5],
    ['approach', 33.333],
    ['short_game', 25],
    ['other', 21],
  ] as const)('measures %s as %d', (category, expected) => {
    expect(calculateIssueMeasure(category, round, [driver, iron])).toBeCloseTo(expected);
  });

  it.each([
    ['putting', 4],
    ['other', 18],
  ] as const)('doubles %s over nine holes', (category, expected) => {
    const nine = buildPlayedRound({ holeCount: 9, totalStrokes: 45, totalPutts: 20 });

    expect(calculateIssueMeasure(category, nine, [])).toBe(expected);
  });

  it.each(['putting', 'approach', 'short_game'] as const)(
    'has no %s measure without putts',
    (category) => {
      expect(
        calculateIssueMeasure(category, buildPlayedRound({ totalPutts: null }), []),
      ).toBeNull();
    },
  );

  it('has no tee measure without a recorded driver or wood', () => {
    expect(calculateIssueMeasure('tee', buildPlayedRound(), [driver])).toBeNull();
  });

  it('has no measure for a round that was ended early', () => {
    const holes = buildHoles([{ strokes: 5, putts: 3 }, ...repeatValue({}, 17)]);

    expect(calculateIssueMeasure('putting', buildPlayedRound({ holes }), [])).toBeNull();
  });
});

describe('getIssueDirection', () => {
  it.each([
    ['putting', 6, 4, 'better'],
    ['tee', 1, 1.2, 'worse'],
    ['approach', 20, 30, 'better'],
    ['short_game', 30, 20, 'worse'],
    ['other', 1, -1, 'better'],
    ['approach', 33.4, 33.3, 'unchanged'],
  ] as const)('rates %s from %d to %d as %s', (category, baseline, value, expected) => {
    expect(getIssueDirection(category, baseline, value)).toBe(expected);
  });
});
