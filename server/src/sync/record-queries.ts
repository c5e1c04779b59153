import { isPublishableChange, setPublicationFields, SYNC_PAGE_SIZE } from '@niblick/domain';
import { and, eq, gt, sql } from 'drizzle-orm';

import { defineStatement, type Database } from '../db/client';
import { records, type RecordRow } from '../db/schema';
import { ApiError } from '../http/errors';
import type { StoredRecord } from './protocol';

const storedColumns = {
  ownerId: records.ownerId,
  version: records.version,
  change: records.change,
  reviewStatus: records.reviewStatus,
  reviewReason: records.reviewReason,
};

const selectByIds = defineStatement((db) =>
  db
    .select(storedColumns)
    .from(records)
    .where(sql`${records.id} = any(${sql.placeholder('ids')})`)
    .prepare('select_records_by_ids'),
);

const selectAfterCursor = defineStatement((db) =>
  db
    .select(storedColumns)
    .from(records)
    .where(
      and(
        eq(records.ownerId, sql.placeholder('userId')),
        gt(records.version, sql.placeholder('cursor')),
      ),
    )
    .orderBy(records.version)
    .limit(SYNC_PAGE_SIZE + 1)
    .prepare('select_records_after_cursor'),
);

// The rows arrive as one JSON parameter, so that one statement serves any number of them.
const upsertRows = defineStatement((db) =>
  db
    .insert(records)
    .select(
      sql`select *, case when "reviewStatus" = 'pending' then now() end, null
        from json_to_recordset(${sql.placeholder('rows')}) as pushed(
          id uuid, "ownerId" uuid, type record_type, version bigint, change json,
          "reviewStatus" review_status, "reviewReason" text)`,
    )
    .onConflictDoUpdate({
      target: records.id,
      set: {
        version: sql`excluded.version`,
        change: sql`excluded.change`,
        reviewStatus: sql`excluded.review_status`,
        reviewReason: sql`excluded.review_reason`,
        submittedAt: sql`case when excluded.review_status = ${records.reviewStatus}
          then ${records.submittedAt} else excluded.submitted_at end`,
        approvedAt: sql`case when excluded.review_status = 'approved' then ${records.approvedAt} end`,
      },
      setWhere: sql`${records.ownerId} = excluded.owner_id`,
    })
    .prepare('upsert_records'),
);

function toStoredRecord(row: Pick<RecordRow, keyof typeof storedColumns>): StoredRecord {
  const { ownerId, version, change, ...review } = row;
  return {
    ownerId,
    version,
    change: isPublishableChange(change) ? setPublicationFields(change, review) : change,
  };
}

function toRow(stored: StoredRecord): Omit<RecordRow, 'submittedAt' | 'approvedAt'> {
  const publication = isPublishableChange(stored.change) ? stored.change.record : null;
  return {
    ...stored,
    id: stored.change.id,
    type: stored.change.type,
    reviewStatus: publication?.reviewStatus ?? 'none',
    reviewReason: publication?.reviewReason ?? null,
  };
}

/** Finds records whoever owns them, so that the caller can refuse another user's ID. */
export async function findRecordsByIds(db: Database, ids: string[]): Promise<StoredRecord[]> {
  const rows = await selectByIds(db).execute({ ids });
  return rows.map(toStoredRecord);
}

/** Returns one page of the user's records above `cursor`, and one more if it exists. */
export async function findRecordsAfterCursor(
  db: Database,
  userId: string,
  cursor: number,
): Promise<StoredRecord[]> {
  const rows = await selectAfterCursor(db).execute({ userId, cursor });
  return rows.map(toStoredRecord);
}

export async function saveRecords(tx: Database, writes: StoredRecord[]): Promise<void> {
  const { rowCount } = await upsertRows(tx).execute({ rows: JSON.stringify(writes.map(toRow)) });
  if (rowCount !== writes.length) {
    // Another user took one of the IDs after it was looked up. A retry rejects only that change.
    throw new ApiError(409, 'conflict', 'Your changes weren’t saved yet. Try again.');
  }
}
