import { describe, expect, it } from 'vitest';
import { buildHoles, buildPlayedRound, buildRound, repeatValue } from '../../test/builders';
import { calculateScoringStats, getPodiumRounds } from './scoring-stats';

/** Builds one round a day, in the order given. */
function buildSeason(totals: number[]) {
  return totals.map((totalStrokes, index) =>
    buildPlayedRound({ totalStrokes, teeTime: `2026-07-1${index}T09:00:00.000Z` }),
  );
}

describe('calculateScoringStats', () => {
  it('has no figures without a played round', () => {
    expect(calculateScoringStats([buildRound()])).toEqual({
      averageScore: null,
      averagePutts: null,
      bestScore: null,
      roundCount: 0,
      includesNineHoleRound: false,
    });
  });

  it('averages 90, 88, 92, 85 and 95 to 90, with a best of 85', () => {
    expect(calculateScoringStats(buildSeason([90, 88, 92, 85, 95]))).toMatchObject({
      averageScore: 90,
      bestScore: 85,
      roundCount: 5,
    });
  });

  it('averages the last five by tee time, whatever the order of entry', () => {
    const rounds = buildSeason([70, 90, 90, 90, 90, 90]).reverse();

    expect(calculateScoringStats(rounds).averageScore).toBe(90);
  });

  it('takes the best score from every round', () => {
    expect(calculateScoringStats(buildSeason([70, 90, 90, 90, 90, 90])).bestScore).toBe(70);
  });

  it('leaves out a 61 over 13 holes', () => {
    const holes = buildHoles([
      ...repeatValue({ strokes: 5 }, 9),
      ...repeatValue({ strokes: 4 }, 4),
      ...repeatValue({}, 5),
    ]);
    const rounds = [...buildSeason([90, 88]), buildRound({ stage: 'played', holes })];

    expect(calculateScoringStats(rounds)).toMatchObject({ bestScore: 88, averageScore: 89 });
  });

  it('doubles and flags a nine', () => {
    const nine = buildPlayedRound({ holeCount: 9, totalStrokes: 41, totalPutts: 17 });

    expect(calculateScoringStats([nine])).toMatchObject({
      averageScore: 82,
      averagePutts: 34,
      includesNineHoleRound: true,
    });
  });

  it('never takes a nine as the best score', () => {
    expect(
      calculateScoringStats([buildPlayedRound({ holeCount: 9, totalStrokes: 41 })]).bestScore,
    ).toBeNull();
  });

  it('averages putts over the rounds that have a putt total', () => {
    const rounds = [buildPlayedRound({ totalPutts: 34 }), buildPlayedRound({ totalPutts: null })];

    expect(calculateScoringStats(rounds).averagePutts).toBe(34);
  });
});

describe('getPodiumRounds', () => {
  it('ranks 85, 88 and 90', () => {
    const rounds = buildSeason([90, 88, 92, 85, 95]);

    expect(getPodiumRounds(rounds)).toEqual([rounds[3], rounds[1], rounds[0]]);
  });

  it('gives a tie to the earlier round', () => {
    const [earlierRound, laterRound] = buildSeason([85, 85]);

    expect(getPodiumRounds([laterRound, earlierRound])[0]).toBe(earlierRound);
  });
});
