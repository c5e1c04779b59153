import { getRoundDate, type RoundRecord, type Week } from '@niblick/domain';

import { formatCalendarDate, formatRecordDate } from '@/lib/format/dates';
import { formatOneDecimal } from '@/lib/format/text';

/** Returns "16.2". By golf convention, a handicap below zero has a plus sign: −1.4 is "+1.4". */
export function formatHandicap(handicap: number): string {
  return handicap < 0 ? `+${formatOneDecimal(-handicap)}` : formatOneDecimal(handicap);
}

/** Returns "+1.2", "−0.4" (with a minus sign) or "0.0". */
export function formatSignedDecimal(value: number): string {
  const magnitude = Math.round(Math.abs(value) * 10) / 10;
  if (magnitude === 0) {
    return formatOneDecimal(0);
  }
  return `${value > 0 ? '+' : '−'}${formatOneDecimal(magnitude)}`;
}

/** Returns "33%" for 33.3. */
export function formatPercentage(percentage: number): string {
  return `${Math.round(percentage)}%`;
}

/** Returns "4 Jan – 10 Jan". An end date outside the current year gets its year. */
export function formatWeek({ startDate, endDate }: Week): string {
  return `${formatCalendarDate(startDate, 'dayMonth')} – ${formatRecordDate(endDate, 'dayMonth')}`;
}

/** Returns the round's date for a chart axis, such as "22 Jan". */
export function formatAxisDate(round: RoundRecord): string {
  return formatCalendarDate(getRoundDate(round), 'dayMonth');
}

/** Returns "Last round" or "Last 10 rounds". */
export function formatLastRounds(roundCount: number): string {
  return roundCount === 1 ? 'Last round' : `Last ${roundCount} rounds`;
}
