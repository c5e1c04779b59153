import {
  isReviewedRoundChange,
  type SyncChange,
  type SyncRejection,
  type SyncRequest,
  type SyncResponse,
} from '@niblick/domain';

import { runTransaction } from '../db/client';
import type { Dependencies } from '../dependencies';
import { awardPoints } from './points';
import {
  createPullPage,
  getStartCursor,
  parseChanges,
  resolvePush,
  type StoredRecord,
} from './protocol';
import { findRecordsAfterCursor, findRecordsByIds, saveRecords } from './record-queries';
import { advanceSyncVersion, getSyncState } from './version';

type SyncDependencies = Pick<Dependencies, 'db' | 'pool'>;

interface PushResult {
  previousVersion: number;
  writes: StoredRecord[];
  rejected: SyncRejection[];
  points: number;
}

async function pushChanges(
  { db, pool }: SyncDependencies,
  userId: string,
  changes: SyncChange[],
): Promise<PushResult> {
  if (changes.length === 0) {
    const { syncVersion, points } = await getSyncState(db, userId);
    return { previousVersion: syncVersion, writes: [], rejected: [], points };
  }

  return runTransaction(pool, async (tx) => {
    const state = await advanceSyncVersion(tx, userId, changes.length);
    const previousVersion = state.syncVersion - changes.length;
    const ids = changes.map((change) => change.id);
    const storedRecords = await findRecordsByIds(tx, ids);
    const { writes, rejected } = resolvePush({ userId, previousVersion, changes }, storedRecords);
    await saveRecords(tx, writes);

    const roundIds = writes
      .filter((write) => isReviewedRoundChange(write.change))
      .map((write) => write.change.id);
    const points = roundIds.length > 0 ? await awardPoints(tx, userId, roundIds) : state.points;
    return { previousVersion, writes, rejected, points };
  });
}

/** Stores the valid changes in `request`, and returns a page of what changed after its cursor. */
export async function syncRecords(
  dependencies: SyncDependencies,
  userId: string,
  request: SyncRequest,
): Promise<SyncResponse> {
  const parsed = parseChanges(request.changes);
  const push = await pushChanges(dependencies, userId, parsed.changes);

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
