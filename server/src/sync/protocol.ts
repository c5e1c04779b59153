// The steps of a sync that need no storage. The in-memory API in dev/fakes runs them too.
import {
  isDeletion,
  MAX_RECORD_COUNT,
  parseSyncChange,
  resolveChange,
  SYNC_PAGE_SIZE,
  type SyncChange,
  type SyncRejection,
  type SyncResponse,
  type UnvalidatedChange,
} from '@niblick/domain';

const ACCOUNT_FULL_MESSAGE = `Your account has reached its limit of ${MAX_RECORD_COUNT.toLocaleString('en')} entries`;

export interface StoredRecord {
  ownerId: string;
  version: number;
  change: SyncChange;
}

interface Push {
  userId: string;
  /** The writes take the versions after this one. */
  baseVersion: number;
  /** The number of records that the user has before this push. */
  recordCount: number;
  changes: SyncChange[];
}

export function parseChanges(inputs: UnvalidatedChange[]): {
  changes: SyncChange[];
  rejected: SyncRejection[];
} {
  const changes: SyncChange[] = [];
  const rejected: SyncRejection[] = [];
  for (const input of inputs) {
    const result = parseSyncChange(input);
    if ('change' in result) {
      changes.push(result.change);
    } else {
      rejected.push(result.rejection);
    }
  }
  return { changes, rejected };
}

/** Merges `push` into `storedRecords`. Returns the records to write, in version order. */
export function resolvePush(
  { userId, baseVersion, recordCount, changes }: Push,
  storedRecords: StoredRecord[],
): { writes: StoredRecord[]; rejected: SyncRejection[] } {
  const storedById = new Map(storedRecords.map((stored) => [stored.change.id, stored]));
  const writesById = new Map<string, StoredRecord>();
  const rejected: SyncRejection[] = [];
  let remainingCapacity = MAX_RECORD_COUNT - recordCount;

  for (const [index, incoming] of changes.entries()) {
    const { type, id } = incoming;
    const stored = writesById.get(id) ?? storedById.get(id);
    if (stored && (stored.ownerId !== userId || stored.change.type !== type)) {
      rejected.push({ type, id, path: 'id', message: 'Another record already has this ID' });
      continue;
    }
    if (!stored && remainingCapacity <= 0) {
      // No other device has the record, so its deletion succeeds without a tombstone.
      if (!isDeletion(incoming)) {
        rejected.push({ type, id, path: '', message: ACCOUNT_FULL_MESSAGE });
      }
      continue;
    }
    if (!stored) {
      remainingCapacity -= 1;
    }
    const change = resolveChange(stored?.change, incoming);
    writesById.set(id, { ownerId: userId, version: baseVersion + index + 1, change });
  }

  const writes = [...writesById.values()].sort((first, second) => first.version - second.version);
  return { writes, rejected };
}

/** Returns the first page of `newerRecords`: the records above `cursor`, in version order. */
export function createPullPage(
  newerRecords: StoredRecord[],
  cursor: number,
): Pick<SyncResponse, 'cursor' | 'hasMore' | 'changes'> {
  const page = newerRecords.slice(0, SYNC_PAGE_SIZE);
  return {
    cursor: page.at(-1)?.version ?? cursor,
    hasMore: newerRecords.length > SYNC_PAGE_SIZE,
    changes: page.map((stored) => stored.change),
  };
}
