import type { GuideVideo, Page as ApiPage } from '@niblick/domain';
import {
  buildHoles,
  buildPlayedRound,
  buildRound,
  repeatValue,
} from '@niblick/domain/test/builders';
import { buildPuttingHistory } from '@niblick/domain/test/history-builders';
import type { Page, Route } from '@playwright/test';

import {
  callApi,
  captureScreen,
  captureState,
  createTestUser,
  expect,
  openOwnRound,
  pressButton,
  pushRecords,
  scrollToTop,
  setOffline,
  signInSeededUser,
  test,
} from '../support';
import { acceptCall, callFromProfile, openFriendApps } from '../support/calls';
import { getGuideButton, openGuides, playGuide } from '../support/guides';

const FREE_GUIDE = 'The ladder drill';
const LOCKED_GUIDE = 'Plan for bogey';
const WALL_HEIGHT = 3400;
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

function rejectRequest(route: Route): Promise<void> {
  return route.fulfill({ status: 400, headers: CORS_HEADERS });
}

async function serveCatalogue(page: Page, json: ApiPage<GuideVideo>): Promise<void> {
  await page.route('**/videos', (route) => route.fulfill({ json, headers: CORS_HEADERS }));
}

/** Opens a guide and pauses it halfway, which gives a stable picture. */
async function openPausedGuide(page: Page): Promise<void> {
  await playGuide(page, FREE_GUIDE);
  await page.getByRole('button', { name: 'Pause' }).click();
  await page.getByRole('slider', { name: 'Video position' }).click();
}

test('poster wall', async ({ openApp }) => {
  const page = await openApp(await createTestUser());
  await openGuides(page);
  await getGuideButton(page, FREE_GUIDE).waitFor();
  await captureScreen(page, 'guides-wall');

  for (const width of [390, 320]) {
    await page.setViewportSize({ width, height: WALL_HEIGHT });
    await expect(page.locator('img[src$="poster.webp"]')).toHaveCount(25);
    await page.waitForFunction(() => [...document.images].every((image) => image.complete));
    await page.screenshot({
      path: `screenshots/guides-posters-${width}.png`,
      animations: 'disabled',
    });
  }
});

test('wall without data', async ({ openApp }) => {
  const page = await openApp(await createTestUser());
  const pendingRoutes: Route[] = [];
  await page.route('**/videos', (route) => pendingRoutes.push(route));
  await page.route('**/poster.webp', (route) => route.abort());
  await openGuides(page);
  await expect.poll(() => pendingRoutes.length).toBeGreaterThan(0);
  await captureScreen(page, 'guides-loading');

  await page.route('**/videos', rejectRequest);
  await Promise.all(pendingRoutes.map(rejectRequest));
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'guides-error');

  await setOffline(page, true);
  await captureState(page, "You're offline", 'guides-offline');

  await page.unroute('**/videos');
  await setOffline(page, false);
  await getGuideButton(page, FREE_GUIDE).waitFor();
  await captureScreen(page, 'guides-plain-tiles');
});

test('unlock sheet', async ({ openApp }) => {
  const page = await openApp(await createTestUser());
  await openGuides(page);
  await getGuideButton(page, LOCKED_GUIDE).click();
  await captureState(page, 'Unlock for 50 points', 'guides-unlock');

  await setOffline(page, true);
  await captureState(page, 'Unlock it when you have a signal', 'guides-unlock-offline');
});

test('not enough points', async ({ openApp }) => {
  const user = await createTestUser();
  const { items } = await callApi<ApiPage<GuideVideo>>(user, 'GET', '/videos');
  for (const guide of items.filter(({ free }) => !free).slice(0, 5)) {
    await callApi(user, 'POST', `/videos/${guide.id}/unlock`);
  }
  const page = await openApp(user);
  await openGuides(page);
  await page.getByRole('radio', { name: 'Putting' }).click();
  await getGuideButton(page, 'Read the break').click();
  await captureState(page, 'Not enough points', 'guides-not-enough-points');
});

test('guide screen', async ({ openApp }) => {
  const page = await openApp(await createTestUser());
  await openPausedGuide(page);
  await captureScreen(page, 'guide');

  await page.getByRole('button', { name: 'Read without the video' }).click();
  await scrollToTop(page.getByRole('heading', { name: 'A ten-minute session' }));
  await captureScreen(page, 'guide-article');
});

