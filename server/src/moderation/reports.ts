import { REPORT_REASON_LABELS, type Page } from '@niblick/domain';
import { and, eq, getTableColumns, isNotNull, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { lockUsers } from '../account/service';
import { runTransaction, type Database } from '../db/client';
import { reports, users, type ReportRow } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { createPage, isAfterCursor, type PageQuery } from '../http/pagination';
import { recordAction } from './audit-log';
import { applySanction, type Sanction } from './sanctions';

export interface OpenReport extends Omit<ReportRow, 'reportedAvatar'> {
  hasReportedAvatar: boolean;
  reporterName: string;
  targetFriendId: string;
  isTargetSuspended: boolean;
}

const reporters = alias(users, 'reporters');
const { reportedAvatar, ...reportColumns } = getTableColumns(reports);

export const isOpenReport = eq(reports.status, 'open');

function requireOpenReport<Report>([report]: Report[]): Report {
  if (report === undefined) {
    throw new ApiError(404, 'not_found', 'This report has already been closed.');
  }
  return report;
}

function findOpenReports(
  db: Database,
  condition: SQL | undefined,
  limit: number,
): Promise<OpenReport[]> {
  return db
    .select({
      ...reportColumns,
      hasReportedAvatar: isNotNull(reportedAvatar).mapWith(Boolean),
      reporterName: reporters.displayName,
      targetFriendId: users.friendId,
      isTargetSuspended: isNotNull(users.suspendedAt).mapWith(Boolean),
    })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.targetUserId))
    .innerJoin(reporters, eq(reporters.id, reports.reporterId))
    .where(and(isOpenReport, condition))
    .orderBy(reports.createdAt, reports.id)
    .limit(limit);
}

export async function getOpenReport(db: Database, reportId: string): Promise<OpenReport> {
  return requireOpenReport(await findOpenReports(db, eq(reports.id, reportId), 1));
}

/** Oldest first. */
export async function listOpenReports(
  db: Database,
  { cursor, limit }: PageQuery,
): Promise<Page<OpenReport>> {
  const isOnPage = isAfterCursor(reports.createdAt, reports.id, cursor);
  const rows = await findOpenReports(db, isOnPage, limit + 1);
  return createPage(rows, limit, ({ createdAt, id }) => ({ time: createdAt, id }));
}

export async function findReportedAvatar(
  db: Database,
  reportId: string,
): Promise<Buffer | undefined> {
  const [report] = await db
    .select({ reportedAvatar })
    .from(reports)
    .where(eq(reports.id, reportId));
  return report?.reportedAvatar ?? undefined;
}

/** Closes the report and applies `sanctions`. With no sanction, the report is dismissed. */
export async function closeReport(
  { db, pool, realtime }: Dependencies,
  moderatorId: string,
  reportId: string,
  sanctions: Sanction[],
): Promise<void> {
  const isSuspension = sanctions.includes('suspend_user');

  const { reporterId, targetUserId } = await getOpenReport(db, reportId);

  await runTransaction(pool, async (tx) => {
    // An account deletion locks the user and then the report. The same order prevents a deadlock.
    await lockUsers(tx, [reporterId, targetUserId]);
    const closedReports = await tx
      .update(reports)
      .set({ status: 'closed', reportedAvatar: null })
      .where(and(eq(reports.id, reportId), isOpenReport))
      .returning();
    const report = requireOpenReport(closedReports);
    if (isSuspension && targetUserId === moderatorId) {
      throw new ApiError(403, 'forbidden', 'You can’t suspend your own account.');
    }

    const action = {
      moderatorId,
      targetUserId,
      targetId: report.targetId,
      reason: REPORT_REASON_LABELS[report.reason],
    };
    if (sanctions.length === 0) {
      await recordAction(tx, { ...action, type: 'dismiss_report' });
    }
    for (const sanction of sanctions) {
      await applySanction(tx, report, sanction);
      await recordAction(tx, { ...action, type: sanction });
    }
  });

  if (isSuspension) {
    await realtime.emitContactEnded(targetUserId, null);
  }
}
