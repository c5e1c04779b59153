import {
  FULL_ROUND_HOLE_COUNT,
  type HoleResult,
  REGULATION_PUTT_COUNT,
} from '../rounds/round-schema';

/** From best to worst. `eagle` includes anything better, and `triple_bogey` anything worse. */
export const SCORE_TYPES = [
  'eagle',
  'birdie',
  'par',
  'bogey',
  'double_bogey',
  'triple_bogey',
] as const;

export type ScoreType = (typeof SCORE_TYPES)[number];
export type ScoreCounts = Record<ScoreType, number>;

/** Every figure covers only the holes that have both strokes and putts. */
export type DerivedStats = {
  holeCount: number;
  greenInRegulationCount: number;
  missedGreenCount: number;
  /** Holes with par or better after a missed green. */
  scrambleCount: number;
  /** Holes with three putts or more. */
  threePuttCount: number;
  greenInRegulationPercentage: number | null;
  scramblingPercentage: number | null;
  threePuttsPer18Holes: number | null;
};

/** Returns `count / total` multiplied by `scale`, or null when `total` is 0. */
export function calculateRate(count: number, total: number, scale: number = 1): number | null {
  return total === 0 ? null : (count * scale) / total;
}

export function calculateDerivedStats(holes: HoleResult[]): DerivedStats {
  let holeCount = 0;
  let greenInRegulationCount = 0;
  let scrambleCount = 0;
  let threePuttCount = 0;
  for (const { par, strokes, putts } of holes) {
    if (strokes === null || putts === null) {
      continue;
    }
    holeCount += 1;
    if (strokes - putts <= par - REGULATION_PUTT_COUNT) {
      greenInRegulationCount += 1;
    } else if (strokes <= par) {
      scrambleCount += 1;
    }
    if (putts > REGULATION_PUTT_COUNT) {
      threePuttCount += 1;
    }
  }
  const missedGreenCount = holeCount - greenInRegulationCount;
  return {
    holeCount,
    greenInRegulationCount,
    missedGreenCount,
    scrambleCount,
    threePuttCount,
    greenInRegulationPercentage: calculateRate(greenInRegulationCount, holeCount, 100),
    scramblingPercentage: calculateRate(scrambleCount, missedGreenCount, 100),
    threePuttsPer18Holes: calculateRate(threePuttCount, holeCount, FULL_ROUND_HOLE_COUNT),
  };
}

function getScoreType(scoreToPar: number): ScoreType {
  const index = Math.max(0, SCORE_TYPES.indexOf('par') + scoreToPar);
  return SCORE_TYPES[index] ?? 'triple_bogey';
}

/** Counts the scored holes of each score type. */
export function calculateScoreDistribution(holes: HoleResult[]): ScoreCounts {
  const distribution = { eagle: 0, birdie: 0, par: 0, bogey: 0, double_bogey: 0, triple_bogey: 0 };
  for (const { par, strokes } of holes) {
    if (strokes !== null) {
      distribution[getScoreType(strokes - par)] += 1;
    }
  }
  return distribution;
}
