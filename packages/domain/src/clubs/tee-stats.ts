import type { HoleScore } from '../rounds/round-schema';
import { calculateRoundTotals } from '../rounds/totals';

export type ClubTeeStats = {
  holeCount: number;
  averageScoreToPar: number;
  parOrBetterPercentage: number;
};

/** Summarizes the scored `holes` whose tee club is `clubId`. Returns null when there are none. */
export function calculateClubTeeStats(holes: HoleScore[], clubId: string): ClubTeeStats | null {
  const clubHoles = holes.filter((hole) => hole.teeClubId === clubId);
  const { scoreToPar, scoredHoleCount } = calculateRoundTotals(clubHoles);
  if (scoredHoleCount === 0) {
    return null;
  }
  const parOrBetterHoles = clubHoles.filter(
    ({ strokes, par }) => strokes !== null && strokes <= par,
  );
  return {
    holeCount: scoredHoleCount,
    averageScoreToPar: scoreToPar / scoredHoleCount,
    parOrBetterPercentage: (100 * parOrBetterHoles.length) / scoredHoleCount,
  };
}
