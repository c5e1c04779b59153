import assert from 'node:assert';

import type { Page } from '@niblick/domain';
import { and, desc, eq, isNotNull, isNull } from 'drizzle-orm';
import type { Pool } from 'pg';

import { runTransaction, type Database } from '../db/client';
import { users } from '../db/schema';
import { ApiError } from '../http/errors';
import { createPage, isBeforeCursor, type PageQuery } from '../http/pagination';
import { publishAccountRemoval } from '../social/account-removal';
import { profileSummaryColumns, type ProfileSummaryRow } from '../social/profiles';
import { recordAction } from './audit-log';

export interface SuspendedUser extends ProfileSummaryRow {
  suspendedAt: Date;
}

export async function suspendUser(tx: Database, userId: string): Promise<void> {
  await tx
    .update(users)
    .set({ suspendedAt: new Date() })
    .where(and(eq(users.id, userId), isNull(users.suspendedAt)));
  await publishAccountRemoval(tx, userId);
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
    .select({ ...profileSummaryColumns, suspendedAt: users.suspendedAt })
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
