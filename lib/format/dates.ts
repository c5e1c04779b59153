import { resolveTimeZone } from '@niblick/domain';

const DATE_STYLES = {
  /** 8:40 */
  time: { hour: 'numeric', minute: '2-digit' },
  /** 22 */
  day: { day: 'numeric' },
  /** Jan */
  shortMonth: { month: 'short' },
  /** January */
  month: { month: 'long' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** F */
  weekdayInitial: { weekday: 'narrow' },
  /** Fri */
  weekday: { weekday: 'short' },
  /** 22 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 22 Jan 2027 */
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Fri 22 Jan */
  shortDate: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Friday 22 January */
  longDate: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

// Constructing a formatter takes far longer than using one, and lists format many dates.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** Formats an instant in the device's locale, in `timeZone` or else the device's zone. */
export function formatInstant(instant: Date | string, style: DateStyle, timeZone?: string): string {
  const date = new Date(instant);
  // A formatter keeps the zone that the device had when it was built, so the offset is in the key.
  const cacheKey = `${style} ${timeZone ?? date.getTimezoneOffset()}`;
  let formatter = formatters.get(cacheKey);
  if (formatter === undefined) {
    formatter = new Intl.DateTimeFormat(undefined, {
      ...DATE_STYLES[style],
      timeZone: timeZone && resolveTimeZone(timeZone),
    });
    formatters.set(cacheKey, formatter);
  }
  return formatter.format(date);
}

/** Formats a `YYYY-MM-DD` date, which no time zone shifts. */
export function formatCalendarDate(calendarDate: string, style: DateStyle): string {
  return formatInstant(`${calendarDate}T00:00:00Z`, style, 'UTC');
}

/** Like `formatCalendarDate`, but a date outside the current year gets its year. */
export function formatRecordDate(
  calendarDate: string,
  style: 'dayMonth' | 'shortDate' | 'longDate',
): string {
  const isCurrentYear = calendarDate.startsWith(String(new Date().getFullYear()));
  return formatCalendarDate(calendarDate, isCurrentYear ? style : 'dayMonthYear');
}
