import { buildHoles, repeatValue } from '@niblick/domain/test/builders';

import {
  createTestUser,
  expect,
  pushRecords,
  REGULAR_DISPLAY,
  setDisplay,
  setOffline,
  SMALL_DISPLAY,
  test,
} from './support';
import { buildUpcomingRound } from './support/account';
import { getGuideButton, openGuides, playGuide, waitForPlayback } from './support/guides';

const FREE_GUIDE = 'The ladder drill';

test('system Picture in Picture stays open on the Log tab', async ({ openApp }) => {
  const page = await openApp(await createTestUser());
  await playGuide(page, FREE_GUIDE);

  await page.getByRole('button', { name: 'Picture in Picture' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Log' }).click();

  await expect(page.locator('video:picture-in-picture')).toHaveJSProperty('paused', false);
});

test('a guide opened offline plays when the connection returns', async ({ openApp }) => {
  const page = await openApp(await createTestUser());
  await openGuides(page);
  await getGuideButton(page, FREE_GUIDE).waitFor();
  await setOffline(page, true);
  await getGuideButton(page, FREE_GUIDE).click();
  await expect(page.getByRole('alert')).toHaveText("You're offline");

  await setOffline(page, false);

  await waitForPlayback(page);
});

test('full screen shows the system controls', async ({ openApp }) => {
  const page = await openApp(await createTestUser());
  await playGuide(page, FREE_GUIDE);

  await page.getByRole('button', { name: 'Full screen' }).click();

  await expect(page.locator('video:fullscreen')).toHaveJSProperty('controls', true);
});

for (const display of [REGULAR_DISPLAY, SMALL_DISPLAY]) {
  test(`the steppers stay in view after a guide at height ${display.height}`, async ({
    openApp,
  }) => {
    const user = await createTestUser();
    const holes = buildHoles([{ strokes: 5, putts: 2 }, ...repeatValue({}, 17)]);
    await pushRecords(user, { rounds: [{ ...buildUpcomingRound(), holes }] });
    const page = await openApp(user, { beforeLoad: (newPage) => setDisplay(newPage, display) });
    await playGuide(page, FREE_GUIDE);

    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('tab', { name: 'Home' }).click();
    await page.getByRole('button', { name: 'Resume round' }).click();

    await expect(page.getByRole('button', { name: 'Increase putts' })).toBeInViewport({ ratio: 1 });
  });
}
