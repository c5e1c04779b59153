import assert from 'node:assert';

import {
  getSharedContent,
  type FeedQuery,
  type Page,
  type SharedRecord,
  type SharedRecordType,
} from '@niblick/domain';
import { and, desc, eq, type SQL } from 'drizzle-orm';

import type { Database } from '../db/client';
import { records, users } from '../db/schema';
import { createPage, isBeforeCursor, type PageQuery } from '../http/pagination';
import { getPostCountColumn } from './posts';
import { getSocialProfileColumns, getVisibleProfile, toSocialProfile } from './profiles';
import { hasFollow, isRecordSharedWith } from './visibility';

async function findSharedRecords(
  db: Database,
  viewerId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<SharedRecord[]> {
  const rows = await db
    .select({
      id: records.id,
      change: records.change,
      approvedAt: records.approvedAt,
      owner: getSocialProfileColumns(viewerId),
      postCount: getPostCountColumn(viewerId),
    })
    .from(records)
    .innerJoin(users, eq(users.id, records.ownerId))
    .where(and(condition, isRecordSharedWith(viewerId)))
    .orderBy(desc(records.approvedAt), desc(records.id))
    .limit(limit);

  return rows.map(({ id, change, approvedAt, owner, postCount }) => {
    assert(approvedAt, `approved record ${id} must have approvedAt`);
    return {
      ...getSharedContent(change),
      id,
      owner: toSocialProfile(owner),
      approvedAt: approvedAt.toISOString(),
      postCount,
    };
  });
}

/** Returns undefined if the record is missing or hidden from `viewerId`. */
export async function findSharedRecord(
  db: Database,
  viewerId: string,
  type: SharedRecordType,
  id: string,
): Promise<SharedRecord | undefined> {
  const condition = and(eq(records.id, id), eq(records.type, type));
  const [record] = await findSharedRecords(db, viewerId, condition, 1);
  return record;
}

export async function listSharedRecords(
  db: Database,
  viewerId: string,
  { scope, ownerId, cursor, limit }: FeedQuery & PageQuery,
): Promise<Page<SharedRecord>> {
  const conditions = [isBeforeCursor(records.approvedAt, records.id, cursor)];
  if (scope === 'following') {
    conditions.push(hasFollow(viewerId, records.ownerId));
  }
  if (ownerId !== undefined) {
    const owner = await getVisibleProfile(db, viewerId, ownerId);
    conditions.push(eq(records.ownerId, owner.id));
  }
  const sharedRecords = await findSharedRecords(db, viewerId, and(...conditions), limit + 1);
  return createPage(sharedRecords, limit, ({ approvedAt, id }) => ({
    time: new Date(approvedAt),
    id,
  }));
}
