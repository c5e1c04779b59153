import assert from 'node:assert';

import { getSharedContent, type Page, type SharedContent } from '@niblick/domain';
import { and, eq, isNull, type SQL } from 'drizzle-orm';

import { computeSha256 } from '../auth/hashing';
import { runTransaction, type Database } from '../db/client';
import { records, users } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { createPage, isAfterCursor, type PageQuery } from '../http/pagination';
import { publishToUsers } from '../realtime/publish';
import { profileSummaryColumns, type ProfileSummaryRow } from '../social/profiles';
import { reserveSyncVersion } from '../sync/version';
import { recordAction } from './audit-log';

export type PendingRecord = SharedContent & {
  id: string;
  owner: ProfileSummaryRow;
  submittedAt: Date;
  contentHash: string;
};

export interface ReviewDecision {
  recordId: string;
  /** The `contentHash` of what the moderator was shown. */
  contentHash: string;
  /** Null approves the record. */
  rejectionReason: string | null;
}

/** The query must join the record's owner as `users`. */
export const isAwaitingReview = and(eq(records.reviewStatus, 'pending'), isNull(users.suspendedAt));

async function findPendingRecords(
  db: Database,
  condition: SQL | undefined,
  limit: number,
): Promise<PendingRecord[]> {
  const rows = await db
    .select({
      change: records.change,
      submittedAt: records.submittedAt,
      owner: profileSummaryColumns,
    })
    .from(records)
    .innerJoin(users, eq(users.id, records.ownerId))
    .where(and(isAwaitingReview, condition))
    .orderBy(records.submittedAt, records.id)
    .limit(limit);
  return rows.map(({ change, submittedAt, owner }) => {
    assert(submittedAt, `pending record ${change.id} must have submittedAt`);
    const sharedContent = getSharedContent(change);
    const contentHash = computeSha256(JSON.stringify(sharedContent));
    return { ...sharedContent, id: change.id, owner, submittedAt, contentHash };
  });
}

/** Oldest first. */
export async function listPendingRecords(
  db: Database,
  { cursor, limit }: PageQuery,
): Promise<Page<PendingRecord>> {
  const isOnPage = isAfterCursor(records.submittedAt, records.id, cursor);
  const pendingRecords = await findPendingRecords(db, isOnPage, limit + 1);
  return createPage(pendingRecords, limit, ({ submittedAt, id }) => ({ time: submittedAt, id }));
}

export async function getPendingRecord(db: Database, recordId: string): Promise<PendingRecord> {
  const [record] = await findPendingRecords(db, eq(records.id, recordId), 1);
  if (!record) {
    throw new ApiError(404, 'not_found', 'This record was withdrawn or has already been reviewed.');
  }
  return record;
}

/** Returns false, and decides nothing, if the content differs from what the moderator was shown. */
export async function reviewRecord(
  { db, pool, pushGateway }: Dependencies,
  moderatorId: string,
  { recordId, contentHash, rejectionReason }: ReviewDecision,
): Promise<boolean> {
  const { owner, type } = await getPendingRecord(db, recordId);
  const isApproved = rejectionReason === null;

  const isDecided = await runTransaction(pool, async (tx) => {
    // This locks out the owner's syncs, so the content cannot change after the comparison.
    const version = await reserveSyncVersion(tx, owner.id);
    const record = await getPendingRecord(tx, recordId);
    if (record.contentHash !== contentHash) {
      return false;
    }
    await tx
      .update(records)
      .set({
        version,
        reviewStatus: isApproved ? 'approved' : 'rejected',
        reviewReason: rejectionReason,
        approvedAt: isApproved ? new Date() : null,
      })
      .where(eq(records.id, recordId));
    await recordAction(tx, {
      type: isApproved ? 'approve_record' : 'reject_record',
      moderatorId,
      targetUserId: owner.id,
      targetId: recordId,
      reason: rejectionReason,
    });
    await publishToUsers(tx, [owner.id], { type: 'sync:required' });
    return true;
  });

  if (isDecided) {
    const subject = type === 'round' ? 'Your round' : 'Your practice session';
    const title = isApproved ? `${subject} is published` : `${subject} wasn’t published`;
    const body = rejectionReason ?? 'Other golfers can now see it in Fairway.';
    await pushGateway.send(owner.id, title, body, { type, id: recordId });
  }
  return isDecided;
}
