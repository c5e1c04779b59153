import type { SyncChange, SyncRequest, SyncResponse } from '@niblick/domain';

import type { AccessClaims } from '../auth/access-token';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { commitPush } from './commit-push';
import { createPullPage, parseChanges, resolvePush } from './protocol';
import { findRecordsAfterCursor, getSyncSnapshot } from './record-queries';

type SyncDependencies = Pick<Dependencies, 'db' | 'pool'>;

/** Merges `changes` into a snapshot and commits the result. Returns null if the snapshot was stale. */
async function attemptSync(
  { db, pool }: SyncDependencies,
  claims: AccessClaims,
  { cursor, accountVersion = 0 }: SyncRequest,
  changes: SyncChange[],
): Promise<SyncResponse | null> {
  const { userId } = claims;
  const recordIds = changes.map((change) => change.id);
  const deviceVersion = Math.max(cursor, accountVersion);
  const snapshot = await getSyncSnapshot(db, claims, deviceVersion, recordIds);
  if (deviceVersion > snapshot.version || snapshot.isDeviceVersionSkipped) {
    throw new ApiError(409, 'unknown_cursor', 'Your log needs to sync again from the start.');
  }

  const { baseVersion, recordCount, storedRecords } = snapshot;
  const push = { userId, baseVersion, recordCount, changes };
  const { writes, rejected } = resolvePush(push, storedRecords);
  const points =
    writes.length > 0 ? await commitPush(pool, userId, snapshot, writes) : snapshot.points;
  if (points === null) {
    return null;
  }

  const wasUpToDate = cursor === snapshot.version;
  const newerRecords = wasUpToDate ? writes : await findRecordsAfterCursor(db, userId, cursor);
  const latestVersion = writes.at(-1)?.version ?? snapshot.version;
  return {
    ...createPullPage(newerRecords, cursor),
    accountVersion: latestVersion,
    rejected,
    points,
  };
}

/**
 * Stores the valid changes in `request`, and returns a page of what changed after its cursor.
 * Throws a 409 ApiError, and stores nothing, if this database did not issue the versions in it.
 */
export async function syncRecords(
  dependencies: SyncDependencies,
  claims: AccessClaims,
  request: SyncRequest,
): Promise<SyncResponse> {
  const { changes, rejected } = parseChanges(request.changes);

  // An attempt fails only because another write succeeded, so the retries always make progress.
  let response: SyncResponse | null = null;
  while (response === null) {
    response = await attemptSync(dependencies, claims, request, changes);
  }
  return { ...response, rejected: [...rejected, ...response.rejected] };
}
