import { type Deletion, isDeletion, type RecordChange, type SyncChange } from '@niblick/domain';
import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/lib/db/local-database';
import { summarizeRound } from '@/lib/db/round-summary';
import {
  clubs,
  issues,
  practiceSessions,
  RECORD_TABLES,
  rounds,
  roundSummaries,
  tombstones,
} from '@/lib/db/schema';

/** Joins a row's `id` and `record` into a Round, PracticeSession, Club or Issue. */
export function toEntity<Fields>(row: { id: string; record: Fields }): Fields & { id: string } {
  return { id: row.id, ...row.record };
}

async function upsertRows<Table extends SQLiteTable & { id: SQLiteColumn }>(
  db: Database,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const insertedValues: Record<string, SQL> = {};
  for (const columnKey of Object.keys(getTableColumns(table))) {
    insertedValues[columnKey] = sql`excluded.${sql.identifier(toSnakeCase(columnKey))}`;
  }
  await db
    .insert<SQLiteTable>(table)
    .values(rows)
    .onConflictDoUpdate({ target: table.id, set: insertedValues });
}

async function upsertRecords(db: Database, changes: RecordChange[]): Promise<void> {
  const roundChanges = changes.filter((change) => change.type === 'round');
  await upsertRows(db, rounds, roundChanges);
  await upsertRows(db, roundSummaries, roundChanges.map(toEntity).map(summarizeRound));

  const practiceRows = changes
    .filter((change) => change.type === 'practice')
    .map(({ id, record }) => ({
      id,
      record,
      date: record.date,
      issueId: record.issueId,
      updatedAt: record.updatedAt,
    }));
  await upsertRows(db, practiceSessions, practiceRows);

  const clubChanges = changes.filter((change) => change.type === 'club');
  await upsertRows(db, clubs, clubChanges);

  const issueRows = changes
    .filter((change) => change.type === 'issue')
    .map(({ id, record }) => ({
      id,
      record,
      stage: record.stage,
      sourceRoundId: record.sourceRoundId,
      createdAt: record.createdAt,
    }));
  await upsertRows(db, issues, issueRows);
}

async function deleteRecord(db: Database, deletion: Deletion): Promise<void> {
  const { type, id } = deletion;
  const table = RECORD_TABLES[type];
  await db.delete(table).where(eq(table.id, id));
  if (type === 'round') {
    await db.delete(roundSummaries).where(eq(roundSummaries.id, id));
  }
  await upsertRows(db, tombstones, [{ id, change: deletion }]);
}

/** Writes `changes`, at most one per record, to the record tables. */
export async function storeChanges(db: Database, changes: SyncChange[]): Promise<void> {
  const recordChanges: RecordChange[] = [];
  for (const change of changes) {
    if (isDeletion(change)) {
      await deleteRecord(db, change);
    } else {
      recordChanges.push(change);
    }
  }
  await upsertRecords(db, recordChanges);
}