test('guide while loading', async ({ openApp }) => {
  const page = await openApp(await createTestUser());
  await page.route('**/videos/the-ladder-drill', () => undefined);
  await openGuides(page);
  await getGuideButton(page, FREE_GUIDE).click();
  await captureScreen(page, 'guide-loading');
});

test('guide without video', async ({ openApp }) => {
  const page = await openApp(await createTestUser());
  await page.route('**/video.mp4*', rejectRequest);
  await openGuides(page);
  await getGuideButton(page, FREE_GUIDE).click();
  await captureState(page, 'The video didn’t play', 'guide-failed');

  await page.getByRole('button', { name: 'Log this practice' }).first().click();
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByRole('button', { name: 'Play video' }).waitFor();
  await captureScreen(page, 'guide-stopped');

  await page.getByRole('button', { name: 'Back' }).click();
  await setOffline(page, true);
  await getGuideButton(page, 'Fifty good balls').click();
  await captureState(page, 'The video will be back', 'guide-offline');
});

test('guide that the catalogue locks or omits', async ({ openApp }) => {
  const user = await createTestUser();
  const initialCatalogue = await callApi<ApiPage<GuideVideo>>(user, 'GET', '/videos');
  const page = await openApp(user);
  await serveCatalogue(page, initialCatalogue);
  await openGuides(page);
  await getGuideButton(page, LOCKED_GUIDE).click();
  await pressButton(page, 'Unlock for 50 points');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureState(page, 'Unlock for 50 points', 'guide-locked');

  await serveCatalogue(page, { ...initialCatalogue, items: [] });
  await pressButton(page, 'Unlock for 50 points');
  await captureState(page, 'no longer available', 'guide-unavailable');
});

test('guide during a call', async ({ openApp }) => {
  const { alex, alexPage, robinPage } = await openFriendApps(openApp);
  await playGuide(alexPage, FREE_GUIDE);
  await callFromProfile(robinPage, alex);
  await acceptCall(alexPage, robinPage);

  // On a phone, a pressed reminder leads away from the call. The preview delivers no reminders, so
  // this reveals the guide screen below the call screen.
  await alexPage.getByText('Return to call').evaluate((button) => {
    const guideScreen = button.closest<HTMLElement>('[aria-hidden="true"]');
    Object.assign(guideScreen?.style ?? {}, { display: 'flex', zIndex: 1 });
    guideScreen?.removeAttribute('aria-hidden');
  });
  await captureState(alexPage, 'Watch this after your call', 'guide-during-call');
});

test('mini player with tabs and a composer', async ({ openApp }) => {
  const page = await openApp(await signInSeededUser());
  await openPausedGuide(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Fairway' }).click();
  const thread = page.getByRole('button', { name: /^Sam/ });
  await thread.waitFor();
  await captureScreen(page, 'mini-player-tabs');

  await thread.click();
  await page.getByRole('textbox').waitFor();
  await captureScreen(page, 'mini-player-composer');
});

test('mini player with the steppers', async ({ openApp }) => {
  const user = await createTestUser();
  const round = buildRound({
    teeTime: new Date().toISOString(),
    holes: buildHoles([{ strokes: 5, putts: 2 }, ...repeatValue({}, 17)]),
  });
  await pushRecords(user, { rounds: [round] });
  const page = await openApp(user);
  await openPausedGuide(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: /Resume|Continue/ }).click();
  await page.getByRole('slider', { name: 'Strokes' }).waitFor();
  await captureScreen(page, 'mini-player-scorecard');
});

test('guides for an issue', async ({ openApp }) => {
  const title = 'Three-putts from long range';
  const user = await createTestUser();
  await pushRecords(user, buildPuttingHistory([42, 41, 43], [39, 38], { title }));
  const page = await openApp(user);
  await page.getByRole('button', { name: title }).click();
  await scrollToTop(page.getByRole('heading', { name: 'Guides that help' }));
  await captureScreen(page, 'issue-guides');
});

test('guides on the recap', async ({ openApp }) => {
  const user = await createTestUser();
  const round = buildPlayedRound({ totalPutts: 42 });
  await pushRecords(user, { rounds: [round] });
  const page = await openApp(user);
  await openOwnRound(page, round.course);
  await page.getByRole('button', { name: 'Review round' }).click();
  await page.getByRole('button', { name: 'Create issue' }).click();
  await getGuideButton(page, FREE_GUIDE).waitFor();
  await scrollToTop(page.getByRole('heading', { name: 'Guides that help' }));
  await captureScreen(page, 'recap-guides');
});
