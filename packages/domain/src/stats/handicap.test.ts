import { describe, expect, it } from 'vitest';
import { buildHoles, buildPlayedRound, repeatValue } from '../../test/builders';
import type { Round } from '../rounds/round-schema';
import { calculateHandicapEstimate, calculateScoreDifferential } from './handicap';

/** Builds one round per differential, oldest first. On a slope of 113 it is the score less the rating. */
function buildRatedRounds(differentials: number[]) {
  return differentials.map((differential, index) => {
    const totalStrokes = 72 + Math.round(differential);
    return buildPlayedRound({
      teeTime: new Date(Date.UTC(2026, 0, index + 1)).toISOString(),
      totalStrokes,
      courseRating: totalStrokes - differential,
      slopeRating: 113,
    });
  });
}

describe('calculateScoreDifferential', () => {
  it.each([
    [81, 68.9, 119, 11.5],
    [75, 70, 100, 5.7],
    [65, 70, 100, -5.6],
    [72, 72, 130, 0],
  ])(
    'gives %i on %d/%i a differential of %d',
    (adjustedGrossScore, courseRating, slopeRating, expected) => {
      expect(calculateScoreDifferential({ adjustedGrossScore, courseRating, slopeRating })).toBe(
        expected,
      );
    },
  );
});

describe('calculateHandicapEstimate', () => {
  it('gives 13.2 for differentials of 15.3, 15.2 and 16.6', () => {
    expect(calculateHandicapEstimate(buildRatedRounds([15.3, 15.2, 16.6])).handicap).toBe(13.2);
  });

  it.each([
    [2, null],
    [3, 8],
    [4, 9],
    [5, 10],
    [6, 9.5],
    [7, 10.5],
    [8, 10.5],
    [9, 11],
    [11, 11],
    [12, 11.5],
    [14, 11.5],
    [15, 12],
    [16, 12],
    [17, 12.5],
    [18, 12.5],
    [19, 13],
    [20, 13.5],
  ])('gives %i consecutive differentials from 10 a handicap of %s', (scoreCount, expected) => {
    const differentials = Array.from({ length: scoreCount }, (_, index) => 10 + index);

    expect(calculateHandicapEstimate(buildRatedRounds(differentials)).handicap).toBe(expected);
  });

  it('uses only the latest 20 scores by tee time', () => {
    const rounds = buildRatedRounds([0, ...repeatValue(18, 20)]).reverse();

    expect(calculateHandicapEstimate(rounds).handicap).toBe(18);
  });

  it('rounds an average of 10.15 up', () => {
    const rounds = buildRatedRounds([10.1, 10.2, ...repeatValue(20, 5)]);

    expect(calculateHandicapEstimate(rounds).handicap).toBe(10.2);
  });

  it('is at most 54', () => {
    expect(calculateHandicapEstimate(buildRatedRounds([70, 71, 72])).handicap).toBe(54);
  });

  it('can be below zero', () => {
    expect(calculateHandicapEstimate(buildRatedRounds([0.4, 1, 2])).handicap).toBe(-1.6);
  });

  it('caps each hole at par + 5', () => {
    const holes = buildHoles([{ strokes: 13 }, ...repeatValue({ strokes: 4 }, 17)]);
    const round = buildPlayedRound({ holes, courseRating: 72, slopeRating: 113 });

    expect(calculateHandicapEstimate([round]).scores[0]?.adjustedGrossScore).toBe(77);
  });

  it.each<[string, Partial<Round>]>([
    ['has no course rating', { courseRating: null }],
    ['has no slope rating', { slopeRating: null }],
    ['has nine holes', { holeCount: 9 }],
    ['was ended early', { holes: buildHoles([...repeatValue({ strokes: 5 }, 17), {}]) }],
    ['is not finished', { stage: 'booked' }],
  ])('excludes a round that %s', (_name, overrides) => {
    const round = buildPlayedRound({ courseRating: 72, slopeRating: 113, ...overrides });

    expect(calculateHandicapEstimate([round]).scores).toEqual([]);
  });
});
