import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { parseCalendarDate, toCalendarDate } from '../time';
import { formatHundredths, parseHundredths } from './cost';
import type { PracticeRecord } from './practice-schema';

const DAYS_PER_WEEK = 7;

export type PracticeAmounts = Pick<
  PracticeRecord,
  'date' | 'minutes' | 'balls' | 'cost' | 'currency'
>;

export type CostTotal = { currency: string; cost: string };

export type PracticeTotals = {
  sessionCount: number;
  minutes: number;
  balls: number;
  /** One entry per currency in which anything was spent, ordered by currency code. */
  costs: CostTotal[];
};

export type DailyMinutes = { date: string; minutes: number };
export type WeeklyPracticeTotals = PracticeTotals & { days: DailyMinutes[] };

/** The `YYYY-MM-DD` dates of a Monday and the following Sunday. */
export type Week = { startDate: string; endDate: string };

/** Returns the week that is `weekOffset` weeks after the one containing `calendarDate`. */
export function getWeek(calendarDate: string, weekOffset: number = 0): Week {
  const monday = addWeeks(startOfISOWeek(parseCalendarDate(calendarDate)), weekOffset);
  return {
    startDate: toCalendarDate(monday),
    endDate: toCalendarDate(addDays(monday, DAYS_PER_WEEK - 1)),
  };
}

function sumCosts(sessions: PracticeAmounts[]): CostTotal[] {
  const hundredthsByCurrency = new Map<string, number>();
  for (const { currency, cost } of sessions) {
    const subtotal = hundredthsByCurrency.get(currency) ?? 0;
    hundredthsByCurrency.set(currency, subtotal + parseHundredths(cost));
  }
  return [...hundredthsByCurrency]
    .filter(([, hundredths]) => hundredths > 0)
    .map(([currency, hundredths]) => ({ currency, cost: formatHundredths(hundredths) }))
    .sort((first, second) => first.currency.localeCompare(second.currency));
}

function sumMinutes(sessions: PracticeAmounts[]): number {
  return sessions.reduce((sum, session) => sum + session.minutes, 0);
}

export function calculatePracticeTotals(sessions: PracticeAmounts[]): PracticeTotals {
  return {
    sessionCount: sessions.length,
    minutes: sumMinutes(sessions),
    balls: sessions.reduce((sum, session) => sum + session.balls, 0),
    costs: sumCosts(sessions),
  };
}

/** Totals the `sessions` that fall in `week`. `days` runs from Monday to Sunday. */
export function calculateWeeklyPracticeTotals(
  sessions: PracticeAmounts[],
  week: Week,
): WeeklyPracticeTotals {
  const weekSessions = sessions.filter(
    ({ date }) => date >= week.startDate && date <= week.endDate,
  );
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const date = toCalendarDate(addDays(parseCalendarDate(week.startDate), dayIndex));
    return { date, minutes: sumMinutes(weekSessions.filter((session) => session.date === date)) };
  });
  return { ...calculatePracticeTotals(weekSessions), days };
}
