import { subDays } from 'date-fns';
import { type Issue, toCalendarDate } from '../src/index';
import { buildIssue, buildPlayedRound, buildPracticeSession } from './builders';

/** Builds one played round a day, ending `lastDaysAgo` days ago. */
export function buildDailyRounds(
  overrides: Parameters<typeof buildPlayedRound>[0][],
  lastDaysAgo = 1,
) {
  return overrides.map((override, index) => {
    const daysAgo = lastDaysAgo + overrides.length - 1 - index;
    return buildPlayedRound({ teeTime: subDays(new Date(), daysAgo).toISOString(), ...override });
  });
}

/** Builds a putting issue that was practised 10 days ago, and rounds with the given putt totals. */
export function buildPuttingHistory(
  puttsBefore: number[],
  puttsSince: number[],
  overrides: Partial<Issue> = {},
) {
  const issue = buildIssue({
    title: 'Three-putts from long range',
    stage: 'in_practice',
    ...overrides,
  });
  const date = toCalendarDate(subDays(new Date(), 10));
  return {
    issues: [issue],
    practiceSessions: [buildPracticeSession({ date, issueId: issue.id })],
    rounds: [
      ...buildDailyRounds(
        puttsBefore.map((totalPutts) => ({ totalPutts })),
        20,
      ),
      ...buildDailyRounds(puttsSince.map((totalPutts) => ({ totalPutts }))),
    ],
  };
}
