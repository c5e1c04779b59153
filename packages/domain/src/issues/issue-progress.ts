import type { Club } from '../clubs/club-schema';
import {
  calculatePracticeTotals,
  type PracticeAmounts,
  type PracticeTotals,
} from '../practice/weekly-totals';
import type { Round } from '../rounds/round-schema';
import { compareTeeTimes } from '../rounds/schedule';
import { getRoundDate } from '../rounds/tee-time';
import { calculateMean } from '../stats/scoring-stats';
import { calculateIssueMeasure, getIssueDirection, type IssueDirection } from './issue-measure';
import type { Issue } from './issue-schema';
import { isActiveIssue } from './issue-stage';

/** The maximum number of rounds on each side of the first practice session. */
export const PROGRESS_ROUND_COUNT = 5;
export const MIN_ROUND_COUNT_SINCE_PRACTICE = 2;
export const OVERCOME_ROUND_COUNT = 3;

export type IssueHistory = {
  issue: Issue;
  /** The sessions linked to `issue`. */
  sessions: PracticeAmounts[];
  rounds: Round[];
  clubs: Pick<Club, 'id' | 'type'>[];
};

export type RoundMeasurement = { round: Round; value: number };

/** `measurements` is ordered oldest first. `average` is null when it is empty. */
export type ProgressPeriod = { measurements: RoundMeasurement[]; average: number | null };

export type IssueProgress = {
  /** The rounds before the first session. With no session, the latest rounds. */
  before: ProgressPeriod;
  since: ProgressPeriod;
  practice: PracticeTotals;
  /** Null without a round before, or with fewer than MIN_ROUND_COUNT_SINCE_PRACTICE since. */
  direction: IssueDirection | null;
  shouldSuggestOvercome: boolean;
};

/** `value` is null when the round lacks the data, and `baseline` when no earlier round has it. */
export type IssueRoundResult = {
  value: number | null;
  baseline: number | null;
  direction: IssueDirection | null;
};

export function getFirstPracticeDate(sessions: Pick<PracticeAmounts, 'date'>[]): string | null {
  return sessions.map((session) => session.date).sort()[0] ?? null;
}

/**
 * A session has a date but no time. On `practiceDate` itself, a round is since the session when it
 * teed off after the issue was created and is not the issue's source round.
 */
function isSincePractice(round: Round, issue: Issue, practiceDate: string): boolean {
  const roundDate = getRoundDate(round);
  if (roundDate === practiceDate) {
    return round.teeTime > issue.createdAt && round.id !== issue.sourceRoundId;
  }
  return roundDate > practiceDate;
}

function summarizePeriod(allMeasurements: RoundMeasurement[]): ProgressPeriod {
  const measurements = allMeasurements.slice(-PROGRESS_ROUND_COUNT);
  return { measurements, average: calculateMean(measurements.map(({ value }) => value)) };
}

function measurePeriods(history: IssueHistory): Pick<IssueProgress, 'before' | 'since'> {
  const { issue, sessions, rounds, clubs } = history;
  const practiceDate = getFirstPracticeDate(sessions);
  const before: RoundMeasurement[] = [];
  const since: RoundMeasurement[] = [];
  for (const round of [...rounds].sort(compareTeeTimes)) {
    const value = calculateIssueMeasure(issue.category, round, clubs);
    if (value === null) {
      continue;
    }
    if (practiceDate !== null && isSincePractice(round, issue, practiceDate)) {
      since.push({ round, value });
    } else {
      before.push({ round, value });
    }
  }
  return { before: summarizePeriod(before), since: summarizePeriod(since) };
}

/** Compares the issue's measure before its first practice session with the latest rounds since. */
export function calculateIssueProgress(history: IssueHistory): IssueProgress {
  const { issue, sessions } = history;
  const { before, since } = measurePeriods(history);
  const practice = calculatePracticeTotals(sessions);
  const baseline = before.average;
  const hasEnoughRoundsSince = since.measurements.length >= MIN_ROUND_COUNT_SINCE_PRACTICE;
  if (baseline === null || since.average === null || !hasEnoughRoundsSince) {
    return { before, since, practice, direction: null, shouldSuggestOvercome: false };
  }
  const betterRoundCount = since.measurements
    .slice(-OVERCOME_ROUND_COUNT)
    .filter(({ value }) => getIssueDirection(issue.category, baseline, value) === 'better').length;
  return {
    before,
    since,
    practice,
    direction: getIssueDirection(issue.category, baseline, since.average),
    shouldSuggestOvercome: isActiveIssue(issue) && betterRoundCount === OVERCOME_ROUND_COUNT,
  };
}

/** Compares the issue's measure in `round` with its average before both practice and `round`. */
export function calculateIssueRoundResult(history: IssueHistory, round: Round): IssueRoundResult {
  const { issue, rounds, clubs } = history;
  const earlierRounds = rounds.filter((candidate) => candidate.teeTime < round.teeTime);
  const baseline = measurePeriods({ ...history, rounds: earlierRounds }).before.average;
  const value = calculateIssueMeasure(issue.category, round, clubs);
  if (value === null || baseline === null) {
    return { value, baseline, direction: null };
  }
  return { value, baseline, direction: getIssueDirection(issue.category, baseline, value) };
}
