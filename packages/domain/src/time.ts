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

const dateFormattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Throws a RangeError for an unknown `timeZone`. Formatters are slow to construct, hence the cache. */
function getDateFormatter(timeZone: string): Intl.DateTimeFormat {
  const cacheKey = timeZone.toLowerCase();
  let formatter = dateFormattersByTimeZone.get(cacheKey);
  if (formatter === undefined) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    dateFormattersByTimeZone.set(cacheKey, formatter);
  }
  return formatter;
}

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
