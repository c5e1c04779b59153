import type { Club } from '../clubs/club-schema';
import { FULL_ROUND_HOLE_COUNT, type RoundRecord } from '../rounds/round-schema';
import { calculateRoundTotals } from '../rounds/totals';
import { calculateDerivedStats, calculateRate } from '../stats/derived-stats';
import { isCompleteRound } from '../stats/scoring-stats';
import type { IssueCategory } from './issue-schema';
import { calculateStrokeLosses, getDriverOrWoodHoles } from './proposal';

export type IssueDirection = 'better' | 'worse' | 'unchanged';

type IssueMeasure = {
  isHigherBetter: boolean;
  /** Whether a round needs putts on every hole. */
  requiresPutts: boolean;
  /** The precision at which values are displayed and compared. */
  fractionDigitCount: number;
};

export const ISSUE_MEASURES: Record<IssueCategory, IssueMeasure> = {
  putting: { isHigherBetter: false, requiresPutts: true, fractionDigitCount: 1 },
  tee: { isHigherBetter: false, requiresPutts: false, fractionDigitCount: 2 },
  approach: { isHigherBetter: true, requiresPutts: true, fractionDigitCount: 0 },
  short_game: { isHigherBetter: true, requiresPutts: true, fractionDigitCount: 0 },
  other: { isHigherBetter: false, requiresPutts: false, fractionDigitCount: 1 },
};

/** Returns the measure of `category` in `round`, or null when the round lacks the data for it. */
export function calculateIssueMeasure(
  category: IssueCategory,
  round: RoundRecord,
  clubs: Pick<Club, 'id' | 'type'>[],
): number | null {
  const { holes, holeCount } = round;
  const { totalPutts, scoreToPar } = calculateRoundTotals(holes);
  if (!isCompleteRound(round) || (ISSUE_MEASURES[category].requiresPutts && totalPutts === null)) {
    return null;
  }
  switch (category) {
    case 'putting': {
      const { putting } = calculateStrokeLosses(holes, clubs);
      return calculateRate(putting.lostStrokeCount, holeCount, FULL_ROUND_HOLE_COUNT);
    }
    case 'tee': {
      const { tee } = calculateStrokeLosses(holes, clubs);
      return calculateRate(tee.lostStrokeCount, getDriverOrWoodHoles(holes, clubs).length);
    }
    case 'approach':
      return calculateDerivedStats(holes).greenInRegulationPercentage;
    case 'short_game':
      return calculateDerivedStats(holes).scramblingPercentage;
    case 'other':
      return calculateRate(scoreToPar, holeCount, FULL_ROUND_HOLE_COUNT);
  }
}

export function roundIssueMeasure(category: IssueCategory, value: number): number {
  const scale = 10 ** ISSUE_MEASURES[category].fractionDigitCount;
  return Math.round(value * scale) / scale;
}

/** Compares at display precision, so that two figures that read the same are `unchanged`. */
export function getIssueDirection(
  category: IssueCategory,
  baseline: number,
  value: number,
): IssueDirection {
  const change = roundIssueMeasure(category, value) - roundIssueMeasure(category, baseline);
  if (change === 0) {
    return 'unchanged';
  }
  const isHigher = change > 0;
  return isHigher === ISSUE_MEASURES[category].isHigherBetter ? 'better' : 'worse';
}
