import {
  FULL_ROUND_HOLE_COUNT,
  getCourseKey,
  PODIUM_ROUND_COUNT,
  type Round,
} from '@niblick/domain';
import { and, asc, between, count, desc, eq, max, type SQL, sql } from 'drizzle-orm';

import type { Database, RowRange } from '@/lib/db/local-database';
import { toEntity } from '@/lib/db/record-rows';
import type { RoundSummary } from '@/lib/db/round-summary';
import { rounds, roundSummaries } from '@/lib/db/schema';

export type CourseLayout = Pick<Round, 'course' | 'holeCount' | 'firstHoleNumber'>;

const IS_PLAYED = eq(roundSummaries.isPlayed, true);
const IS_COMPLETE = eq(roundSummaries.isComplete, true);
const LATEST_FIRST = [desc(roundSummaries.teeTime), desc(roundSummaries.id)];

/** Returns whole rounds, filtered and sorted by the columns of `roundSummaries`. */
async function listRounds(
  db: Database,
  options: { where?: SQL; orderBy: SQL[]; limit: number },
): Promise<Round[]> {
  const rows = await db
    .select({ id: rounds.id, record: rounds.record })
    .from(roundSummaries)
    .innerJoin(rounds, eq(rounds.id, roundSummaries.id))
    .where(options.where)
    .orderBy(...options.orderBy)
    .limit(options.limit);
  return rows.map(toEntity);
}

export async function findRound(db: Database, roundId: string): Promise<Round | null> {
  const [row] = await db.select().from(rounds).where(eq(rounds.id, roundId));
  return row === undefined ? null : toEntity(row);
}

/** Returns the last `limit` played rounds that match `where`, latest first. */
export function listLastPlayedRounds(db: Database, limit: number, where?: SQL): Promise<Round[]> {
  return listRounds(db, { where: and(IS_PLAYED, where), orderBy: LATEST_FIRST, limit });
}

export function listLastCompleteRounds(db: Database, limit: number): Promise<Round[]> {
  return listLastPlayedRounds(db, limit, IS_COMPLETE);
}

/** The SQL counterpart of `getPodiumRounds`, which avoids reading every round. */
export function listPodiumRounds(db: Database): Promise<Round[]> {
  return listRounds(db, {
    where: and(IS_COMPLETE, eq(roundSummaries.holeCount, FULL_ROUND_HOLE_COUNT)),
    orderBy: [asc(roundSummaries.totalStrokes), asc(roundSummaries.teeTime)],
    limit: PODIUM_ROUND_COUNT,
  });
}

export async function findLatestRound(db: Database): Promise<Round | null> {
  const [round] = await listRounds(db, {
    orderBy: [desc(roundSummaries.date), desc(roundSummaries.teeTime)],
    limit: 1,
  });
  return round ?? null;
}

/** Returns the latest round over the same holes of the same course. */
export async function findLatestRoundOnLayout(
  db: Database,
  layout: CourseLayout,
): Promise<Round | null> {
  const where = and(
    eq(roundSummaries.courseKey, getCourseKey(layout.course)),
    eq(roundSummaries.holeCount, layout.holeCount),
    eq(roundSummaries.firstHoleNumber, layout.firstHoleNumber),
  );
  const [round] = await listRounds(db, { where, orderBy: LATEST_FIRST, limit: 1 });
  return round ?? null;
}

/** Returns each course once, latest first, as spelled in its latest round. */
export async function listCourseNames(db: Database): Promise<string[]> {
  const lastTeeTime = max(roundSummaries.teeTime);
  // With max(), SQLite takes the ungrouped `course` from the row that holds the maximum.
  const rows = await db
    .select({ course: roundSummaries.course, lastTeeTime })
    .from(roundSummaries)
    .groupBy(roundSummaries.courseKey)
    .orderBy(desc(lastTeeTime));
  return rows.map((row) => row.course);
}

export function listUnfinishedRoundSummaries(db: Database): Promise<RoundSummary[]> {
  return db
    .select()
    .from(roundSummaries)
    .where(eq(roundSummaries.isPlayed, false))
    .orderBy(roundSummaries.teeTime);
}

function listLatestRoundSummaries(
  db: Database,
  where: SQL,
  range: RowRange,
): Promise<RoundSummary[]> {
  return db
    .select()
    .from(roundSummaries)
    .where(where)
    .orderBy(...LATEST_FIRST)
    .limit(range.limit)
    .offset(range.offset);
}

export function listPlayedRoundSummaries(db: Database, range: RowRange): Promise<RoundSummary[]> {
  return listLatestRoundSummaries(db, IS_PLAYED, range);
}

/** A UUID cannot occur inside another, so a text search replaces parsing each row's JSON. */
export function buildTeeClubFilter(clubId: string): SQL {
  return sql`instr(${roundSummaries.teeClubIds}, ${clubId}) > 0`;
}

export function listClubRoundSummaries(
  db: Database,
  clubId: string,
  range: RowRange,
): Promise<RoundSummary[]> {
  return listLatestRoundSummaries(db, buildTeeClubFilter(clubId), range);
}

/** Both `YYYY-MM-DD` bounds are inclusive. */
export function listRoundSummariesBetween(
  db: Database,
  firstDate: string,
  lastDate: string,
): Promise<RoundSummary[]> {
  return db
    .select()
    .from(roundSummaries)
    .where(between(roundSummaries.date, firstDate, lastDate))
    .orderBy(roundSummaries.teeTime);
}

export async function countPlayedRounds(db: Database): Promise<number> {
  const [row] = await db.select({ roundCount: count() }).from(roundSummaries).where(IS_PLAYED);
  return row?.roundCount ?? 0;
}
