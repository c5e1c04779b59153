import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { parseCalendarDate, toCalendarDate } from '../time';

export type CalendarDay = { date: string; isInMonth: boolean };

export type CalendarMonth = {
  firstDate: string;
  lastDate: string;
  /** Whole weeks, Monday to Sunday. */
  days: CalendarDay[];
};

/** Returns the month that contains the `YYYY-MM-DD` date `calendarDate`. */
export function getCalendarMonth(calendarDate: string): CalendarMonth {
  const firstDay = startOfMonth(parseCalendarDate(calendarDate));
  const lastDay = endOfMonth(firstDay);
  const days = eachDayOfInterval({ start: startOfISOWeek(firstDay), end: endOfISOWeek(lastDay) });
  return {
    firstDate: toCalendarDate(firstDay),
    lastDate: toCalendarDate(lastDay),
    days: days.map((day) => ({ date: toCalendarDate(day), isInMonth: isSameMonth(day, firstDay) })),
  };
}
