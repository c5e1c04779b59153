import { REVIEWED_ROUND_POINTS } from '../account/points';
import type { IssueCategory } from '../issues/issue-schema';
import type { GuideVideo } from './guide-schema';

/**
 * Returns the guides that help with `category`. Unlocked guides come first, and within each group
 * those that list `category` earlier in their `issueCategories`.
 */
export function findMatchingGuides<
  Guide extends Pick<GuideVideo, 'isUnlocked' | 'issueCategories'>,
>(guides: Guide[], category: IssueCategory): Guide[] {
  return guides
    .filter((guide) => guide.issueCategories.includes(category))
    .sort(
      (first, second) =>
        Number(second.isUnlocked) - Number(first.isUnlocked) ||
        first.issueCategories.indexOf(category) - second.issueCategories.indexOf(category),
    );
}

/** Returns the number of reviewed rounds that earn at least `points`. */
export function countRoundsToEarn(points: number): number {
  return Math.ceil(points / REVIEWED_ROUND_POINTS);
}
