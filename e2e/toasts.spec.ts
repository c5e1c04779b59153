import type { Locator, Page } from '@playwright/test';

import {
  createMutualFollowers,
  expect,
  type OpenApp,
  openSocialTab,
  pressButton,
  sendMessage,
  setDisplay,
  SMALL_DISPLAY,
  test,
} from './support';
import { startRound } from './support/scorecard';

/** Opens the app on a small phone. `showToast` has a friend send a message, and returns its toast. */
async function openSmallApp(
  openApp: OpenApp,
): Promise<{ page: Page; showToast: () => Promise<Locator> }> {
  const { alex, robin } = await createMutualFollowers();
  const page = await openApp(alex);
  await setDisplay(page, SMALL_DISPLAY);

  async function showToast(): Promise<Locator> {
    await sendMessage(robin, alex, 'Fancy eighteen on Friday? I have room for one more.');
    return page.getByRole('button', { name: /^Robin Shaw Fancy/ });
  }
  return { page, showToast };
}

async function isOverlapping(first: Locator, second: Locator): Promise<boolean> {
  const getBounds = (element: Element): DOMRect => element.getBoundingClientRect();
  const firstBounds = await first.evaluate(getBounds);
  const secondBounds = await second.evaluate(getBounds);
  return (
    firstBounds.left < secondBounds.right &&
    secondBounds.left < firstBounds.right &&
    firstBounds.top < secondBounds.bottom &&
    secondBounds.top < firstBounds.bottom
  );
}

test('a toast does not cover a header button', async ({ openApp }) => {
  const { page, showToast } = await openSmallApp(openApp);
  await startRound(page);

  const toast = await showToast();

  const button = page.getByRole('button', { name: 'Whole card' });
  await expect.poll(() => isOverlapping(toast, button)).toBe(false);
});

test('a toast does not cover the tabs of a header that the user returned to', async ({
  openApp,
}) => {
  const { page, showToast } = await openSmallApp(openApp);
  await openSocialTab(page);
  await pressButton(page, 'Search by friend ID');
  await pressButton(page, 'Back');

  const toast = await showToast();

  const tab = page.getByRole('tab', { name: 'Shared' });
  await expect.poll(() => isOverlapping(toast, tab)).toBe(false);
});

test('a toast does not cover the Dismiss button of a sheet', async ({ openApp }) => {
  const { page, showToast } = await openSmallApp(openApp);
  await startRound(page);
  await pressButton(page, 'Whole card');

  const toast = await showToast();

  const button = page.getByRole('button', { name: 'Dismiss' });
  await expect.poll(() => isOverlapping(toast, button)).toBe(false);
});
