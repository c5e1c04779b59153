import { describe, expect, it } from 'vitest';
import { buildHoles } from '../../test/builders';
import { calculateDerivedStats, calculateScoreDistribution } from './derived-stats';

describe('calculateDerivedStats', () => {
  const parFours = buildHoles([
    { strokes: 4, putts: 2 },
    { strokes: 4, putts: 1 },
    { strokes: 5, putts: 3 },
  ]);

  it('counts two greens in regulation in 4/2, 4/1 and 5/3', () => {
    expect(calculateDerivedStats(parFours).greenInRegulationCount).toBe(2);
  });

  it('counts one three-putt in 4/2, 4/1 and 5/3', () => {
    expect(calculateDerivedStats(parFours).threePuttCount).toBe(1);
  });

  it('scales three-putts to 18 holes', () => {
    expect(calculateDerivedStats(parFours).threePuttsPer18Holes).toBe(6);
  });

  it('counts four putts as one three-putt', () => {
    expect(calculateDerivedStats(buildHoles([{ strokes: 6, putts: 4 }])).threePuttCount).toBe(1);
  });

  it.each([
    [3, 3, 100],
    [3, 4, 0],
    [5, 4, 100],
    [5, 6, 0],
  ] as const)(
    'rates a par %i in %i with two putts as %i percent greens',
    (par, strokes, expected) => {
      const stats = calculateDerivedStats(buildHoles([{ par, strokes, putts: 2 }]));

      expect(stats.greenInRegulationPercentage).toBe(expected);
    },
  );

  it('divides scrambles by missed greens', () => {
    const holes = buildHoles([
      { strokes: 4, putts: 1 },
      { strokes: 5, putts: 2 },
      { strokes: 4, putts: 2 },
    ]);

    expect(calculateDerivedStats(holes).scramblingPercentage).toBe(50);
  });

  it('counts a chip-in for birdie as a scramble', () => {
    expect(calculateDerivedStats(buildHoles([{ strokes: 3, putts: 0 }])).scrambleCount).toBe(1);
  });

  it('has no scrambling percentage when no green was missed', () => {
    const stats = calculateDerivedStats(buildHoles([{ strokes: 4, putts: 2 }]));

    expect(stats.scramblingPercentage).toBeNull();
  });

  it('excludes holes without putts', () => {
    const stats = calculateDerivedStats(buildHoles([{ strokes: 4 }, {}]));

    expect(stats).toMatchObject({ holeCount: 0, greenInRegulationPercentage: null });
  });
});

describe('calculateScoreDistribution', () => {
  it('counts scored holes from eagle or better to triple bogey or worse', () => {
    const holes = buildHoles([1, 2, 3, 4, 5, 6, 7, 12, null].map((strokes) => ({ strokes })));

    expect(calculateScoreDistribution(holes)).toEqual({
      eagle: 2,
      birdie: 1,
      par: 1,
      bogey: 1,
      double_bogey: 1,
      triple_bogey: 2,
    });
  });
});
