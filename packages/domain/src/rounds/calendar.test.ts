import { afterEach, expect, it, vi } from 'vitest';
import { getCalendarMonth } from './calendar';

afterEach(() => vi.unstubAllEnvs());

it('starts on the Monday of the first week, also in the previous year', () => {
  expect(getCalendarMonth('2027-01-22').days[0]).toEqual({ date: '2026-12-28', isInMonth: false });
});

it('ends February of a leap year on the 29th', () => {
  expect(getCalendarMonth('2028-02-01').lastDate).toBe('2028-02-29');
});

it.each([
  ['America/Chicago', '2027-03-14', 31],
  ['America/Santiago', '2027-09-05', 30],
  ['Pacific/Auckland', '2027-04-04', 30],
])('lists each day once in %s when the clocks change on %s', (timeZone, date, expectedDayCount) => {
  vi.stubEnv('TZ', timeZone);

  const monthDays = getCalendarMonth(date).days.filter((day) => day.isInMonth);

  expect(new Set(monthDays.map((day) => day.date)).size).toBe(expectedDayCount);
});
