import { afterEach, describe, expect, it, vi } from 'vitest';
import { getCountdownDays, getDisplayStage, getRoundSchedule } from './schedule';
import { createTeeTime } from './tee-time';

afterEach(() => vi.unstubAllEnvs());

describe('getCountdownDays', () => {
  it.each([
    ['after the tee time on the day', 'Europe/London', '2027-01-10T23:59', '2027-01-10T08:40', 0],
    ['a minute before midnight', 'Europe/London', '2027-01-10T23:59', '2027-01-11T00:01', 1],
    [
      'across the start of daylight saving',
      'America/Chicago',
      '2027-03-13T23:30',
      '2027-03-15T00:15',
      2,
    ],
    [
      'across the end of daylight saving',
      'Pacific/Auckland',
      '2027-04-04T00:10',
      '2027-04-04T23:50',
      0,
    ],
    [
      'across a new year west of UTC',
      'Pacific/Honolulu',
      '2026-12-31T20:00',
      '2027-01-01T07:00',
      1,
    ],
    ['across a new year east of UTC', 'Asia/Tokyo', '2026-12-22T23:00', '2027-01-01T07:00', 10],
  ])('counts local days %s', (_title, timeZone, now, teeTime, expected) => {
    vi.stubEnv('TZ', timeZone);

    expect(getCountdownDays(createTeeTime(new Date(teeTime)), new Date(now))).toBe(expected);
  });
});

const NOW = new Date('2027-01-10T12:00');

function buildScheduledRound(localTeeTime: string, overrides = {}) {
  return {
    stage: 'booked' as const,
    ...createTeeTime(new Date(localTeeTime)),
    scoredHoleCount: 0,
    ...overrides,
  };
}

describe('getDisplayStage', () => {
  it.each([
    ['2027-01-12T12:01', {}, 'booked'],
    ['2027-01-12T12:00', {}, 'preparing'],
    ['2027-01-10T08:00', {}, 'preparing'],
    ['2027-01-10T08:00', { scoredHoleCount: 1 }, 'in_play'],
    ['2027-01-09T23:00', { scoredHoleCount: 1 }, 'overdue'],
    ['2027-01-09T23:00', { stage: 'played' }, 'played'],
  ])('shows a round at %s with %o as %s', (teeTime, overrides, expected) => {
    expect(getDisplayStage(buildScheduledRound(teeTime, overrides), NOW)).toBe(expected);
  });
});

describe('getRoundSchedule', () => {
  it('takes the earliest round from today on as the next one', () => {
    const earliestRound = buildScheduledRound('2027-01-14T08:00');
    const rounds = [
      buildScheduledRound('2027-01-20T08:00'),
      earliestRound,
      buildScheduledRound('2027-01-02T08:00'),
    ];

    expect(getRoundSchedule(rounds, NOW).nextRound).toBe(earliestRound);
  });

  it('never takes a played round as the next one', () => {
    const rounds = [buildScheduledRound('2027-01-10T08:00', { stage: 'played' })];

    expect(getRoundSchedule(rounds, NOW).nextRound).toBeNull();
  });
});

describe('a round that was booked in London for 14:00 on 13 June', () => {
  const round = buildScheduledRound('2027-06-13T14:00+01:00', { timeZone: 'Europe/London' });

  it.each(['Pacific/Auckland', 'Europe/Madrid', 'Pacific/Honolulu'])(
    'is today on the 13th in %s',
    (deviceTimeZone) => {
      vi.stubEnv('TZ', deviceTimeZone);

      expect(getCountdownDays(round, new Date('2027-06-13T07:00'))).toBe(0);
    },
  );

  it.each([
    ['2027-06-11T13:59', 'booked'],
    ['2027-06-11T14:00', 'preparing'],
  ])('at %s in Florida is %s', (now, expected) => {
    vi.stubEnv('TZ', 'America/New_York');

    expect(getDisplayStage(round, new Date(now))).toBe(expected);
  });

  it('comes after a 10:00 that was booked in Florida for the same day', () => {
    vi.stubEnv('TZ', 'America/New_York');
    const morningRound = buildScheduledRound('2027-06-13T10:00');

    expect(getRoundSchedule([round, morningRound], NOW).nextRound).toBe(morningRound);
  });
});
