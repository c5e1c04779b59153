import { getPageDelta } from '@/lib/swipe';

it.each([
  ['a long drag to the left', 1, -120, 0],
  ['a long drag to the right', -1, 120, 0],
  ['a short drag', 0, -30, -100],
  ['a short flick to the left', 1, -30, -900],
  ['a long drag to the right that recoils to the left', -1, 120, -3000],
  ['a short drag to the right that recoils to the left', 0, 30, -3000],
])('maps %s to %i', (_swipe, expectedDelta, translationX, velocityX) => {
  expect(getPageDelta(translationX, velocityX)).toBe(expectedDelta);
});
