import { type Par, REGULATION_PUTT_COUNT, type RoundRecord } from './round-schema';
import { compareTeeTimes, isPlayed } from './schedule';
import { clampPutts, clampStrokes } from './scoring';

export const SUGGESTION_ROUND_COUNT = 5;

export type ScoreSuggestion = { strokes: number; putts: number };

/** Returns the rounded median of strokes − par over the last five played rounds, or 0 without any. */
export function calculateTypicalScoreToPar(rounds: RoundRecord[]): number {
  const recentRounds = rounds.filter(isPlayed).sort(compareTeeTimes).slice(-SUGGESTION_ROUND_COUNT);
  const scoresToPar: number[] = [];
  for (const { strokes, par } of recentRounds.flatMap((round) => round.holes)) {
    if (strokes !== null) {
      scoresToPar.push(strokes - par);
    }
  }
  scoresToPar.sort((first, second) => first - second);
  const middleIndex = (scoresToPar.length - 1) / 2;
  const lowerMedian = scoresToPar[Math.floor(middleIndex)] ?? 0;
  const upperMedian = scoresToPar[Math.ceil(middleIndex)] ?? 0;
  return Math.round((lowerMedian + upperMedian) / 2);
}

export function suggestScore(par: Par, typicalScoreToPar: number): ScoreSuggestion {
  const strokes = clampStrokes(par + typicalScoreToPar);
  return { strokes, putts: clampPutts(REGULATION_PUTT_COUNT, strokes) };
}
