import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** The timestamp of a value that was never edited. */
export const EPOCH_TIMESTAMP = '1970-01-01T00:00:00.000Z';

const SUPPORTED_YEAR_PATTERN = /^(19|2\d)\d\d-/;
const UNSUPPORTED_YEAR_MESSAGE = 'Choose a year from 1900 to 2999';

function normalizeTimestamp(timestamp: string): string {
  const isNormalized = timestamp.length === EPOCH_TIMESTAMP.length;
  return isNormalized ? timestamp : new Date(timestamp).toISOString();
}

/** An ISO 8601 instant, normalized to UTC with milliseconds so that timestamps compare as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite(normalizeTimestamp)
  .regex(SUPPORTED_YEAR_PATTERN, UNSUPPORTED_YEAR_MESSAGE);

/** A `YYYY-MM-DD` date that no time zone shifts. */
export const calendarDateSchema = z.iso
  .date('Choose a date')
  .regex(SUPPORTED_YEAR_PATTERN, UNSUPPORTED_YEAR_MESSAGE);

/**
 * Returns a function that gives the formatter of a time zone, and throws a RangeError for an unknown
 * one. Formatters are slow to construct, hence the cache.
 */
function createFormatterCache(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): (timeZone: string) => Intl.DateTimeFormat {
  const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();
  return (timeZone) => {
    const cacheKey = timeZone.toLowerCase();
    let formatter = formattersByTimeZone.get(cacheKey);
    if (formatter === undefined) {
      formatter = new Intl.DateTimeFormat(locale, { ...options, timeZone });
      formattersByTimeZone.set(cacheKey, formatter);
    }
    return formatter;
  };
}

const getDateFormatter = createFormatterCache('en-US', {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

const getClockTimeFormatter = createFormatterCache('en-GB', {
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

function isTimeZone(timeZone: string): boolean {
  try {
    getDateFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/**
 * Returns `timeZone`, or the device's zone if this device does not know that name. Phones differ in
 * the names they know, and a round from one must still sync to another.
 */
export function resolveTimeZone(timeZone: string): string {
  return isTimeZone(timeZone) ? timeZone : getDeviceTimeZone();
}

const UNKNOWN_TIME_ZONE_MESSAGE = 'Unknown time zone';

/** ASCII only, because another character can lower-case to the cache key of a valid name. */
export const timeZoneSchema = z
  .string()
  .regex(/^[\w/:+-]{1,64}$/, { error: UNKNOWN_TIME_ZONE_MESSAGE, abort: true })
  .refine(isTimeZone, UNKNOWN_TIME_ZONE_MESSAGE);

/** Returns the `YYYY-MM-DD` date of `timestamp` in `timeZone`. */
export function getCalendarDateInZone(timestamp: string, timeZone: string): string {
  const formatter = getDateFormatter(resolveTimeZone(timeZone));
  const [month, day, year] = formatter.format(new Date(timestamp)).split('/');
  return `${year}-${month}-${day}`;
}

/** Converts a time in any hour cycle, such as "7:30 pm" or "24:30", to `HH:mm`. */
function normalizeClockTime(formattedTime: string): string {
  const [, hourText, minuteText, dayPeriod] = /(\d+):(\d\d)\s*([ap]?)/i.exec(formattedTime) ?? [];
  const periodStartHour = dayPeriod?.toLowerCase() === 'p' ? 12 : 0;
  const hour = periodStartHour + (Number(hourText) % (dayPeriod ? 12 : 24));
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}

/** Returns the `HH:mm` time of `timestamp` in `timeZone`. */
export function getClockTimeInZone(timestamp: string, timeZone: string): string {
  const formatter = getClockTimeFormatter(resolveTimeZone(timeZone));
  // Hermes leaves `hourCycle` to the system's formatter, which the 12-hour setting of iOS can override.
  return normalizeClockTime(formatter.format(new Date(timestamp)));
}

/** Returns the local `YYYY-MM-DD` date of `date`. */
export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Returns the start of `calendarDate` in local time. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

/** Returns `now`, or 1 ms after `previousTimestamp` when the clock is behind it. */
export function getNextTimestamp(previousTimestamp: string, now: Date): string {
  return new Date(Math.max(now.getTime(), Date.parse(previousTimestamp) + 1)).toISOString();
}

export function getLaterTimestamp(first: string, second: string): string {
  return second > first ? second : first;
}
