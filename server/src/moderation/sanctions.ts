import { sharedRecordKeySchema, type ReportTargetType } from '@niblick/domain';
import { and, eq } from 'drizzle-orm';

import type { Database } from '../db/client';
import { avatars, boardPosts, messages, records, users, type ReportRow } from '../db/schema';
import { ApiError } from '../http/errors';
import { publishToUsers } from '../realtime/publish';
import { suspendUser } from './suspensions';

export const SANCTIONS = ['hide_post', 'hide_message', 'reset_profile', 'suspend_user'] as const;
export const RESET_DISPLAY_NAME = 'Golfer';

export type Sanction = (typeof SANCTIONS)[number];

export const SANCTIONS_BY_TARGET_TYPE: Record<ReportTargetType, Sanction[]> = {
  post: ['hide_post', 'reset_profile', 'suspend_user'],
  message: ['hide_message', 'reset_profile', 'suspend_user'],
  profile: ['reset_profile', 'suspend_user'],
};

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
