/**
 * Migration N takes the file from `user_version` N to N + 1. Released entries never change: append
 * a new one, and keep schema.ts equal to the result.
 */
export const MIGRATIONS: string[] = [
  `
  CREATE TABLE rounds (id TEXT PRIMARY KEY, record TEXT NOT NULL);

  CREATE TABLE round_summaries (
    id TEXT PRIMARY KEY,
    course TEXT NOT NULL,
    course_key TEXT NOT NULL,
    tee_time TEXT NOT NULL,
    time_zone TEXT NOT NULL,
    date TEXT NOT NULL,
    hole_count INTEGER NOT NULL,
    first_hole_number INTEGER NOT NULL,
    stage TEXT NOT NULL,
    is_played INTEGER NOT NULL,
    is_complete INTEGER NOT NULL,
    is_rated INTEGER NOT NULL,
    scored_hole_count INTEGER NOT NULL,
    total_strokes INTEGER NOT NULL,
    total_putts INTEGER,
    score_to_par INTEGER NOT NULL,
    par3_stroke_count INTEGER NOT NULL,
    par3_hole_count INTEGER NOT NULL,
    par4_stroke_count INTEGER NOT NULL,
    par4_hole_count INTEGER NOT NULL,
    par5_stroke_count INTEGER NOT NULL,
    par5_hole_count INTEGER NOT NULL,
    pack_item_count INTEGER NOT NULL,
    packed_item_count INTEGER NOT NULL,
    publish INTEGER NOT NULL,
    review_status TEXT NOT NULL,
    tee_club_ids TEXT NOT NULL
  );
  CREATE INDEX round_summaries_by_tee_time ON round_summaries (is_played, tee_time, id);
  CREATE INDEX round_summaries_by_score ON round_summaries (is_complete, hole_count, total_strokes, tee_time);
  CREATE INDEX round_summaries_by_course ON round_summaries (course_key, tee_time, course);
  CREATE INDEX round_summaries_by_date ON round_summaries (date, tee_time);

  CREATE TABLE practice_sessions (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    issue_id TEXT,
    updated_at TEXT NOT NULL,
    record TEXT NOT NULL
  );
  CREATE INDEX practice_sessions_by_date ON practice_sessions (date, updated_at);
  CREATE INDEX practice_sessions_by_issue ON practice_sessions (issue_id, date);

  CREATE TABLE clubs (id TEXT PRIMARY KEY, record TEXT NOT NULL);

  CREATE TABLE issues (
    id TEXT PRIMARY KEY,
    stage TEXT NOT NULL,
    source_round_id TEXT,
    created_at TEXT NOT NULL,
    record TEXT NOT NULL
  );

  CREATE TABLE outbox (
    revision INTEGER PRIMARY KEY AUTOINCREMENT,
    record_id TEXT NOT NULL UNIQUE ON CONFLICT REPLACE,
    rejection_message TEXT,
    change TEXT NOT NULL
  );

  CREATE TABLE sync_state (cursor INTEGER NOT NULL, last_synced_at TEXT);
  INSERT INTO sync_state (cursor) VALUES (0);
  `,
  `
  CREATE TABLE tombstones (id TEXT PRIMARY KEY, change TEXT NOT NULL);
  ALTER TABLE sync_state ADD COLUMN account_version INTEGER NOT NULL DEFAULT 0;
  `,
];
