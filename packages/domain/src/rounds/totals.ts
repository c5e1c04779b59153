import { FULL_ROUND_HOLE_COUNT, HOLES_PER_NINE, type HoleResult, type Par } from './round-schema';

export type RoundTotals = {
  totalStrokes: number;
  /** Null unless every scored hole has putts. */
  totalPutts: number | null;
  scoreToPar: number;
  scoredHoleCount: number;
};

export type ParTotals = Record<Par, { strokeCount: number; holeCount: number }>;
export type ParAverages = Record<Par, number | null>;

/** Totals the holes that have strokes. */
export function calculateRoundTotals(holes: HoleResult[]): RoundTotals {
  let totalStrokes = 0;
  let totalPutts = 0;
  let scoreToPar = 0;
  let scoredHoleCount = 0;
  let hasMissingPutts = false;
  for (const { par, strokes, putts } of holes) {
    if (strokes === null) {
      continue;
    }
    totalStrokes += strokes;
    scoreToPar += strokes - par;
    scoredHoleCount += 1;
    if (putts === null) {
      hasMissingPutts = true;
    } else {
      totalPutts += putts;
    }
  }
  const hasPuttTotal = scoredHoleCount > 0 && !hasMissingPutts;
  return {
    totalStrokes,
    totalPutts: hasPuttTotal ? totalPutts : null,
    scoreToPar,
    scoredHoleCount,
  };
}

/** Sums strokes and scored holes for each par. */
export function calculateParTotals(holes: HoleResult[]): ParTotals {
  const parTotals: ParTotals = {
    3: { strokeCount: 0, holeCount: 0 },
    4: { strokeCount: 0, holeCount: 0 },
    5: { strokeCount: 0, holeCount: 0 },
  };
  for (const { par, strokes } of holes) {
    if (strokes !== null) {
      parTotals[par].strokeCount += strokes;
      parTotals[par].holeCount += 1;
    }
  }
  return parTotals;
}

/** Returns the mean strokes for each par, or null for a par with no scored hole. */
export function calculateParAverages(parTotals: ParTotals): ParAverages {
  function calculateAverage(par: Par): number | null {
    const { strokeCount, holeCount } = parTotals[par];
    return holeCount === 0 ? null : strokeCount / holeCount;
  }
  return { 3: calculateAverage(3), 4: calculateAverage(4), 5: calculateAverage(5) };
}

export function areAllHolesScored(holes: HoleResult[]): boolean {
  return holes.every((hole) => hole.strokes !== null);
}

export function hasScoredHole(holes: HoleResult[]): boolean {
  return holes.some((hole) => hole.strokes !== null);
}

export function hasScoreAfterNinthHole(holes: HoleResult[]): boolean {
  return hasScoredHole(holes.slice(HOLES_PER_NINE));
}

/** Returns the number on the tee sign. 18 holes that start at the 10th continue at the 1st. */
export function getDisplayHoleNumber(holeNumber: number, firstHoleNumber: number): number {
  const courseIndex = (holeNumber - 1 + (firstHoleNumber - 1)) % FULL_ROUND_HOLE_COUNT;
  return courseIndex + 1;
}
