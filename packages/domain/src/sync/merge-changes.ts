import type { Publication } from '../records/publication';
import { getLaterTimestamp, getNextTimestamp } from '../time';
import { mergePractices, mergeRounds, pickNewer } from './merge-records';
import { type Deletion, isDeletion, type RecordChange, type SyncChange } from './sync-schema';

export type PublishableChange = Extract<RecordChange, { record: Publication }>;

export function isPublishableChange(change: SyncChange): change is PublishableChange {
  return !isDeletion(change) && (change.type === 'round' || change.type === 'practice');
}

export function setPublicationFields<Change extends PublishableChange>(
  change: Change,
  fields: Partial<Publication>,
): Change {
  return { ...change, record: { ...change.record, ...fields } };
}

/** Returns the time of the newest edit to any part of the record. */
function getLastEditTimestamp(change: RecordChange): string {
  const timestamps = [change.record.updatedAt];
  if (isPublishableChange(change)) {
    timestamps.push(change.record.publishUpdatedAt);
  }
  if (change.type === 'round') {
    for (const hole of [...change.record.holes, ...change.record.removedHoles]) {
      timestamps.push(hole.updatedAt, hole.parUpdatedAt);
    }
  }
  return timestamps.reduce(getLaterTimestamp);
}

/** Returns a deletion whose `deletedAt` exceeds every timestamp in the record. */
export function createDeletion(change: RecordChange, now: Date): Deletion {
  return {
    type: change.type,
    id: change.id,
    deletedAt: getNextTimestamp(getLastEditTimestamp(change), now),
  };
}

/** The deletion wins unless the record was edited after it. A record that survives is unpublished. */
function mergeWithDeletion(change: RecordChange, deletion: Deletion): SyncChange {
  if (getLastEditTimestamp(change) <= deletion.deletedAt) {
    return deletion;
  }
  if (!isPublishableChange(change)) {
    return change;
  }
  return setPublicationFields(change, {
    publish: false,
    publishUpdatedAt: getLaterTimestamp(change.record.publishUpdatedAt, deletion.deletedAt),
  });
}

function mergeRecordChanges(stored: RecordChange, incoming: RecordChange): RecordChange {
  if (stored.type === 'round' && incoming.type === 'round') {
    return { ...stored, record: mergeRounds(stored.record, incoming.record) };
  }
  if (stored.type === 'practice' && incoming.type === 'practice') {
    return { ...stored, record: mergePractices(stored.record, incoming.record) };
  }
  return pickNewer(stored.record, incoming.record) === stored.record ? stored : incoming;
}

/**
 * Merges two versions of one record, which have the same `type` and `id`. `stored` is the server's
 * version on the server and on a device alike, so that both break ties the same way.
 */
export function mergeChanges(stored: SyncChange, incoming: SyncChange): SyncChange {
  if (isDeletion(stored)) {
    if (isDeletion(incoming)) {
      return incoming.deletedAt > stored.deletedAt ? incoming : stored;
    }
    return mergeWithDeletion(incoming, stored);
  }
  return isDeletion(incoming)
    ? mergeWithDeletion(stored, incoming)
    : mergeRecordChanges(stored, incoming);
}
