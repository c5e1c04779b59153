import { createTestUser, expect, test } from '../support';
import {
  getGuideButton,
  getMiniPlayer,
  getPlaybackSeconds,
  openGuides,
  waitForPlayback,
} from '../support/guides';

test('unlocking a guide leaves 200 points, and its video keeps playing on the Log tab', async ({
  openApp,
}) => {
  const page = await openApp(await createTestUser());
  await openGuides(page);
  await expect(page.getByLabel('You have 250 points')).toBeVisible();

  await getGuideButton(page, 'Plan for bogey').click();
  await page.getByRole('button', { name: 'Unlock for 50 points' }).click();
  await waitForPlayback(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByLabel('You have 200 points')).toBeVisible();

  await page.getByRole('tab', { name: 'Log' }).click();
  await expect(page.getByRole('heading', { name: 'Log', exact: true })).toBeVisible();
  await expect(getMiniPlayer(page)).toContainText('Plan for bogey');
  const secondsOnArrival = await getPlaybackSeconds(page);
  await expect.poll(() => getPlaybackSeconds(page)).toBeGreaterThan(secondsOnArrival + 1);
});
