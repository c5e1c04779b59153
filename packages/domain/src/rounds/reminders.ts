import { max } from 'date-fns/max';
import { subHours } from 'date-fns/subHours';
import { getPreparingStart, isPlayed, type ScheduledRound } from './schedule';
import { getDeviceInstant, getDeviceTeeTime, getRoundDate } from './tee-time';

const ROUND_DAY_LEAD_HOURS = 2;
/** iOS keeps this many pending notifications. */
const MAX_REMINDER_COUNT = 64;

export type Reminder<Item> = { kind: 'packing' | 'round_day'; date: Date; round: Item };

/** Returns the reminders after `now` for the rounds that have not started, earliest first. */
export function planReminders<Item extends ScheduledRound>(
  rounds: Item[],
  now: Date,
): Reminder<Item>[] {
  const reminders: Reminder<Item>[] = [];
  for (const round of rounds) {
    if (isPlayed(round) || round.scoredHoleCount > 0) continue;

    const teeTime = getDeviceTeeTime(round);
    const dayStart = getDeviceInstant(getRoundDate(round), '00:00');
    const roundDayDate = max([subHours(teeTime, ROUND_DAY_LEAD_HOURS), dayStart]);
    reminders.push(
      { kind: 'packing', date: getPreparingStart(teeTime), round },
      { kind: 'round_day', date: roundDayDate, round },
    );
  }
  return reminders
    .filter((reminder) => reminder.date > now)
    .sort((first, second) => first.date.getTime() - second.date.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}
