import assert from 'node:assert';

import { sharedRecordKeySchema, type Page, type ReportTargetType } from '@niblick/domain';
import { and, desc, eq, isNotNull, isNull } from 'drizzle-orm';
import type { Pool } from 'pg';

import { runTransaction, type Database } from '../db/client';
import { avatars, boardPosts, messages, records, users, type ReportRow } from '../db/schema';
import { ApiError } from '../http/errors';
import { createPage, isBeforeCursor, type PageQuery } from '../http/pagination';
import { publishToUsers } from '../realtime/publish';
import { publishAccountRemoval } from '../social/account-removal';
import { publicProfileColumns, type PublicProfileRow } from '../social/profiles';
import { recordAction } from './audit-log';

export const SANCTIONS = ['hide_post', 'hide_message', 'reset_profile', 'suspend_user'] as const;
export const RESET_DISPLAY_NAME = 'Golfer';

export type Sanction = (typeof SANCTIONS)[number];

export const SANCTIONS_BY_TARGET_TYPE: Record<ReportTargetType, Sanction[]> = {
  post: ['hide_post', 'reset_profile', 'suspend_user'],
  message: ['hide_message', 'reset_profile', 'suspend_user'],
  profile: ['reset_profile', 'suspend_user'],
};

export interface SuspendedUser extends PublicProfileRow {
  suspendedAt: Date;
}

async function hidePost(tx: Database, postId: string): Promise<void> {
  const [board] = await tx
    .update(boardPosts)
    .set({ hidden: true })
    .from(records)
    .where(and(eq(boardPosts.id, postId), eq(records.id, boardPosts.recordId)))
    .returning({ ownerId: records.ownerId, type: records.type, id: records.id });
  if (board) {
    const record = sharedRecordKeySchema.parse(board);
    await publishToUsers(tx, [board.ownerId], { type: 'board:changed', record });
  }
}

async function hideMessage(tx: Database, messageId: string): Promise<void> {
  const [message] = await tx
    .update(messages)
    .set({ hidden: true })
    .where(eq(messages.id, messageId))
    .returning();
  if (message) {
    const { senderId, recipientId, threadId } = message;
    await publishToUsers(tx, [senderId, recipientId], {
      type: 'message:hidden',
      threadId,
      messageId,
    });
  }
}

async function resetProfile(tx: Database, userId: string): Promise<void> {
  await tx
    .update(users)
    .set({ displayName: RESET_DISPLAY_NAME, avatarId: null })
    .where(eq(users.id, userId));
  await tx.delete(avatars).where(eq(avatars.userId, userId));
  await publishToUsers(tx, [userId], { type: 'profile:changed' });
}

async function suspendUser(tx: Database, userId: string): Promise<void> {
  await tx
    .update(users)
    .set({ suspendedAt: new Date() })
    .where(and(eq(users.id, userId), isNull(users.suspendedAt)));
  await publishAccountRemoval(tx, userId);
}

export async function applySanction(
  tx: Database,
  report: ReportRow,
  sanction: Sanction,
): Promise<void> {
  if (!SANCTIONS_BY_TARGET_TYPE[report.targetType].includes(sanction)) {
    throw new ApiError(
      400,
      'invalid_request',
      `That action doesn’t apply to a ${report.targetType}.`,
    );
  }
  switch (sanction) {
    case 'hide_post':
      return hidePost(tx, report.targetId);
    case 'hide_message':
      return hideMessage(tx, report.targetId);
    case 'reset_profile':
      return resetProfile(tx, report.targetUserId);
    case 'suspend_user':
      return suspendUser(tx, report.targetUserId);
  }
}

export function reinstateUser(pool: Pool, moderatorId: string, userId: string): Promise<void> {
  return runTransaction(pool, async (tx) => {
    const { rowCount } = await tx
      .update(users)
      .set({ suspendedAt: null })
      .where(and(eq(users.id, userId), isNotNull(users.suspendedAt)));
    if (rowCount === 0) {
      throw new ApiError(404, 'not_found', 'This account is no longer suspended.');
    }
    await recordAction(tx, {
      type: 'reinstate_user',
      moderatorId,
      targetUserId: userId,
      targetId: userId,
    });
  });
}

export async function listSuspendedUsers(
  db: Database,
  { cursor, limit }: PageQuery,
): Promise<Page<SuspendedUser>> {
  const rows = await db
    .select({ ...publicProfileColumns, suspendedAt: users.suspendedAt })
    .from(users)
    .where(and(isNotNull(users.suspendedAt), isBeforeCursor(users.suspendedAt, users.id, cursor)))
    .orderBy(desc(users.suspendedAt), desc(users.id))
    .limit(limit + 1);
  const suspendedUsers = rows.map(({ suspendedAt, ...profile }) => {
    assert(suspendedAt, `suspended user ${profile.id} must have suspendedAt`);
    return { ...profile, suspendedAt };
  });
  return createPage(suspendedUsers, limit, ({ suspendedAt, id }) => ({ time: suspendedAt, id }));
}
