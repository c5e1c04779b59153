import {
  type IssueCategory,
  type IssueDirection,
  type IssueProgress,
  ISSUE_MEASURES,
  MIN_ROUND_COUNT_SINCE_PRACTICE,
  type PracticeTotals,
  roundIssueMeasure,
} from '@niblick/domain';

import { formatMinutes } from '@/lib/format/practice';
import { formatPercentage, formatSignedDecimal } from '@/lib/format/stats';
import { formatCount } from '@/lib/format/text';

export const ISSUE_MEASURE_LABELS: Record<IssueCategory, string> = {
  putting: 'Extra putts per 18 holes',
  tee: 'Strokes lost per drive',
  approach: 'Greens in regulation',
  short_game: 'Scrambling',
  other: 'Score to par per 18 holes',
};

export const ISSUE_DIRECTION_LABELS: Record<IssueDirection, string> = {
  better: 'Better',
  worse: 'Worse',
  unchanged: 'No change',
};

const DIRECTION_SUMMARIES: Record<IssueDirection, string> = {
  better: 'It’s getting better',
  worse: 'No better yet',
  unchanged: 'No change yet',
};

export function formatIssueMeasure(category: IssueCategory, value: number): string {
  const roundedValue = roundIssueMeasure(category, value);
  switch (category) {
    case 'approach':
    case 'short_game':
      return formatPercentage(roundedValue);
    case 'other':
      return formatSignedDecimal(roundedValue);
    case 'putting':
    case 'tee':
      return roundedValue.toLocaleString(undefined, {
        minimumFractionDigits: ISSUE_MEASURES[category].fractionDigitCount,
      });
  }
}

/** Appends the data that the measure of `category` needs to `roundsText`, such as "a full round". */
export function describeMeasuredRounds(category: IssueCategory, roundsText: string): string {
  if (category === 'tee') {
    return `${roundsText} with your driver or wood noted off the tee`;
  }
  return ISSUE_MEASURES[category].requiresPutts ? `${roundsText} with putts counted` : roundsText;
}

function describePractice({ minutes, balls }: PracticeTotals): string {
  const timeText = `${formatMinutes(minutes)} of practice`;
  return balls === 0 ? timeText : `${timeText} and ${formatCount(balls, 'ball')}`;
}

/** Returns the result and the practice invested, or what is still needed for a result. */
export function describeIssueProgress(
  category: IssueCategory,
  { before, since, practice, direction }: IssueProgress,
): string {
  if (direction !== null) {
    return `${DIRECTION_SUMMARIES[direction]}, after ${describePractice(practice)}.`;
  }
  if (practice.sessionCount === 0) {
    return before.average === null
      ? `Finish ${describeMeasuredRounds(category, 'a round')} to set your mark to beat.`
      : 'That’s your mark to beat. Log a practice session, and the rounds after it will show whether it’s working.';
  }
  if (before.average === null) {
    return `There’s nothing to compare with yet. Log ${describeMeasuredRounds(category, 'a round')}, played before your first session.`;
  }
  const missingCount = MIN_ROUND_COUNT_SINCE_PRACTICE - since.measurements.length;
  const roundsText = describeMeasuredRounds(category, formatCount(missingCount, 'more round'));
  return `Too early to say. Play ${roundsText} to find out.`;
}

/** Returns the practice that an overcome issue took, and warns if the rounds since are no better. */
export function describeOvercomeIssue({ practice, direction }: IssueProgress): string {
  if (practice.sessionCount === 0) {
    return 'You beat it without logging any practice.';
  }
  const summary = `You beat it with ${describePractice(practice)}.`;
  return direction === 'worse' || direction === 'unchanged'
    ? `${summary} Your latest rounds are no better than before, so reopen it if it’s back.`
    : summary;
}
