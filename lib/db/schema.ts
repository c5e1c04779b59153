import type {
  ClubRecord,
  Deletion,
  HoleCount,
  IssueRecord,
  IssueStage,
  PracticeRecord,
  ReviewStatus,
  RoundRecord,
  RoundStage,
  SyncChange,
} from '@niblick/domain';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// Each `record` column holds the synced record. Every other column of a record table is derived
// from it for filtering and sorting.

export const rounds = sqliteTable('rounds', {
  id: text().primaryKey(),
  record: text({ mode: 'json' }).$type<RoundRecord>().notNull(),
});

/** One narrow row per round, so that lists and totals never read the holes. */
export const roundSummaries = sqliteTable('round_summaries', {
  id: text().primaryKey(),
  course: text().notNull(),
  courseKey: text().notNull(),
  teeTime: text().notNull(),
  timeZone: text().notNull(),
  /** The `YYYY-MM-DD` date at the course. */
  date: text().notNull(),
  holeCount: integer().$type<HoleCount>().notNull(),
  firstHoleNumber: integer().notNull(),
  stage: text().$type<RoundStage>().notNull(),
  isPlayed: integer({ mode: 'boolean' }).notNull(),
  isComplete: integer({ mode: 'boolean' }).notNull(),
  /** The round has both a course rating and a slope rating. */
  isRated: integer({ mode: 'boolean' }).notNull(),
  scoredHoleCount: integer().notNull(),
  totalStrokes: integer().notNull(),
  totalPutts: integer(),
  scoreToPar: integer().notNull(),
  par3StrokeCount: integer().notNull(),
  par3HoleCount: integer().notNull(),
  par4StrokeCount: integer().notNull(),
  par4HoleCount: integer().notNull(),
  par5StrokeCount: integer().notNull(),
  par5HoleCount: integer().notNull(),
  packItemCount: integer().notNull(),
  packedItemCount: integer().notNull(),
  publish: integer({ mode: 'boolean' }).notNull(),
  reviewStatus: text().$type<ReviewStatus>().notNull(),
  teeClubIds: text({ mode: 'json' }).$type<string[]>().notNull(),
});

export const practiceSessions = sqliteTable('practice_sessions', {
  id: text().primaryKey(),
  date: text().notNull(),
  issueId: text(),
  updatedAt: text().notNull(),
  record: text({ mode: 'json' }).$type<PracticeRecord>().notNull(),
});

export const clubs = sqliteTable('clubs', {
  id: text().primaryKey(),
  record: text({ mode: 'json' }).$type<ClubRecord>().notNull(),
});

export const issues = sqliteTable('issues', {
  id: text().primaryKey(),
  stage: text().$type<IssueStage>().notNull(),
  sourceRoundId: text(),
  createdAt: text().notNull(),
  record: text({ mode: 'json' }).$type<IssueRecord>().notNull(),
});

export const RECORD_TABLES = {
  round: rounds,
  practice: practiceSessions,
  club: clubs,
  issue: issues,
};

/** The last deletion of each record, to upload again if the server loses it. */
export const tombstones = sqliteTable('tombstones', {
  id: text().primaryKey(),
  change: text({ mode: 'json' }).$type<Deletion>().notNull(),
});

/** The latest unsynced change of each record. A later change replaces the row, with a new `revision`. */
export const outbox = sqliteTable('outbox', {
  revision: integer().primaryKey({ autoIncrement: true }),
  recordId: text().notNull(),
  rejectionMessage: text(),
  change: text({ mode: 'json' }).$type<SyncChange>().notNull(),
});

/** Always one row. */
export const syncState = sqliteTable('sync_state', {
  cursor: integer().notNull(),
  accountVersion: integer().notNull(),
  lastSyncedAt: text(),
});
