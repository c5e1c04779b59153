import { buildPlayedRound, buildRound, repeatValue } from '@niblick/domain/test/builders';

import {
  API_URL,
  createTestUser,
  expect,
  getVisibleText,
  pullChanges,
  pushRecords,
  reloadOffline,
  setOffline,
  test,
} from './support';
import { enterScores, startRound, swipeHole } from './support/scorecard';

const BOGEY = { strokes: 5, putts: 2 };

test('a round with seven scores resumes at hole 8 after a restart', async ({ openApp }) => {
  const page = await openApp(await createTestUser());
  await startRound(page);
  await setOffline(page, true);
  await enterScores(page, repeatValue(BOGEY, 7));
  // Home reads SQLite, so its text shows that the last tap is committed.
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(getVisibleText(page, '7 of 18 holes')).toBeVisible();

  await reloadOffline(page);
  await page.getByRole('button', { name: 'Resume round' }).click();

  await expect(page.getByRole('heading', { name: 'Hole 8' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'score 5, putts 2' })).toHaveCount(7);
});

test('a round scored offline uploads in one request and reaches a second phone', async ({
  openApp,
}) => {
  const user = await createTestUser();
  const page = await openApp(user);
  await expect(page.getByRole('button', { name: 'Play now' })).toBeVisible();
  await setOffline(page, true);
  await startRound(page);
  await enterScores(page, repeatValue(BOGEY, 18));
  await page.getByRole('button', { name: 'Finish' }).click();
  await expect(page.getByLabel('Total 90, +18')).toBeVisible();
  let uploadCount = 0;
  page.on('requestfinished', (request) => {
    if (request.url() === `${API_URL}/sync` && request.postDataJSON()?.changes.length > 0)
      uploadCount += 1;
  });

  await setOffline(page, false);
  await expect.poll(() => pullChanges(user)).toHaveLength(1);
  const secondPage = await openApp(user);

  await expect(secondPage.getByLabel('Best: 90')).toBeVisible();
  expect(uploadCount).toBe(1);
});

test('a bogey golfer enters a 91 with 36 putts in 45 taps or fewer', async ({ openApp }) => {
  const user = await createTestUser();
  const teeTime = '2027-06-13T09:00:00.000Z';
  await pushRecords(user, {
    rounds: [buildPlayedRound({ totalStrokes: 90 }), buildRound({ teeTime })],
  });
  const page = await openApp(user, {
    beforeLoad: (newPage) => newPage.clock.install({ time: teeTime }),
  });
  await page.getByRole('button', { name: 'Start round' }).click();
  const strokeCounts = [5, 6, 4, 5, 7, 4, 5, 6, 5, 3, 5, 6, 4, 5, 5, 7, 4, 5];
  const puttCounts = [2, 3, 2, 2, 2, 1, 2, 2, 3, 1, 2, 2, 1, 2, 2, 3, 2, 2];
  const scores = strokeCounts.map((strokes, index) => ({ strokes, putts: puttCounts[index] }));

  const tapCount = await enterScores(page, scores);

  await expect(getVisibleText(page, '+19 through 18')).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(45);
});

test('a swipe changes the hole and records nothing', async ({ openApp }) => {
  const page = await openApp(await createTestUser());
  await startRound(page);

  await swipeHole(page, -150);
  await expect(page.getByRole('heading', { name: 'Hole 2' })).toBeVisible();
  await swipeHole(page, 150);

  await expect(page.getByRole('heading', { name: 'Hole 1' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'not scored' })).toHaveCount(18);
});
