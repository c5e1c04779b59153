import {
  calculateParTotals,
  calculateRoundTotals,
  getCourseKey,
  getRoundDate,
  isCompleteRound,
  isPlayed,
  type Round,
} from '@niblick/domain';

import type { roundSummaries } from '@/lib/db/schema';

export type RoundSummary = typeof roundSummaries.$inferSelect;

export function summarizeRound(round: Round): RoundSummary {
  const parTotals = calculateParTotals(round.holes);
  const teeClubIds = round.holes.map((hole) => hole.teeClubId).filter((id) => id !== null);
  return {
    id: round.id,
    course: round.course,
    courseKey: getCourseKey(round.course),
    teeTime: round.teeTime,
    timeZone: round.timeZone,
    date: getRoundDate(round),
    holeCount: round.holeCount,
    firstHoleNumber: round.firstHoleNumber,
    stage: round.stage,
    isPlayed: isPlayed(round),
    isComplete: isCompleteRound(round),
    isRated: round.courseRating !== null && round.slopeRating !== null,
    ...calculateRoundTotals(round.holes),
    par3StrokeCount: parTotals[3].strokeCount,
    par3HoleCount: parTotals[3].holeCount,
    par4StrokeCount: parTotals[4].strokeCount,
    par4HoleCount: parTotals[4].holeCount,
    par5StrokeCount: parTotals[5].strokeCount,
    par5HoleCount: parTotals[5].holeCount,
    packItemCount: round.packing.length,
    packedItemCount: round.packing.filter((item) => item.done).length,
    publish: round.publish,
    reviewStatus: round.reviewStatus,
    teeClubIds: [...new Set(teeClubIds)],
  };
}
