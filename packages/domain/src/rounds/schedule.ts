import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { subHours } from 'date-fns/subHours';
import { getCalendarDateInZone } from '../time';
import type { RoundRecord, RoundStage } from './round-schema';

const PREPARING_LEAD_HOURS = 48;

/** The stage as shown. `in_play` and `overdue` are never stored. */
export type DisplayStage = RoundStage | 'in_play' | 'overdue';

export type ScheduledRound = Pick<RoundRecord, 'stage' | 'teeTime'> & { scoredHoleCount: number };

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

/** Returns whole local calendar days from `now` to `teeTime`: 0 all day on the day, negative after. */
export function getCountdownDays(teeTime: Date, now: Date): number {
  return differenceInCalendarDays(teeTime, now);
}

export function getPreparingStart(teeTime: Date): Date {
  return subHours(teeTime, PREPARING_LEAD_HOURS);
}

/** Returns the `YYYY-MM-DD` date of the round at the course. */
export function getRoundDate(round: Pick<RoundRecord, 'teeTime' | 'timeZone'>): string {
  return getCalendarDateInZone(round.teeTime, round.timeZone);
}

export function getDisplayStage(round: ScheduledRound, now: Date): DisplayStage {
  if (isPlayed(round)) {
    return round.stage;
  }
  const teeTime = new Date(round.teeTime);
  if (getCountdownDays(teeTime, now) < 0) {
    return 'overdue';
  }
  if (round.scoredHoleCount > 0) {
    return 'in_play';
  }
  return now >= getPreparingStart(teeTime) ? 'preparing' : 'booked';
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
  for (const round of [...rounds].sort(compareTeeTimes)) {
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
