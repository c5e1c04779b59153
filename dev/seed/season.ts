import {
  STANDARD_CLUBS,
  toCalendarDate,
  toClubChange,
  toIssueChange,
  toPracticeChange,
  toRoundChange,
  type Issue,
  type IssueCategory,
  type PracticeSession,
  type Round,
  type SyncChange,
} from '@niblick/domain';
import { buildClub, buildIssue, buildPracticeSession } from '@niblick/domain/test/builders';

import { buildBookedRound, buildReviewedRound, getTeeTime } from './rounds';
import { HERON_MARSH, SEASON_SCORECARDS } from './scorecards';

const BOOKING_DAYS_AHEAD = 12;

type PracticeEntry = [
  daysAgo: number,
  issueCategory: IssueCategory | null,
  minutes: number,
  balls: number,
  cost: string,
  notes: string,
];

const PRACTICE_ENTRIES: PracticeEntry[] = [
  [97, 'tee', 60, 100, '12.00', 'Stronger grip. Strange at first, but the curve halved.'],
  [93, 'tee', 45, 75, '9.50', 'Headcover outside the ball. Clipped it twice.'],
  [85, 'tee', 60, 100, '12.00', 'Eleven of fourteen drives between the markers.'],
  [57, null, 50, 75, '9.50', 'Carry distances, sand wedge to 7 iron.'],
  [42, 'putting', 40, 60, '0.00', 'Ladder drill. Everything from 30 feet finishes short.'],
  [38, 'putting', 30, 45, '0.00', 'Longer stroke, same tempo. Much better uphill.'],
  [27, 'putting', 45, 60, '35.00', 'Lesson: look at the hole during the practice strokes.'],
  [16, 'putting', 30, 40, '0.00', 'Eight of ten lag putts inside three feet.'],
  [9, null, 55, 80, '9.50', 'Played the front nine of Heron Marsh on the range.'],
  [2, null, 45, 60, '8.50', 'Half and three-quarter wedges.'],
  [0, 'putting', 25, 30, '0.00', 'Ladder drill. Reached the top rung twice.'],
];

function buildIssues(rounds: Round[]): Issue[] {
  function getSourceFields(daysAgo: number): Partial<Issue> {
    const teeTime = getTeeTime(-daysAgo).toISOString();
    const sourceRoundId = rounds.find((round) => round.teeTime === teeTime)?.id ?? null;
    return { sourceRoundId, createdAt: teeTime, updatedAt: teeTime };
  }

  return [
    buildIssue({
      ...getSourceFields(100),
      title: 'Slicing the driver',
      category: 'tee',
      stage: 'overcome',
      overcomeAt: getTeeTime(-58).toISOString(),
    }),
    buildIssue({
      ...getSourceFields(45),
      title: 'Three-putts from long range',
      category: 'putting',
      stage: 'in_practice',
    }),
    buildIssue({
      ...getSourceFields(4),
      title: 'Chips finishing short',
      category: 'short_game',
      stage: 'found',
    }),
  ];
}

function buildPracticeSessions(issues: Issue[], updatedAt: string): PracticeSession[] {
  return PRACTICE_ENTRIES.map(([daysAgo, issueCategory, minutes, balls, cost, notes]) => {
    const date = toCalendarDate(getTeeTime(-daysAgo));
    const issueId = issues.find((issue) => issue.category === issueCategory)?.id ?? null;
    return buildPracticeSession({ date, issueId, minutes, balls, cost, notes, updatedAt });
  });
}

/** Builds four months of rounds, practice and issues that end today, with a bag and a booking. */
export function buildSeasonChanges(): SyncChange[] {
  const updatedAt = new Date().toISOString();
  const clubs = [
    ...STANDARD_CLUBS.map((fields) => buildClub({ ...fields, updatedAt })),
    buildClub({ name: '3 iron', type: 'iron', loft: 20, active: false, updatedAt }),
  ];
  const rounds = [
    ...SEASON_SCORECARDS.map((scorecard) => buildReviewedRound(scorecard, clubs)),
    buildBookedRound(HERON_MARSH, BOOKING_DAYS_AHEAD),
  ];
  const issues = buildIssues(rounds);

  return [
    ...clubs.map(toClubChange),
    ...rounds.map(toRoundChange),
    ...issues.map(toIssueChange),
    ...buildPracticeSessions(issues, updatedAt).map(toPracticeChange),
  ];
}
