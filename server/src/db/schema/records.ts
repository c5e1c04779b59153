import { RECORD_TYPES, REVIEW_STATUSES, type SyncChange } from '@niblick/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  json,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { timestampColumn } from './columns';
import { users } from './users';

export const recordType = pgEnum('record_type', RECORD_TYPES);
export const reviewStatus = pgEnum('review_status', REVIEW_STATUSES);

/** Every user's rounds, practice sessions, clubs and issues. */
export const records = pgTable(
  'records',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    type: recordType().notNull(),
    /** The owner's `syncVersion` at the last write. Devices pull the rows above their cursor. */
    version: bigint({ mode: 'number' }).notNull(),
    /** The merged record, or its tombstone. The review columns override its review fields. */
    change: json().$type<SyncChange>().notNull(),
    reviewStatus: reviewStatus().notNull().default('none'),
    reviewReason: text(),
    /** When `reviewStatus` last became pending. */
    submittedAt: timestampColumn(),
    /** Null unless `reviewStatus` is approved. */
    approvedAt: timestampColumn(),
  },
  (table) => [
    uniqueIndex().on(table.ownerId, table.version),
    index('records_feed_index')
      .on(table.approvedAt, table.id)
      .where(sql`${table.reviewStatus} = 'approved'`),
    index('records_owner_feed_index')
      .on(table.ownerId, table.approvedAt, table.id)
      .where(sql`${table.reviewStatus} = 'approved'`),
    index('records_review_queue_index')
      .on(table.submittedAt, table.id)
      .where(sql`${table.reviewStatus} = 'pending'`),
  ],
);

export type RecordRow = typeof records.$inferSelect;

/** The rounds that have earned points. `roundId` is no foreign key: an award outlives its round. */
export const pointAwards = pgTable(
  'point_awards',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    roundId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.roundId] })],
);

/** Always one row. Every new record version is above `version`; see sync/version.ts. */
export const versionFloor = pgTable('version_floor', {
  version: bigint({ mode: 'number' }).notNull(),
});
