import { describe, expect, it } from 'vitest';
import type { IssueCategory } from '../issues/issue-schema';
import { countRoundsToEarn, findMatchingGuides } from './guide-rules';

function buildGuide(id: string, isUnlocked: boolean, issueCategories: IssueCategory[]) {
  return { id, isUnlocked, issueCategories };
}

describe('findMatchingGuides', () => {
  it('leaves out guides for other categories', () => {
    const guides = [buildGuide('putting', true, ['putting']), buildGuide('tee', false, ['tee'])];

    expect(findMatchingGuides(guides, 'tee')).toMatchObject([{ id: 'tee' }]);
  });

  it('puts unlocked guides first', () => {
    const guides = [
      buildGuide('locked', false, ['tee']),
      buildGuide('unlocked', true, ['other', 'tee']),
    ];

    expect(findMatchingGuides(guides, 'tee')).toMatchObject([{ id: 'unlocked' }, { id: 'locked' }]);
  });

  it('prefers a guide that lists the category first', () => {
    const guides = [
      buildGuide('secondary', true, ['other', 'tee']),
      buildGuide('primary', true, ['tee']),
    ];

    expect(findMatchingGuides(guides, 'tee')).toMatchObject([
      { id: 'primary' },
      { id: 'secondary' },
    ]);
  });
});

describe('countRoundsToEarn', () => {
  it.each([
    [10, 1],
    [11, 2],
    [50, 5],
  ])('returns the round count for %i points', (points, expectedCount) => {
    expect(countRoundsToEarn(points)).toBe(expectedCount);
  });
});
