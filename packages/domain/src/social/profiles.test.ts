import { describe, expect, it } from 'vitest';
import { isMutualFollow } from './profiles';

describe('isMutualFollow', () => {
  it.each([
    { isFollowing: true, isFollower: true, expected: true },
    { isFollowing: true, isFollower: false, expected: false },
    { isFollowing: false, isFollower: true, expected: false },
  ])('is $expected with isFollowing $isFollowing and isFollower $isFollower', (testCase) => {
    expect(isMutualFollow(testCase)).toBe(testCase.expected);
  });
});
