import { describe, expect, it } from 'vitest';
import { buildIssue, buildPlayedRound, buildPracticeSession } from '../../test/builders';
import {
  calculateIssueProgress,
  calculateIssueRoundResult,
  type IssueHistory,
} from './issue-progress';

/** Builds one round a day in `monthIndex` of 2026. A null count is a round without putts. */
function buildPuttingRounds(monthIndex: number, extraPuttCounts: (number | null)[]) {
  return extraPuttCounts.map((extraPuttCount, index) =>
    buildPlayedRound({
      teeTime: new Date(Date.UTC(2026, monthIndex, index + 1)).toISOString(),
      totalPutts: extraPuttCount === null ? null : 36 + extraPuttCount,
    }),
  );
}

/** Builds a putting issue that was first practised on 15 June 2026. */
function buildHistory(before: (number | null)[], since: (number | null)[]): IssueHistory {
  return {
    issue: buildIssue({ category: 'putting' }),
    sessions: [
      buildPracticeSession({ date: '2026-08-01', minutes: 30 }),
      buildPracticeSession({ date: '2026-06-15', minutes: 45 }),
    ],
    rounds: [...buildPuttingRounds(6, since), ...buildPuttingRounds(4, before)],
    clubs: [],
  };
}

describe('calculateIssueProgress', () => {
  it('averages the five rounds before the first session', () => {
    expect(calculateIssueProgress(buildHistory([18, 4, 5, 6, 7, 8], [])).before.average).toBe(6);
  });

  it('averages the latest five rounds since the first session', () => {
    expect(calculateIssueProgress(buildHistory([6], [18, 5, 4, 3, 2, 1])).since.average).toBe(3);
  });

  it('excludes rounds without the needed data before taking five', () => {
    const { before } = calculateIssueProgress(buildHistory([8, null, null, null, null, 4], []));

    expect(before.measurements.map(({ value }) => value)).toEqual([8, 4]);
  });

  it('totals the practice invested', () => {
    const { practice } = calculateIssueProgress(buildHistory([], []));

    expect(practice).toMatchObject({ sessionCount: 2, minutes: 75 });
  });

  it('counts every round as before while there is no session', () => {
    const progress = calculateIssueProgress({ ...buildHistory([6], [2, 1]), sessions: [] });

    expect(progress.before.measurements).toHaveLength(3);
  });

  it.each([
    [[6], [3, 4], 'better'],
    [[6], [7, 8], 'worse'],
    [[6], [5, 7], 'unchanged'],
    [[6], [0], null],
    [[], [3, 4], null],
  ])('gives %j before and %j since the direction %s', (before, since, expected) => {
    expect(calculateIssueProgress(buildHistory(before, since)).direction).toBe(expected);
  });

  it.each([
    [[9, 5, 5, 5], true],
    [[1, 1], false],
    [[1, 6, 1], false],
    [[1, 1, 1, 7], false],
  ])('after an average of 6 and then %j, shouldSuggestOvercome is %s', (since, expected) => {
    expect(calculateIssueProgress(buildHistory([6], since)).shouldSuggestOvercome).toBe(expected);
  });

  it('makes no suggestion for an overcome issue', () => {
    const history = { ...buildHistory([6], [1, 1, 1]), issue: buildIssue({ stage: 'overcome' }) };

    expect(calculateIssueProgress(history).shouldSuggestOvercome).toBe(false);
  });

  it.each([
    ['2026-06-15T01:00:00.000Z', 'America/Chicago', 0],
    ['2026-06-14T21:00:00.000Z', 'Pacific/Auckland', 1],
  ])('dates a round at %s by its course in %s', (teeTime, timeZone, expectedSinceCount) => {
    const history = { ...buildHistory([], []), rounds: [buildPlayedRound({ teeTime, timeZone })] };

    expect(calculateIssueProgress(history).since.measurements).toHaveLength(expectedSinceCount);
  });

  describe('on the day of the first session', () => {
    const round = buildPlayedRound({ teeTime: '2026-06-15T09:00:00.000Z' });

    it.each([
      ['the source round', { sourceRoundId: round.id }],
      [
        'a round that teed off before the issue was created',
        { createdAt: '2026-06-15T14:00:00.000Z' },
      ],
    ])('counts %s as before', (_name, overrides) => {
      const history = { ...buildHistory([], []), issue: buildIssue(overrides), rounds: [round] };

      expect(calculateIssueProgress(history).before.measurements).toHaveLength(1);
    });
  });
});

describe('calculateIssueRoundResult', () => {
  it('compares a round with the average before practice', () => {
    const round = buildPlayedRound({ teeTime: '2026-09-01T09:00:00.000Z', totalPutts: 39 });

    const result = calculateIssueRoundResult(buildHistory([5, 7], [1]), round);

    expect(result).toEqual({ value: 3, baseline: 6, direction: 'better' });
  });

  it('does not compare a round with itself or with later rounds', () => {
    const round = buildPlayedRound({ teeTime: '2026-01-01T09:00:00.000Z', totalPutts: 39 });
    const history = buildHistory([5], []);

    const result = calculateIssueRoundResult(
      { ...history, rounds: [round, ...history.rounds] },
      round,
    );

    expect(result).toEqual({ value: 3, baseline: null, direction: null });
  });

  it('has no direction for a round without the needed data', () => {
    const round = buildPlayedRound({ teeTime: '2026-09-01T09:00:00.000Z', totalPutts: null });

    expect(calculateIssueRoundResult(buildHistory([6], []), round).direction).toBeNull();
  });
});
