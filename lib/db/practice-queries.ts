import type { PracticeSession } from '@niblick/domain';
import { between, desc, eq } from 'drizzle-orm';

import type { Database, RowRange } from '@/lib/db/local-database';
import { toEntity } from '@/lib/db/record-rows';
import { practiceSessions } from '@/lib/db/schema';

const LATEST_FIRST = [desc(practiceSessions.date), desc(practiceSessions.updatedAt)];

export async function findPracticeSession(
  db: Database,
  sessionId: string,
): Promise<PracticeSession | null> {
  const [row] = await db.select().from(practiceSessions).where(eq(practiceSessions.id, sessionId));
  return row === undefined ? null : toEntity(row);
}

export async function listPracticeSessions(
  db: Database,
  range: RowRange,
): Promise<PracticeSession[]> {
  const rows = await db
    .select()
    .from(practiceSessions)
    .orderBy(...LATEST_FIRST)
    .limit(range.limit)
    .offset(range.offset);
  return rows.map(toEntity);
}

/** Returns the sessions linked to the issue, latest first. */
export async function listIssuePracticeSessions(
  db: Database,
  issueId: string,
): Promise<PracticeSession[]> {
  const rows = await db
    .select()
    .from(practiceSessions)
    .where(eq(practiceSessions.issueId, issueId))
    .orderBy(...LATEST_FIRST);
  return rows.map(toEntity);
}

/** Both `YYYY-MM-DD` bounds are inclusive. */
export async function listPracticeSessionsBetween(
  db: Database,
  firstDate: string,
  lastDate: string,
): Promise<PracticeSession[]> {
  const rows = await db
    .select()
    .from(practiceSessions)
    .where(between(practiceSessions.date, firstDate, lastDate));
  return rows.map(toEntity);
}

export async function findLastUsedCurrency(db: Database): Promise<string | null> {
  const [row] = await db
    .select()
    .from(practiceSessions)
    .orderBy(desc(practiceSessions.updatedAt))
    .limit(1);
  return row?.record.currency ?? null;
}
