import { REPORT_REASONS, REPORT_TARGET_TYPES } from '@niblick/domain';
import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { binaryColumn, timestampColumn } from './columns';
import { users } from './users';

export const reportTargetType = pgEnum('report_target_type', REPORT_TARGET_TYPES);
export const reportReason = pgEnum('report_reason', REPORT_REASONS);
export const reportStatus = pgEnum('report_status', ['open', 'closed']);
export const moderationActionType = pgEnum('moderation_action_type', [
  'approve_record',
  'reject_record',
  'dismiss_report',
  'hide_post',
  'hide_message',
  'reset_profile',
  'suspend_user',
  'reinstate_user',
]);

/** The `reported…` columns are a copy of the content at the time of the report. */
export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    targetType: reportTargetType().notNull(),
    targetId: uuid().notNull(),
    /** The owner of the profile, or the author of the post or message. */
    targetUserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    reason: reportReason().notNull(),
    note: text().notNull(),
    reportedName: text().notNull(),
    reportedAvatar: binaryColumn(),
    /** Null for a profile. */
    reportedText: text(),
    status: reportStatus().notNull().default('open'),
    createdAt: timestampColumn().notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex('reports_open_target_index')
      .on(table.targetId, table.targetType, table.reporterId)
      .where(sql`${table.status} = 'open'`),
    index().on(table.status, table.createdAt, table.id),
    index().on(table.reporterId),
    index().on(table.targetUserId),
  ],
);

export type ReportRow = typeof reports.$inferSelect;

/** The audit log. */
export const moderationActions = pgTable(
  'moderation_actions',
  {
    id: uuid().primaryKey().defaultRandom(),
    type: moderationActionType().notNull(),
    moderatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    targetUserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The record, post, message or profile that the action concerned. */
    targetId: uuid().notNull(),
    reason: text(),
    createdAt: timestampColumn().notNull().defaultNow(),
  },
  (table) => [
    index().on(table.createdAt, table.id),
    index().on(table.moderatorId),
    index().on(table.targetUserId),
  ],
);

export type ModerationActionRow = typeof moderationActions.$inferSelect;
export type ModerationActionType = ModerationActionRow['type'];
