import type { Page } from '@niblick/domain';
import { desc, eq, getTableColumns } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Database } from '../db/client';
import { moderationActions, users, type ModerationActionRow } from '../db/schema';
import { createPage, isBeforeCursor, type PageQuery } from '../http/pagination';
import { profileSummaryColumns, type ProfileSummaryRow } from '../social/profiles';

export interface AuditEntry extends ModerationActionRow {
  /** Null once the moderator's account is deleted. */
  moderatorEmail: string | null;
  targetUser: ProfileSummaryRow;
}

const moderators = alias(users, 'moderators');

export async function recordAction(
  tx: Database,
  action: typeof moderationActions.$inferInsert,
): Promise<void> {
  await tx.insert(moderationActions).values(action);
}

export async function listAuditEntries(
  db: Database,
  { cursor, limit }: PageQuery,
): Promise<Page<AuditEntry>> {
  const rows = await db
    .select({
      ...getTableColumns(moderationActions),
      moderatorEmail: moderators.email,
      targetUser: profileSummaryColumns,
    })
    .from(moderationActions)
    .innerJoin(users, eq(users.id, moderationActions.targetUserId))
    .leftJoin(moderators, eq(moderators.id, moderationActions.moderatorId))
    .where(isBeforeCursor(moderationActions.createdAt, moderationActions.id, cursor))
    .orderBy(desc(moderationActions.createdAt), desc(moderationActions.id))
    .limit(limit + 1);
  return createPage(rows, limit, ({ createdAt, id }) => ({ time: createdAt, id }));
}
