import { FULL_ROUND_HOLE_COUNT, HOLES_PER_NINE, type RoundRecord } from '../rounds/round-schema';
import { compareTeeTimes, isPlayed } from '../rounds/schedule';
import { areAllHolesScored, calculateRoundTotals } from '../rounds/totals';

export const AVERAGE_ROUND_COUNT = 5;
export const TREND_ROUND_COUNT = 10;
export const PODIUM_ROUND_COUNT = 3;

export type ScoringStats = {
  averageScore: number | null;
  averagePutts: number | null;
  bestScore: number | null;
  /** The number of rounds in `averageScore`. */
  roundCount: number;
  includesNineHoleRound: boolean;
};

/** A round's totals per 18 holes. */
export type TrendPoint<Item> = {
  round: Item;
  strokes: number;
  putts: number | null;
  isNineHoleRound: boolean;
};

export function calculateMean(values: number[]): number | null {
  if (values.length === 0) {
    return null;
  }
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** A played or reviewed round with strokes on every hole. */
export function isCompleteRound(round: RoundRecord): boolean {
  return isPlayed(round) && areAllHolesScored(round.holes);
}

/** Returns the last `roundCount` complete rounds, oldest first. A nine-hole total is doubled. */
export function getTrendPoints<Item extends RoundRecord>(
  rounds: Item[],
  roundCount: number = TREND_ROUND_COUNT,
): TrendPoint<Item>[] {
  const recentRounds = rounds.filter(isCompleteRound).sort(compareTeeTimes).slice(-roundCount);
  return recentRounds.map((round) => {
    const { totalStrokes, totalPutts } = calculateRoundTotals(round.holes);
    const scale = FULL_ROUND_HOLE_COUNT / round.holeCount;
    return {
      round,
      strokes: totalStrokes * scale,
      putts: totalPutts === null ? null : totalPutts * scale,
      isNineHoleRound: round.holeCount === HOLES_PER_NINE,
    };
  });
}

function getTotalStrokes(round: RoundRecord): number {
  return calculateRoundTotals(round.holes).totalStrokes;
}

/** Returns the three lowest complete 18-hole rounds, best first. The earlier round wins a tie. */
export function getPodiumRounds<Item extends RoundRecord>(rounds: Item[]): Item[] {
  return rounds
    .filter((round) => isCompleteRound(round) && round.holeCount === FULL_ROUND_HOLE_COUNT)
    .sort(
      (first, second) =>
        getTotalStrokes(first) - getTotalStrokes(second) || compareTeeTimes(first, second),
    )
    .slice(0, PODIUM_ROUND_COUNT);
}

export function calculateScoringStats(rounds: RoundRecord[]): ScoringStats {
  const points = getTrendPoints(rounds, AVERAGE_ROUND_COUNT);
  const puttTotals = points.map((point) => point.putts).filter((putts) => putts !== null);
  const [bestRound] = getPodiumRounds(rounds);
  return {
    averageScore: calculateMean(points.map((point) => point.strokes)),
    averagePutts: calculateMean(puttTotals),
    bestScore: bestRound === undefined ? null : getTotalStrokes(bestRound),
    roundCount: points.length,
    includesNineHoleRound: points.some((point) => point.isNineHoleRound),
  };
}
