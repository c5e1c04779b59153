import { getCalendarDateInZone, getClockTimeInZone, getDeviceTimeZone } from '../time';
import type { RoundRecord } from './round-schema';

// A tee time is a date and a clock time at the course, whose time zone is unknown. `timeZone` is
// the zone of the device that entered it, and serves only to read that date and time back.
//
// The device's zone comes from Intl, because Hermes keeps the local offset of Date until it restarts.

export type TeeTime = Pick<RoundRecord, 'teeTime' | 'timeZone'>;

/** Returns the `YYYY-MM-DD` date of the round at the course. */
export function getRoundDate({ teeTime, timeZone }: TeeTime): string {
  return getCalendarDateInZone(teeTime, timeZone);
}

/** Returns the `HH:mm` tee time at the course. */
export function getRoundClockTime({ teeTime, timeZone }: TeeTime): string {
  return getClockTimeInZone(teeTime, timeZone);
}

/** Returns the `YYYY-MM-DD` date of `now` on the device's clock. */
export function getDeviceDate(now: Date): string {
  return getCalendarDateInZone(now.toISOString(), getDeviceTimeZone());
}

/** Returns the `HH:mm` time of `instant` on the device's clock. */
export function getDeviceClockTime(instant: Date): string {
  return getClockTimeInZone(instant.toISOString(), getDeviceTimeZone());
}

/** `instantMs` must be a whole minute. */
function getUtcOffsetMs(instantMs: number, timeZone: string): number {
  const time = { teeTime: new Date(instantMs).toISOString(), timeZone };
  return Date.parse(`${getRoundDate(time)}T${getRoundClockTime(time)}:00Z`) - instantMs;
}

/** Returns the instant at which the device's clock shows `calendarDate` and the `HH:mm` `clockTime`. */
export function getDeviceInstant(calendarDate: string, clockTime: string): Date {
  const timeZone = getDeviceTimeZone();
  const utcMs = Date.parse(`${calendarDate}T${clockTime}:00Z`);
  // The offset is read twice, because daylight saving can start between `utcMs` and the result.
  const estimatedMs = utcMs - getUtcOffsetMs(utcMs, timeZone);
  return new Date(utcMs - getUtcOffsetMs(estimatedMs, timeZone));
}

/** Returns the instant at which the device's clock shows the date and tee time of `round`. */
export function getDeviceTeeTime(round: TeeTime): Date {
  if (round.timeZone === getDeviceTimeZone()) {
    return new Date(round.teeTime);
  }
  return getDeviceInstant(getRoundDate(round), getRoundClockTime(round));
}

/** Returns the tee time that the device's clock shows at `instant`. */
export function createTeeTime(instant: Date): TeeTime {
  return { teeTime: instant.toISOString(), timeZone: getDeviceTimeZone() };
}
