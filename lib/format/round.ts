import { type DisplayStage, getRoundDate, type TeeTime } from '@niblick/domain';

import { formatInstant, formatRecordDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/text';

export const ROUND_STAGE_LABELS: Record<DisplayStage, string> = {
  booked: 'Booked',
  preparing: 'Preparing',
  in_play: 'In play',
  overdue: 'Not finished',
  played: 'Played',
  reviewed: 'Reviewed',
};

/** Returns "Today", "1 day" or "12 days". */
export function formatCountdown(dayCount: number): string {
  return dayCount === 0 ? 'Today' : formatCount(dayCount, 'day');
}

/** Returns the time at the course, such as "8:40". */
export function formatTeeTime(round: TeeTime): string {
  return formatInstant(round.teeTime, 'time', round.timeZone);
}

/** Returns the date and time at the course, such as "Fri 22 Jan, 8:40". */
export function formatTeeDateTime(round: TeeTime): string {
  return `${formatRecordDate(getRoundDate(round), 'shortDate')}, ${formatTeeTime(round)}`;
}

/** Returns "7 of 18 holes". */
export function formatScoredHoles(scoredHoleCount: number, holeCount: number): string {
  return `${scoredHoleCount} of ${holeCount} holes`;
}
