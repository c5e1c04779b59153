import type { Publication } from '../records/publication';
import { getSharedContent } from '../records/shared-content';
import { isPlayed } from '../rounds/schedule';
import {
  isPublishableChange,
  mergeChanges,
  type PublishableChange,
  setPublicationFields,
} from './merge-changes';
import { isDeletion, type SyncChange } from './sync-schema';

type Review = Pick<Publication, 'reviewStatus' | 'reviewReason'>;

function isSubmittedForReview(change: PublishableChange): boolean {
  return change.record.publish && (change.type === 'practice' || isPlayed(change.record));
}

function isSameSubmission(stored: PublishableChange, merged: PublishableChange): boolean {
  return (
    isSubmittedForReview(stored) &&
    stored.record.publishUpdatedAt === merged.record.publishUpdatedAt &&
    JSON.stringify(getSharedContent(stored)) === JSON.stringify(getSharedContent(merged))
  );
}

function decideReview(stored: SyncChange | undefined, merged: PublishableChange): Review {
  if (!isSubmittedForReview(merged)) {
    return { reviewStatus: 'none', reviewReason: null };
  }
  if (stored !== undefined && isPublishableChange(stored) && isSameSubmission(stored, merged)) {
    return { reviewStatus: stored.record.reviewStatus, reviewReason: stored.record.reviewReason };
  }
  return { reviewStatus: 'pending', reviewReason: null };
}

/**
 * Returns what the server stores when a device pushes `incoming`. `stored` carries the server's
 * review fields; those of `incoming` are ignored.
 */
export function resolveChange(stored: SyncChange | undefined, incoming: SyncChange): SyncChange {
  const merged = stored === undefined ? incoming : mergeChanges(stored, incoming);
  return isPublishableChange(merged)
    ? setPublicationFields(merged, decideReview(stored, merged))
    : merged;
}

/** True when storing `change` earns points, unless that round ID has earned them before. */
export function isReviewedRoundChange(change: SyncChange): boolean {
  return !isDeletion(change) && change.type === 'round' && change.record.stage === 'reviewed';
}
