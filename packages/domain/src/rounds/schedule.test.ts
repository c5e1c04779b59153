import { afterEach, describe, expect, it, vi } from 'vitest';
import { getCountdownDays, getDisplayStage, getRoundDate, getRoundSchedule } from './schedule';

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

    expect(getCountdownDays(new Date(teeTime), new Date(now))).toBe(expected);
  });
});

describe('getRoundDate', () => {
  it.each([
    ['2027-06-14T00:30:00.000Z', 'America/Chicago', '2027-06-13'],
    ['2026-12-31T19:00:00.000Z', 'Pacific/Auckland', '2027-01-01'],
    ['2027-03-28T23:30:00.000Z', 'Europe/London', '2027-03-29'],
  ])('puts %s in %s on %s', (teeTime, timeZone, expected) => {
    expect(getRoundDate({ teeTime, timeZone })).toBe(expected);
  });

  it('uses the zone of the device for a name that the device does not know', () => {
    vi.stubEnv('TZ', 'America/Chicago');

    expect(getRoundDate({ teeTime: '2027-06-14T00:30:00.000Z', timeZone: 'Europe/Unknown' })).toBe(
      '2027-06-13',
    );
  });
});

const NOW = new Date('2027-01-10T12:00');

function buildScheduledRound(localTeeTime: string, overrides = {}) {
  return {
    stage: 'booked' as const,
    teeTime: new Date(localTeeTime).toISOString(),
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
