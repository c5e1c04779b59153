import { afterEach, expect, it, vi } from 'vitest';
import { planReminders } from './reminders';
import type { ScheduledRound } from './schedule';
import { createTeeTime } from './tee-time';

const NOW = new Date(2027, 5, 1, 9);

function buildScheduledRound(
  teeTime: Date,
  overrides: Partial<ScheduledRound> = {},
): ScheduledRound {
  return { stage: 'booked', ...createTeeTime(teeTime), scoredHoleCount: 0, ...overrides };
}

afterEach(() => vi.unstubAllEnvs());

it('plans one reminder 48 hours before the tee time and one 2 hours before', () => {
  const reminders = planReminders([buildScheduledRound(new Date(2027, 5, 13, 8, 40))], NOW);

  expect(reminders).toMatchObject([
    { kind: 'packing', date: new Date(2027, 5, 11, 8, 40) },
    { kind: 'round_day', date: new Date(2027, 5, 13, 6, 40) },
  ]);
});

it('reminds at 07:00 in Florida of a 09:00 that was booked in London', () => {
  vi.stubEnv('TZ', 'America/New_York');
  const round = buildScheduledRound(new Date('2027-06-13T09:00+01:00'), {
    timeZone: 'Europe/London',
  });

  expect(planReminders([round], NOW)[1]?.date).toEqual(new Date('2027-06-13T07:00-04:00'));
});

it('leaves out a reminder whose time has passed', () => {
  const reminders = planReminders([buildScheduledRound(new Date(2027, 5, 2, 9))], NOW);

  expect(reminders).toMatchObject([{ kind: 'round_day' }]);
});

it('keeps the reminder for a tee time just after midnight on its day', () => {
  const reminders = planReminders([buildScheduledRound(new Date(2027, 5, 2, 0, 30))], NOW);

  expect(reminders).toMatchObject([{ date: new Date(2027, 5, 2, 0, 0) }]);
});

it.each<Partial<ScheduledRound>>([{ stage: 'played' }, { scoredHoleCount: 1 }])(
  'plans nothing for a round with %j',
  (overrides) => {
    expect(planReminders([buildScheduledRound(new Date(2027, 5, 13), overrides)], NOW)).toEqual([]);
  },
);

it('keeps the earliest 64 reminders', () => {
  const rounds = Array.from({ length: 40 }, (_, index) =>
    buildScheduledRound(new Date(2027, 6, 40 - index, 12)),
  );

  const reminders = planReminders(rounds, NOW);

  expect(reminders).toHaveLength(64);
  expect(reminders[0]?.date).toEqual(new Date(2027, 5, 29, 12));
});
