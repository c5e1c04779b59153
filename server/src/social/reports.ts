import type { CreateReportRequest } from '@niblick/domain';
import { and, eq, not, or, sql } from 'drizzle-orm';

import type { Database } from '../db/client';
import { avatars, boardPosts, messages, records, reports, users } from '../db/schema';
import { ApiError, requireFound } from '../http/errors';
import { getVisibleProfile } from './profiles';
import { isBoardVisibleTo } from './visibility';

interface ReportTarget {
  userId: string;
  text: string | null;
}

async function findPostTarget(
  db: Database,
  reporterId: string,
  postId: string,
): Promise<ReportTarget | undefined> {
  const [post] = await db
    .select({ userId: boardPosts.authorId, text: boardPosts.text })
    .from(boardPosts)
    .innerJoin(records, eq(records.id, boardPosts.recordId))
    .innerJoin(users, eq(users.id, records.ownerId))
    .where(and(eq(boardPosts.id, postId), not(boardPosts.hidden), isBoardVisibleTo(reporterId)));
  return post;
}

async function findMessageTarget(
  db: Database,
  reporterId: string,
  messageId: string,
): Promise<ReportTarget | undefined> {
  const isMember = or(eq(messages.senderId, reporterId), eq(messages.recipientId, reporterId));
  const [message] = await db
    .select()
    .from(messages)
    .where(and(eq(messages.id, messageId), not(messages.hidden), isMember));
  if (!message) {
    return undefined;
  }
  const text = message.callOutcome ? `Video call (${message.callOutcome})` : message.text;
  return { userId: message.senderId, text };
}

async function findTarget(
  db: Database,
  reporterId: string,
  { targetType, targetId }: CreateReportRequest,
): Promise<ReportTarget | undefined> {
  switch (targetType) {
    case 'profile':
      return { userId: targetId, text: null };
    case 'post':
      return findPostTarget(db, reporterId, targetId);
    case 'message':
      return findMessageTarget(db, reporterId, targetId);
  }
}

/**
 * Stores a report with a copy of what the reporter sees, and returns its ID. Reporting a target
 * again while the report is open updates only the reason, and the note if there is a new one.
 */
export async function createReport(
  db: Database,
  reporterId: string,
  request: CreateReportRequest,
): Promise<{ id: string }> {
  const target = requireFound(await findTarget(db, reporterId, request));
  const profile = await getVisibleProfile(db, reporterId, target.userId);
  if (profile.id === reporterId) {
    throw new ApiError(400, 'invalid_request', 'You can’t report yourself.');
  }
  const [avatar] = await db.select().from(avatars).where(eq(avatars.userId, profile.id));

  const [report] = await db
    .insert(reports)
    .values({
      ...request,
      reporterId,
      targetUserId: profile.id,
      reportedName: profile.displayName,
      reportedAvatar: avatar?.image,
      reportedText: target.text,
    })
    .onConflictDoUpdate({
      target: [reports.targetId, reports.targetType, reports.reporterId],
      targetWhere: sql`${reports.status} = 'open'`,
      set: { reason: request.reason, note: request.note || undefined },
    })
    .returning({ id: reports.id });
  return requireFound(report);
}
