import { FULL_ROUND_HOLE_COUNT, type HoleResult, type RoundRecord } from '../rounds/round-schema';
import { compareTeeTimes } from '../rounds/schedule';
import { isCompleteRound } from './scoring-stats';

export const MIN_HANDICAP_ROUND_COUNT = 3;
export const MAX_HANDICAP_ROUND_COUNT = 20;
export const MAX_HANDICAP = 54;
/** The cap on a hole's score, used because a round holds no stroke index. */
export const MAX_COUNTED_STROKES_OVER_PAR = 5;
export const STANDARD_SLOPE_RATING = 113;

/** The lowest `countedScoreCount` differentials are averaged, and `adjustment` is added. */
type HandicapRule = { minScoreCount: number; countedScoreCount: number; adjustment: number };

const HANDICAP_RULES: HandicapRule[] = [
  { minScoreCount: 20, countedScoreCount: 8, adjustment: 0 },
  { minScoreCount: 19, countedScoreCount: 7, adjustment: 0 },
  { minScoreCount: 17, countedScoreCount: 6, adjustment: 0 },
  { minScoreCount: 15, countedScoreCount: 5, adjustment: 0 },
  { minScoreCount: 12, countedScoreCount: 4, adjustment: 0 },
  { minScoreCount: 9, countedScoreCount: 3, adjustment: 0 },
  { minScoreCount: 7, countedScoreCount: 2, adjustment: 0 },
  { minScoreCount: 6, countedScoreCount: 2, adjustment: -1 },
  { minScoreCount: 5, countedScoreCount: 1, adjustment: 0 },
  { minScoreCount: 4, countedScoreCount: 1, adjustment: -1 },
  { minScoreCount: 3, countedScoreCount: 1, adjustment: -2 },
];

export type RatedScore = { adjustedGrossScore: number; courseRating: number; slopeRating: number };

export type HandicapScore<Item> = RatedScore & { round: Item; differential: number };

export type HandicapEstimate<Item> = {
  /** Null with fewer than MIN_HANDICAP_ROUND_COUNT scores. */
  handicap: number | null;
  adjustment: number;
  /** The latest rated rounds, newest first. */
  scores: HandicapScore<Item>[];
  /** The entries of `scores` that were averaged. */
  countedScores: HandicapScore<Item>[];
};

/** Divides two integers, with a half rounded towards positive infinity. `divisor` is positive. */
function divideRoundingHalfUp(dividend: number, divisor: number): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

function toTenths(value: number): number {
  return Math.round(value * 10);
}

/** Totals the scored holes, each capped at par + MAX_COUNTED_STROKES_OVER_PAR. */
export function calculateAdjustedGrossScore(holes: HoleResult[]): number {
  let total = 0;
  for (const { par, strokes } of holes) {
    if (strokes !== null) {
      total += Math.min(strokes, par + MAX_COUNTED_STROKES_OVER_PAR);
    }
  }
  return total;
}

/** Returns 113 / slopeRating × (adjustedGrossScore − courseRating) to the nearest tenth, halves up. */
export function calculateScoreDifferential({
  adjustedGrossScore,
  courseRating,
  slopeRating,
}: RatedScore): number {
  const tenthsOverRating = toTenths(adjustedGrossScore) - toTenths(courseRating);
  return divideRoundingHalfUp(STANDARD_SLOPE_RATING * tenthsOverRating, slopeRating) / 10;
}

/** Returns null unless `round` is a complete 18 holes with a course rating and a slope rating. */
function getHandicapScore<Item extends RoundRecord>(round: Item): HandicapScore<Item> | null {
  const { courseRating, slopeRating } = round;
  const isFullRound = round.holeCount === FULL_ROUND_HOLE_COUNT && isCompleteRound(round);
  if (!isFullRound || courseRating === null || slopeRating === null) {
    return null;
  }
  const adjustedGrossScore = calculateAdjustedGrossScore(round.holes);
  const score = { adjustedGrossScore, courseRating, slopeRating };
  return { ...score, round, differential: calculateScoreDifferential(score) };
}

export function calculateHandicapEstimate<Item extends RoundRecord>(
  rounds: Item[],
): HandicapEstimate<Item> {
  const scores = rounds
    .map(getHandicapScore)
    .filter((score) => score !== null)
    .sort((first, second) => compareTeeTimes(second.round, first.round))
    .slice(0, MAX_HANDICAP_ROUND_COUNT);
  const rule = HANDICAP_RULES.find(({ minScoreCount }) => scores.length >= minScoreCount);
  if (rule === undefined) {
    return { handicap: null, adjustment: 0, scores, countedScores: [] };
  }
  const countedScores = [...scores]
    .sort((first, second) => first.differential - second.differential)
    .slice(0, rule.countedScoreCount);
  const totalTenths = countedScores.reduce((sum, score) => sum + toTenths(score.differential), 0);
  const averageTenths = divideRoundingHalfUp(totalTenths, countedScores.length);
  const handicap = Math.min(MAX_HANDICAP, (averageTenths + toTenths(rule.adjustment)) / 10);
  return { handicap, adjustment: rule.adjustment, scores, countedScores };
}
