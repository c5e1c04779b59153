import { compareAsc } from 'date-fns/compareAsc';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { subHours } from 'date-fns/subHours';
import { parseCalendarDate } from '../time';
import type { RoundRecord, RoundStage } from './round-schema';
import { getDeviceDate, getDeviceTeeTime, getRoundDate, type TeeTime } from './tee-time';

const PREPARING_LEAD_HOURS = 48;

/** The stage as shown. `in_play` and `overdue` are never stored. */
export type DisplayStage = RoundStage | 'in_play' | 'overdue';

export type ScheduledRound = TeeTime & { stage: RoundStage; scoredHoleCount: number };

export type RoundSchedule<Item> = {
  /** Unfinished rounds with a score, from today or later. */
  inPlayRounds: Item[];
  /** Unfinished rounds from an earlier day. */
  overdueRounds: Item[];
  /** The earliest round without a score, from today or later. */
  nextRound: Item | null;
};

export function isPlayed(round: Pick<RoundRecord, 'stage'>): boolean {
  return round.stage === 'played' || round.stage === 'reviewed';
}

/** Returns whole days from the device's date to `calendarDate`: 0 all day on the day, negative after. */
export function countDaysUntil(calendarDate: string, now: Date): number {
  return differenceInCalendarDays(
    parseCalendarDate(calendarDate),
    parseCalendarDate(getDeviceDate(now)),
  );
}

export function getCountdownDays(round: TeeTime, now: Date): number {
  return countDaysUntil(getRoundDate(round), now);
}

export function getPreparingStart(teeTime: Date): Date {
  return subHours(teeTime, PREPARING_LEAD_HOURS);
}

export function getDisplayStage(round: ScheduledRound, now: Date): DisplayStage {
  if (isPlayed(round)) {
    return round.stage;
  }
  if (getCountdownDays(round, now) < 0) {
    return 'overdue';
  }
  if (round.scoredHoleCount > 0) {
    return 'in_play';
  }
  return now >= getPreparingStart(getDeviceTeeTime(round)) ? 'preparing' : 'booked';
}

export function compareTeeTimes(first: { teeTime: string }, second: { teeTime: string }): number {
  return Date.parse(first.teeTime) - Date.parse(second.teeTime);
}

/** Groups the unfinished `rounds`, earliest first in each group. */
export function getRoundSchedule<Item extends ScheduledRound>(
  rounds: Item[],
  now: Date,
): RoundSchedule<Item> {
  const schedule: RoundSchedule<Item> = { inPlayRounds: [], overdueRounds: [], nextRound: null };
  const sortedRounds = [...rounds].sort((first, second) =>
    compareAsc(getDeviceTeeTime(first), getDeviceTeeTime(second)),
  );
  for (const round of sortedRounds) {
    const stage = getDisplayStage(round, now);
    if (stage === 'in_play') {
      schedule.inPlayRounds.push(round);
    } else if (stage === 'overdue') {
      schedule.overdueRounds.push(round);
    } else if (!isPlayed(round)) {
      schedule.nextRound ??= round;
    }
  }
  return schedule;
}
