import type { SyncChange, SyncRejection, SyncRequest, SyncResponse } from '@niblick/domain';

import type { Dependencies } from '../dependencies';
import { commitPush } from './commit-push';
import {
  createPullPage,
  getStartCursor,
  parseChanges,
  resolvePush,
  type StoredRecord,
} from './protocol';
import { findRecordsAfterCursor, getSyncSnapshot } from './record-queries';

type SyncDependencies = Pick<Dependencies, 'db' | 'pool'>;

interface PushResult {
  previousVersion: number;
  writes: StoredRecord[];
  rejected: SyncRejection[];
  points: number;
}

/** Merges `changes` into a snapshot and commits the result. Returns null if the snapshot was stale. */
async function attemptPush(
  { db, pool }: SyncDependencies,
  userId: string,
  changes: SyncChange[],
): Promise<PushResult | null> {
  const recordIds = changes.map((change) => change.id);
  const snapshot = await getSyncSnapshot(db, userId, recordIds);
  const { version: previousVersion, storedRecords } = snapshot;
  const { writes, rejected } = resolvePush({ userId, previousVersion, changes }, storedRecords);

  const points =
    writes.length > 0 ? await commitPush(pool, userId, previousVersion, writes) : snapshot.points;
  return points === null ? null : { previousVersion, writes, rejected, points };
}

/** Stores the valid changes in `request`, and returns a page of what changed after its cursor. */
export async function syncRecords(
  dependencies: SyncDependencies,
  userId: string,
  request: SyncRequest,
): Promise<SyncResponse> {
  const parsed = parseChanges(request.changes);

  // An attempt fails only because another write succeeded, so the retries always make progress.
  let push: PushResult | null = null;
  while (push === null) {
    push = await attemptPush(dependencies, userId, parsed.changes);
  }

  const cursor = getStartCursor(request.cursor, push.previousVersion);
  const wasUpToDate = cursor === push.previousVersion;
  const newerRecords = wasUpToDate
    ? push.writes
    : await findRecordsAfterCursor(dependencies.db, userId, cursor);

  return {
    ...createPullPage(newerRecords, cursor),
    rejected: [...parsed.rejected, ...push.rejected],
    points: push.points,
  };
}
