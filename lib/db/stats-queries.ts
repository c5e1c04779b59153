import {
  FULL_ROUND_HOLE_COUNT,
  MAX_HANDICAP_ROUND_COUNT,
  type ParTotals,
  type Round,
} from '@niblick/domain';
import { and, count, desc, eq, max, min, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/lib/db/local-database';
import { listLastPlayedRounds } from '@/lib/db/round-queries';
import { practiceSessions, roundSummaries } from '@/lib/db/schema';

export type PracticeWeek = { startDate: string; sessionCount: number };

/** Both dates are null when there is no session. */
export type PracticeDateRange = { firstDate: string | null; lastDate: string | null };

const IS_FULL_ROUND = and(
  eq(roundSummaries.isComplete, true),
  eq(roundSummaries.holeCount, FULL_ROUND_HOLE_COUNT),
);

/** SQLite's total() is sum(), except that it returns 0 for no rows. */
function sumColumn(column: SQLiteColumn): SQL<number> {
  return sql<number>`total(${column})`;
}

/** Sums every scored hole of every played round, without reading the holes. */
export async function sumParTotals(db: Database): Promise<ParTotals> {
  const [parTotals] = await db
    .select({
      3: {
        strokeCount: sumColumn(roundSummaries.par3StrokeCount),
        holeCount: sumColumn(roundSummaries.par3HoleCount),
      },
      4: {
        strokeCount: sumColumn(roundSummaries.par4StrokeCount),
        holeCount: sumColumn(roundSummaries.par4HoleCount),
      },
      5: {
        strokeCount: sumColumn(roundSummaries.par5StrokeCount),
        holeCount: sumColumn(roundSummaries.par5HoleCount),
      },
    })
    .from(roundSummaries)
    .where(eq(roundSummaries.isPlayed, true));
  if (parTotals === undefined) {
    throw new Error('the aggregate query on round_summaries returned no row');
  }
  return parTotals;
}

/** Returns the rounds that the handicap estimate uses, latest first. */
export function listHandicapRounds(db: Database): Promise<Round[]> {
  const where = and(IS_FULL_ROUND, eq(roundSummaries.isRated, true));
  return listLastPlayedRounds(db, MAX_HANDICAP_ROUND_COUNT, where);
}

/** Returns the last `limit` rounds that lack only a rating or slope to count towards the handicap. */
export function listUnratedRounds(db: Database, limit: number): Promise<Round[]> {
  return listLastPlayedRounds(db, limit, and(IS_FULL_ROUND, eq(roundSummaries.isRated, false)));
}

export async function getPracticeDateRange(db: Database): Promise<PracticeDateRange> {
  const [range = { firstDate: null, lastDate: null }] = await db
    .select({ firstDate: min(practiceSessions.date), lastDate: max(practiceSessions.date) })
    .from(practiceSessions);
  return range;
}

/** Returns each Monday-to-Sunday week that has a session, latest first. */
export function listPracticeWeeks(db: Database): Promise<PracticeWeek[]> {
  // 'weekday 0' advances to Sunday, unless the date is one.
  const startDate = sql<string>`date(${practiceSessions.date}, 'weekday 0', '-6 days')`;
  return db
    .select({ startDate, sessionCount: count() })
    .from(practiceSessions)
    .groupBy(startDate)
    .orderBy(desc(startDate));
}
