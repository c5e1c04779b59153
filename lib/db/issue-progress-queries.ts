import {
  calculateIssueMeasure,
  getFirstPracticeDate,
  isDriverOrWood,
  type Issue,
  ISSUE_MEASURES,
  type IssueHistory,
  PROGRESS_ROUND_COUNT,
  type Round,
} from '@niblick/domain';
import { and, eq, gt, isNotNull, lt, type SQL, sql } from 'drizzle-orm';

import { listClubs } from '@/lib/db/club-queries';
import type { Database } from '@/lib/db/local-database';
import { listIssuePracticeSessions } from '@/lib/db/practice-queries';
import { listLastPlayedRounds } from '@/lib/db/round-queries';
import { roundSummaries } from '@/lib/db/schema';

type MeasureInputs = Pick<IssueHistory, 'issue' | 'clubs'>;

/** Excludes the rounds whose summary shows that they lack the data for the issue's measure. */
function buildMeasureFilter({ issue, clubs }: MeasureInputs): SQL | undefined {
  if (issue.category === 'tee') {
    const clubIds = clubs.filter(isDriverOrWood).map((club) => club.id);
    return sql`EXISTS (SELECT 1 FROM json_each(${roundSummaries.teeClubIds}) WHERE value IN ${clubIds})`;
  }
  return ISSUE_MEASURES[issue.category].requiresPutts
    ? isNotNull(roundSummaries.totalPutts)
    : undefined;
}

/**
 * Returns the latest rounds that match `where`, enough to include `roundCount` with a measure. The
 * limit grows because a summary does not show every gap, such as no missed green to scramble from.
 */
async function listMeasuredRounds(
  db: Database,
  inputs: MeasureInputs,
  roundCount: number,
  where: SQL | undefined,
): Promise<Round[]> {
  const filter = and(eq(roundSummaries.isComplete, true), buildMeasureFilter(inputs), where);
  for (let limit = PROGRESS_ROUND_COUNT; ; limit *= 2) {
    const rounds = await listLastPlayedRounds(db, limit, filter);
    const measuredRounds = rounds.filter(
      (round) => calculateIssueMeasure(inputs.issue.category, round, inputs.clubs) !== null,
    );
    if (measuredRounds.length >= roundCount || rounds.length < limit) {
      return measuredRounds;
    }
  }
}

/** Reads only the rounds that can affect the issue's progress, optionally those before `teeTime`. */
export async function readIssueHistory(
  db: Database,
  issue: Issue,
  teeTime?: string,
): Promise<IssueHistory> {
  const inputs = { issue, clubs: await listClubs(db) };
  const sessions = await listIssuePracticeSessions(db, issue.id);
  const practiceDate = getFirstPracticeDate(sessions);
  const teeTimeFilter = teeTime === undefined ? undefined : lt(roundSummaries.teeTime, teeTime);
  const listRounds = (roundCount: number, dateFilter?: SQL): Promise<Round[]> =>
    listMeasuredRounds(db, inputs, roundCount, and(teeTimeFilter, dateFilter));

  if (practiceDate === null) {
    return { ...inputs, sessions, rounds: await listRounds(PROGRESS_ROUND_COUNT) };
  }
  const rounds = [
    ...(await listRounds(PROGRESS_ROUND_COUNT, lt(roundSummaries.date, practiceDate))),
    // A round on `practiceDate` can fall on either side, so all of them are read.
    ...(await listRounds(Infinity, eq(roundSummaries.date, practiceDate))),
    ...(await listRounds(PROGRESS_ROUND_COUNT, gt(roundSummaries.date, practiceDate))),
  ];
  return { ...inputs, sessions, rounds };
}
