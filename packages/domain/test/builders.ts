import { randomUUID } from 'node:crypto';
import {
  type Club,
  EPOCH_TIMESTAMP,
  type HoleScore,
  INITIAL_PUBLICATION,
  type Issue,
  type PracticeSession,
  type RecordChange,
  type Round,
  toClubChange,
  toIssueChange,
  toPracticeChange,
  toRoundChange,
} from '../src/index';

/** The `updatedAt` of every built record. */
export const BUILD_TIMESTAMP = '2026-06-01T09:00:00.000Z';

export function repeatValue<Value>(value: Value, count: number): Value[] {
  return Array.from({ length: count }, () => value);
}

/** Builds one hole per entry of `overrides`. The default is an unscored par 4. */
export function buildHoles(overrides: Partial<HoleScore>[]): HoleScore[] {
  return overrides.map((override, index) => ({
    number: index + 1,
    par: 4,
    parUpdatedAt: EPOCH_TIMESTAMP,
    strokes: null,
    putts: null,
    teeClubId: null,
    updatedAt: override.strokes ? BUILD_TIMESTAMP : EPOCH_TIMESTAMP,
    ...override,
  }));
}

/** Builds a booked round of 18 unscored holes. `holeCount` follows `holes`, and the reverse. */
export function buildRound(overrides: Partial<Round> = {}): Round {
  const holeCount = overrides.holeCount ?? (overrides.holes?.length === 9 ? 9 : 18);
  return {
    id: randomUUID(),
    course: 'Heron Marsh',
    teeTime: BUILD_TIMESTAMP,
    timeZone: 'UTC',
    holeCount,
    firstHoleNumber: 1,
    courseRating: null,
    slopeRating: null,
    stage: 'booked',
    packing: [
      { label: 'Balls', done: false },
      { label: 'Glove', done: false },
    ],
    updatedAt: BUILD_TIMESTAMP,
    ...INITIAL_PUBLICATION,
    holes: buildHoles(repeatValue({}, holeCount)),
    removedHoles: [],
    ...overrides,
  };
}

/** Builds a played round of par 4s, with `totalStrokes` and `totalPutts` spread evenly. */
export function buildPlayedRound({
  totalStrokes = 90,
  totalPutts = 36,
  ...overrides
}: Partial<Round> & { totalStrokes?: number; totalPutts?: number | null } = {}): Round {
  const holeCount = overrides.holeCount ?? 18;
  const getShare = (total: number, index: number) =>
    Math.floor(total / holeCount) + (index < total % holeCount ? 1 : 0);
  const scores = Array.from({ length: holeCount }, (_, index) => ({
    strokes: getShare(totalStrokes, index),
    putts: totalPutts === null ? null : getShare(totalPutts, index),
  }));
  return buildRound({ stage: 'played', holes: buildHoles(scores), ...overrides });
}

export function buildPracticeSession(overrides: Partial<PracticeSession> = {}): PracticeSession {
  return {
    id: randomUUID(),
    date: '2026-06-01',
    minutes: 45,
    balls: 60,
    cost: '8.50',
    currency: 'USD',
    issueId: null,
    notes: '',
    updatedAt: BUILD_TIMESTAMP,
    ...INITIAL_PUBLICATION,
    ...overrides,
  };
}

export function buildClub(overrides: Partial<Club> = {}): Club {
  return {
    id: randomUUID(),
    name: 'Driver',
    type: 'driver',
    loft: 10.5,
    active: true,
    updatedAt: BUILD_TIMESTAMP,
    ...overrides,
  };
}

export function buildIssue(overrides: Partial<Issue> = {}): Issue {
  return {
    id: randomUUID(),
    title: 'Cut out three-putts',
    category: 'putting',
    sourceRoundId: null,
    stage: 'found',
    overcomeAt: null,
    createdAt: BUILD_TIMESTAMP,
    updatedAt: BUILD_TIMESTAMP,
    ...overrides,
  };
}

export type TestRecords = {
  rounds?: Round[];
  practiceSessions?: PracticeSession[];
  clubs?: Club[];
  issues?: Issue[];
};

export function buildChanges({
  rounds = [],
  practiceSessions = [],
  clubs = [],
  issues = [],
}: TestRecords): RecordChange[] {
  return [
    ...clubs.map(toClubChange),
    ...rounds.map(toRoundChange),
    ...issues.map(toIssueChange),
    ...practiceSessions.map(toPracticeChange),
  ];
}
