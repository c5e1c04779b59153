import { mergeChanges, type SyncChange, type SyncRejection } from '@niblick/domain';
import { count, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm';

import type { Database } from '@/lib/db/local-database';
import { outbox, RECORD_TABLES, tombstones } from '@/lib/db/schema';

export type OutboxEntry = typeof outbox.$inferSelect;
export type OutboxCounts = { pendingCount: number; rejectedCount: number };

export async function enqueueChanges(db: Database, changes: SyncChange[]): Promise<void> {
  for (const change of changes) {
    await db.insert(outbox).values({ recordId: change.id, change });
  }
}

/** Queues every deletion and every record that this device has. */
export async function enqueueAllRecords(db: Database): Promise<void> {
  // Tombstones go first, so that a record that survived its deletion replaces that entry.
  await db.run(sql`INSERT INTO ${outbox} (record_id, change) SELECT id, change FROM ${tombstones}`);
  for (const [type, table] of Object.entries(RECORD_TABLES)) {
    const change = sql`json_object('type', ${type}, 'id', id, 'record', json(record))`;
    await db.run(sql`INSERT INTO ${outbox} (record_id, change) SELECT id, ${change} FROM ${table}`);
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

/**
 * Merges each of `pulledChanges` that has an outbox entry into that entry, and removes the entries
 * that add nothing to the server's version. Returns the changes to store.
 */
export async function mergeIntoOutbox(
  db: Database,
  pulledChanges: SyncChange[],
): Promise<SyncChange[]> {
  const pulledIds = pulledChanges.map((change) => change.id);
  const entries = await db.select().from(outbox).where(inArray(outbox.recordId, pulledIds));
  const changes: SyncChange[] = [];
  const redundantRevisions: number[] = [];
  for (const pulledChange of pulledChanges) {
    const entry = entries.find(({ recordId }) => recordId === pulledChange.id);
    if (entry === undefined) {
      changes.push(pulledChange);
      continue;
    }
    const change = mergeChanges(pulledChange, entry.change);
    changes.push(change);
    if (JSON.stringify(change) === JSON.stringify(pulledChange)) {
      redundantRevisions.push(entry.revision);
    } else {
      await db.update(outbox).set({ change }).where(eq(outbox.revision, entry.revision));
    }
  }
  await db.delete(outbox).where(inArray(outbox.revision, redundantRevisions));
  return changes;
}
