import { expect, type Locator, type Page } from '@playwright/test';

export async function openGuides(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Guides' }).click();
}

/** The poster or the row of the guide named `title`. */
export function getGuideButton(page: Page, title: string): Locator {
  return page.getByRole('button', { name: `${title}, ` });
}

export function getMiniPlayer(page: Page): Locator {
  return page.getByRole('region', { name: 'Mini player' });
}

export function getPlaybackSeconds(page: Page): Promise<number> {
  return page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
}

export async function waitForPlayback(page: Page, minSeconds = 0): Promise<void> {
  await expect.poll(() => getPlaybackSeconds(page)).toBeGreaterThan(minSeconds);
}

export async function playGuide(page: Page, title: string): Promise<void> {
  await openGuides(page);
  await getGuideButton(page, title).click();
  await waitForPlayback(page);
}
