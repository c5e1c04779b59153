import { isNotNull, sql } from 'drizzle-orm';
import { bigint, check, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { bigintRangesColumn, timestampColumn } from './columns';

export const userRole = pgEnum('user_role', ['golfer', 'moderator']);

/** An account and its profile, under one ID. Every table with a user's data cascades from here. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    /** Null until the first reset. After a restore, it shows which of two passwords is the newer. */
    passwordResetAt: timestampColumn(),
    displayName: text().notNull(),
    friendId: text().notNull().unique('users_friend_id_unique'),
    /** Changes with each upload, so that an avatar URL can be cached indefinitely. */
    avatarId: uuid().unique('users_avatar_id_unique'),
    points: integer().notNull(),
    role: userRole().notNull().default('golfer'),
    suspendedAt: timestampColumn(),
    /** A password reset increments it, which revokes the access tokens that carry the old value. */
    tokenVersion: integer().notNull().default(0),
    /** The highest version among this user's records. */
    syncVersion: bigint({ mode: 'number' }).notNull().default(0),
    /** The ranges that `syncVersion` has jumped over. This database issued no version in them. */
    skippedVersions: bigintRangesColumn().notNull().default('{}'),
    /** The number of this user's rows in `records`. */
    recordCount: integer().notNull().default(0),
    createdAt: timestampColumn().notNull().defaultNow(),
  },
  (table) => [
    check('users_points_not_negative', sql`${table.points} >= 0`),
    index('users_suspended_index')
      .on(table.suspendedAt, table.id)
      .where(isNotNull(table.suspendedAt)),
  ],
);

export type UserRow = typeof users.$inferSelect;

/** All that remains of a deleted account, so that its other devices can learn of the deletion. */
export const deletedAccounts = pgTable('deleted_accounts', {
  keyHash: text().primaryKey(),
});
