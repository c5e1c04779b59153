import assert from 'node:assert';
import { randomUUID } from 'node:crypto';

import {
  getSharedContent,
  isPublishableChange,
  setPublicationFields,
  toCalendarDate,
  toPracticeChange,
  toRoundChange,
  type SyncChange,
} from '@niblick/domain';
import { buildPracticeSession } from '@niblick/domain/test/builders';
import { addHours } from 'date-fns';
import { eq } from 'drizzle-orm';

import { boardPosts, records } from '../../server/src/db/schema';
import type { Dependencies } from '../../server/src/dependencies';
import { getPendingRecord, reviewRecord } from '../../server/src/moderation/review';
import { createReport } from '../../server/src/social/reports';
import { seedRecords } from './accounts';
import { PUBLICATIONS, type SeedPublication } from './publications';
import { buildReviewedRound, getTeeTime } from './rounds';
import type { SeedUserIds } from './social';

const APPROVAL_DELAY_HOURS = 6;

/** Builds the record that `publication` describes, or else finds the owner's record of that day. */
async function getChange(
  { db }: Dependencies,
  ownerId: string,
  { daysAgo, scorecard, practice }: SeedPublication,
): Promise<SyncChange | undefined> {
  const date = toCalendarDate(getTeeTime(-daysAgo));
  if (scorecard) {
    return toRoundChange(buildReviewedRound({ ...scorecard, daysAgo }));
  }
  if (practice) {
    return toPracticeChange(buildPracticeSession({ ...practice, date }));
  }
  const rows = await db.select().from(records).where(eq(records.ownerId, ownerId));
  return rows
    .map((row) => row.change)
    .find(
      (change) => isPublishableChange(change) && getSharedContent(change).content.date === date,
    );
}

/** Switches publishing on as a device would, and returns the record's ID. */
async function submitRecord(
  dependencies: Dependencies,
  ownerId: string,
  publication: SeedPublication,
): Promise<string> {
  const change = await getChange(dependencies, ownerId, publication);
  assert(
    change && isPublishableChange(change),
    `${publication.owner} must have a record with daysAgo ${publication.daysAgo}`,
  );
  const fields = { publish: true, publishUpdatedAt: new Date().toISOString() };
  await seedRecords(dependencies, ownerId, [setPublicationFields(change, fields)]);
  return change.id;
}

async function seedPosts(
  { db }: Dependencies,
  userIds: SeedUserIds,
  recordId: string,
  { owner, daysAgo, posts = [] }: SeedPublication,
): Promise<void> {
  for (const [index, { author, text, reportNote }] of posts.entries()) {
    const id = randomUUID();
    const createdAt = addHours(getTeeTime(-daysAgo), APPROVAL_DELAY_HOURS + index + 1);
    await db
      .insert(boardPosts)
      .values({ id, recordId, authorId: userIds[author], text, createdAt });
    if (reportNote) {
      await createReport(db, userIds[owner], {
        targetType: 'post',
        targetId: id,
        reason: 'spam',
        note: reportNote,
      });
    }
  }
}

export async function seedSharedRecords(
  dependencies: Dependencies,
  userIds: SeedUserIds,
): Promise<void> {
  const { db } = dependencies;
  for (const publication of PUBLICATIONS) {
    const { owner, daysAgo, isPending, rejectionReason = null } = publication;
    const recordId = await submitRecord(dependencies, userIds[owner], publication);
    if (isPending) {
      continue;
    }
    const { contentHash } = await getPendingRecord(db, recordId);
    await reviewRecord(dependencies, userIds.moderator, { recordId, contentHash, rejectionReason });
    if (rejectionReason === null) {
      const approvedAt = addHours(getTeeTime(-daysAgo), APPROVAL_DELAY_HOURS);
      await db.update(records).set({ approvedAt }).where(eq(records.id, recordId));
      await seedPosts(dependencies, userIds, recordId, publication);
    }
  }
}
