/** The drag that changes the page. */
export const PAGE_CHANGE_DISTANCE = 56;
/** A flick adds the distance that it would cover in this time. */
const FLICK_PROJECTION_SECONDS = 0.1;

/**
 * Returns 1 for a swipe to the next page, -1 for one to the previous page, and 0 for a shorter one.
 * A `velocityX` against the drag is ignored, because a finger often recoils as it lifts.
 */
export function getPageDelta(translationX: number, velocityX: number): -1 | 0 | 1 {
  'worklet';
  const forwardSpeed = Math.max(0, velocityX * Math.sign(translationX));
  const distance = Math.abs(translationX) + forwardSpeed * FLICK_PROJECTION_SECONDS;
  if (distance < PAGE_CHANGE_DISTANCE) return 0;
  return translationX < 0 ? 1 : -1;
}
