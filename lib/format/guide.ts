import type { GuideCategory, GuideVideo } from '@niblick/domain';
import { millisecondsInSecond } from 'date-fns/constants';

import { formatElapsedTime } from '@/lib/format/call';
import { formatMinutes } from '@/lib/format/practice';
import { formatCount, joinDetails } from '@/lib/format/text';

export const GUIDE_CATEGORY_LABELS: Record<GuideCategory, string> = {
  scoring: 'Scoring',
  putting: 'Putting',
  range: 'The range',
  club_choice: 'Club choice',
  preparation: 'Preparation',
};

/** Returns "0:48". */
export function formatVideoTime(seconds: number): string {
  return formatElapsedTime(seconds * millisecondsInSecond);
}

/** Returns "0:24 of 0:48". */
export function formatVideoProgress(positionSeconds: number, durationSeconds: number): string {
  return `${formatVideoTime(positionSeconds)} of ${formatVideoTime(durationSeconds)}`;
}

/** Returns "10 min · 30 balls", or "10 min" for a routine that uses no balls. */
export function formatGuidePractice({ minutes, balls }: GuideVideo['practice']): string {
  return joinDetails(formatMinutes(minutes), balls > 0 && formatCount(balls, 'ball'));
}

export function formatGuideAccess({ free, isUnlocked }: GuideVideo): string {
  if (free) return 'Free';
  return isUnlocked ? 'Unlocked' : 'Locked';
}

/** Returns an accessible name, such as "Plan for bogey, Scoring, Locked, 50 points". */
export function describeGuide(guide: GuideVideo): string {
  const name = `${guide.title}, ${GUIDE_CATEGORY_LABELS[guide.category]}, ${formatGuideAccess(guide)}`;
  return guide.isUnlocked ? name : `${name}, ${formatCount(guide.cost, 'point')}`;
}
