import { mergeChanges, type SyncChange, type SyncRejection } from '@niblick/domain';
import { count, eq, inArray, isNotNull, isNull } from 'drizzle-orm';

import type { Database } from '@/lib/db/local-database';
import { outbox } from '@/lib/db/schema';

export type OutboxEntry = typeof outbox.$inferSelect;
export type OutboxCounts = { pendingCount: number; rejectedCount: number };

export async function enqueueChanges(db: Database, changes: SyncChange[]): Promise<void> {
  for (const change of changes) {
    await db.insert(outbox).values({ recordId: change.id, change });
  }
}

/** Returns the oldest entries that the server has not rejected. */
export function listPendingEntries(db: Database, limit: number): Promise<OutboxEntry[]> {
  return db
    .select()
    .from(outbox)
    .where(isNull(outbox.rejectionMessage))
    .orderBy(outbox.revision)
    .limit(limit);
}

export function listRejectedEntries(db: Database): Promise<OutboxEntry[]> {
  return db.select().from(outbox).where(isNotNull(outbox.rejectionMessage));
}

export async function hasOutboxEntry(db: Database, recordId: string): Promise<boolean> {
  const entries = await db
    .select({ revision: outbox.revision })
    .from(outbox)
    .where(eq(outbox.recordId, recordId));
  return entries.length > 0;
}

export async function countOutboxEntries(db: Database): Promise<OutboxCounts> {
  const [{ entryCount, rejectedCount } = { entryCount: 0, rejectedCount: 0 }] = await db
    .select({ entryCount: count(), rejectedCount: count(outbox.rejectionMessage) })
    .from(outbox);
  return { pendingCount: entryCount - rejectedCount, rejectedCount };
}

/** Makes every rejected entry pending again. */
export async function clearRejections(db: Database): Promise<void> {
  await db.update(outbox).set({ rejectionMessage: null });
}

/**
 * Removes the accepted `sentEntries` and marks the rejected ones. A record that was edited while the
 * request was in flight has a new `revision`, so its entry stays pending.
 */
export async function acknowledgeEntries(
  db: Database,
  sentEntries: OutboxEntry[],
  rejections: SyncRejection[],
): Promise<void> {
  const acceptedRevisions: number[] = [];
  for (const { recordId, revision } of sentEntries) {
    const rejection = rejections.find(({ id }) => id === recordId);
    if (rejection === undefined) {
      acceptedRevisions.push(revision);
    } else {
      await db
        .update(outbox)
        .set({ rejectionMessage: rejection.message })
        .where(eq(outbox.revision, revision));
    }
  }
  await db.delete(outbox).where(inArray(outbox.revision, acceptedRevisions));
}

/** Merges each of `pulledChanges` that has an outbox entry into that entry. Returns the changes to store. */
export async function mergeIntoOutbox(
  db: Database,
  pulledChanges: SyncChange[],
): Promise<SyncChange[]> {
  const pulledIds = pulledChanges.map((change) => change.id);
  const entries = await db.select().from(outbox).where(inArray(outbox.recordId, pulledIds));
  const changes: SyncChange[] = [];
  for (const pulledChange of pulledChanges) {
    const entry = entries.find(({ recordId }) => recordId === pulledChange.id);
    if (entry === undefined) {
      changes.push(pulledChange);
    } else {
      const change = mergeChanges(pulledChange, entry.change);
      await db.update(outbox).set({ change }).where(eq(outbox.revision, entry.revision));
      changes.push(change);
    }
  }
  return changes;
}
