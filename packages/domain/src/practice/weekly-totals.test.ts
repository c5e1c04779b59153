import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { buildPracticeSession } from '../../test/builders';
import { toCalendarDate } from '../time';
import { calculatePracticeTotals, calculateWeeklyPracticeTotals, getWeek } from './weekly-totals';

const TIME_ZONES = [
  'Pacific/Pago_Pago',
  'America/Chicago',
  'America/Santiago',
  'Europe/London',
  'Pacific/Auckland',
];

afterEach(() => {
  vi.unstubAllEnvs();
});

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => {
    vi.stubEnv('TZ', timeZone);
  });

  it.each([
    ['a Monday', '2027-01-04', '2027-01-04', '2027-01-10'],
    ['a Sunday', '2027-01-10', '2027-01-04', '2027-01-10'],
    ['1 January', '2027-01-01', '2026-12-28', '2027-01-03'],
    ['the start of US daylight saving', '2027-03-14', '2027-03-08', '2027-03-14'],
    ['the end of UK daylight saving', '2027-10-31', '2027-10-25', '2027-10-31'],
    ['the end of New Zealand daylight saving', '2027-04-04', '2027-03-29', '2027-04-04'],
    ['a day without a midnight in Chile', '2027-09-05', '2027-08-30', '2027-09-05'],
  ])('getWeek returns Monday to Sunday for %s', (_name, date, startDate, endDate) => {
    expect(getWeek(date)).toEqual({ startDate, endDate });
  });

  it.each([
    ['2027-01-04', -1, '2026-12-28'],
    ['2027-03-08', 1, '2027-03-15'],
    ['2027-03-15', -1, '2027-03-08'],
    ['2027-10-25', 1, '2027-11-01'],
  ])('getWeek offsets %s by %i to the week of %s', (date, weekOffset, expectedStartDate) => {
    expect(getWeek(date, weekOffset).startDate).toBe(expectedStartDate);
  });

  it('calculateWeeklyPracticeTotals totals Monday to Sunday only', () => {
    const sessions = ['2026-12-27', '2026-12-28', '2027-01-03', '2027-01-04'].map((date) =>
      buildPracticeSession({ date, minutes: 30, balls: 50 }),
    );

    const totals = calculateWeeklyPracticeTotals(sessions, getWeek('2027-01-01'));

    expect(totals).toMatchObject({ sessionCount: 2, minutes: 60, balls: 100 });
  });

  it('calculateWeeklyPracticeTotals sums minutes per day across a daylight-saving change', () => {
    const sessions = ['2027-03-08', '2027-03-14', '2027-03-14'].map((date) =>
      buildPracticeSession({ date, minutes: 20 }),
    );

    const { days } = calculateWeeklyPracticeTotals(sessions, getWeek('2027-03-10'));

    expect(days.map((day) => day.minutes)).toEqual([20, 0, 0, 0, 0, 0, 40]);
  });
});

it.each([
  ['America/Chicago', '2027-01-04'],
  ['Pacific/Auckland', '2027-01-11'],
])('the week of one instant in %s starts on %s', (timeZone, expectedStartDate) => {
  vi.stubEnv('TZ', timeZone);

  const week = getWeek(toCalendarDate(new Date('2027-01-11T01:00:00Z')));

  expect(week.startDate).toBe(expectedStartDate);
});

describe('calculatePracticeTotals', () => {
  it('totals 0.10 and 0.20 as exactly 0.30', () => {
    const sessions = ['0.10', '0.20'].map((cost) => buildPracticeSession({ cost }));

    expect(calculatePracticeTotals(sessions).costs).toEqual([{ currency: 'USD', cost: '0.30' }]);
  });

  it('never adds two currencies together', () => {
    const sessions = [
      buildPracticeSession({ cost: '10.00', currency: 'USD' }),
      buildPracticeSession({ cost: '7.50', currency: 'EUR' }),
    ];

    expect(calculatePracticeTotals(sessions).costs).toEqual([
      { currency: 'EUR', cost: '7.50' },
      { currency: 'USD', cost: '10.00' },
    ]);
  });

  it('omits a currency in which nothing was spent', () => {
    expect(calculatePracticeTotals([buildPracticeSession({ cost: '0.00' })]).costs).toEqual([]);
  });
});
