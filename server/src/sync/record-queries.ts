import { isPublishableChange, setPublicationFields, SYNC_PAGE_SIZE } from '@niblick/domain';
import { and, eq, gt, sql } from 'drizzle-orm';

import { requireUserRow } from '../account/service';
import { isActiveUserSql, type AccessClaims } from '../auth/access-token';
import { defineStatement, type Database } from '../db/client';
import { records, users, type RecordRow } from '../db/schema';
import type { StoredRecord } from './protocol';
import { baseVersionSql } from './version';

export interface SyncSnapshot {
  version: number;
  baseVersion: number;
  isDeviceVersionSkipped: boolean;
  recordCount: number;
  points: number;
  storedRecords: StoredRecord[];
}

const storedColumns = {
  ownerId: records.ownerId,
  version: records.version,
  change: records.change,
  reviewStatus: records.reviewStatus,
  reviewReason: records.reviewReason,
};

const selectSnapshot = defineStatement((db) =>
  db
    .select({
      account: {
        version: users.syncVersion,
        baseVersion: baseVersionSql,
        isDeviceVersionSkipped: sql<boolean>`${users.skippedVersions} @> ${sql.placeholder('deviceVersion')}::bigint`,
        recordCount: users.recordCount,
        points: users.points,
      },
      record: storedColumns,
    })
    .from(users)
    .leftJoin(records, sql`${records.id} = any(${sql.placeholder('recordIds')})`)
    .where(isActiveUserSql)
    .prepare('select_sync_snapshot'),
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

function toStoredRecord(row: Pick<RecordRow, keyof typeof storedColumns>): StoredRecord {
  const { ownerId, version, change, ...review } = row;
  return {
    ownerId,
    version,
    change: isPublishableChange(change) ? setPublicationFields(change, review) : change,
  };
}

/**
 * Reads the state of the account, and the records with `recordIds`, at one instant. The
 * records may belong to anyone, so that the caller can reject another user's ID. Throws a 401
 * ApiError if `claims` no longer give access.
 */
export async function getSyncSnapshot(
  db: Database,
  claims: AccessClaims,
  deviceVersion: number,
  recordIds: string[],
): Promise<SyncSnapshot> {
  const rows = await selectSnapshot(db).execute({ ...claims, deviceVersion, recordIds });
  const { account } = requireUserRow(rows);
  const storedRecords = rows.flatMap(({ record }) => (record ? [toStoredRecord(record)] : []));
  return { ...account, storedRecords };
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
