import type { Locator } from '@playwright/test';

const DRAG_STEP_COUNT = 10;

export async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  return locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

/** Drags one finger by `offset`, across the centre of `locator`. Returns a function that lifts it. */
export async function startTouchDrag(locator: Locator, offset: { x: number; y: number }) {
  const center = await getCenter(locator);
  const session = await locator.page().context().newCDPSession(locator.page());
  for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
    const fraction = step / DRAG_STEP_COUNT - 0.5;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: center.x + offset.x * fraction, y: center.y + offset.y * fraction }],
    });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
