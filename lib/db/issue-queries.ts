import type { Issue } from '@niblick/domain';
import { count, desc, eq, inArray, ne, type SQL } from 'drizzle-orm';

import type { Database } from '@/lib/db/local-database';
import { toEntity } from '@/lib/db/record-rows';
import type { RoundSummary } from '@/lib/db/round-summary';
import { issues, practiceSessions, roundSummaries } from '@/lib/db/schema';

export type IssueSummary = { issue: Issue; sessionCount: number };

export async function findIssue(db: Database, issueId: string): Promise<Issue | null> {
  const [row] = await db.select().from(issues).where(eq(issues.id, issueId));
  return row === undefined ? null : toEntity(row);
}

export async function findIssueSourceRound(
  db: Database,
  issueId: string,
): Promise<RoundSummary | null> {
  const sourceRoundId = db
    .select({ id: issues.sourceRoundId })
    .from(issues)
    .where(eq(issues.id, issueId));
  const [round] = await db
    .select()
    .from(roundSummaries)
    .where(inArray(roundSummaries.id, sourceRoundId));
  return round ?? null;
}

/** Returns the issues that match `where`, newest first. */
export async function listIssueSummaries(db: Database, where?: SQL): Promise<IssueSummary[]> {
  const rows = await db
    .select({ id: issues.id, record: issues.record, sessionCount: count(practiceSessions.issueId) })
    .from(issues)
    .leftJoin(practiceSessions, eq(practiceSessions.issueId, issues.id))
    .where(where)
    .groupBy(issues.id)
    .orderBy(desc(issues.createdAt));
  return rows.map((row) => ({ issue: toEntity(row), sessionCount: row.sessionCount }));
}

export function listActiveIssueSummaries(db: Database): Promise<IssueSummary[]> {
  return listIssueSummaries(db, ne(issues.stage, 'overcome'));
}

export function listRoundIssueSummaries(db: Database, roundId: string): Promise<IssueSummary[]> {
  return listIssueSummaries(db, eq(issues.sourceRoundId, roundId));
}
