import {
  buildHoles,
  buildIssue,
  buildPlayedRound,
  buildRound,
  repeatValue,
} from '@niblick/domain/test/builders';
import { addDays } from 'date-fns';

import {
  API_URL,
  captureScreen,
  createTestUser,
  expect,
  pushRecords,
  setOffline,
  signInSeededUser,
  test,
} from '../support';

function getTeeTime(dayOffset: number) {
  return addDays(new Date(), dayOffset).toISOString();
}

test('empty', async ({ openApp }) => {
  const page = await openApp(await createTestUser());

  await expect(page.getByRole('button', { name: 'Book your first round' })).toBeVisible();
  await captureScreen(page, 'home-empty');
});

test('loading', async ({ openApp }) => {
  const page = await openApp(await createTestUser(), {
    beforeLoad: (newPage) => newPage.route(`${API_URL}/sync`, () => undefined),
  });

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'home-loading');
});

test('a full season', async ({ openApp }) => {
  const page = await openApp(await signInSeededUser());

  await expect(page.getByRole('checkbox', { name: 'Tees' })).toBeVisible();
  await captureScreen(page, 'home');
  await setOffline(page, true);
  await page.getByRole('checkbox', { name: 'Tees' }).click();
  await captureScreen(page, 'home-offline');
});

test('the menu for adding a round', async ({ openApp }) => {
  const page = await openApp(await signInSeededUser());

  await expect(page.getByRole('checkbox', { name: 'Tees' })).toBeVisible();
  await page.getByRole('button', { name: 'Add a round' }).click();
  await captureScreen(page, 'home-add-round');
});

test('the day of a round', async ({ openApp }) => {
  const user = await createTestUser({ displayName: 'Maximiliana-Wilhelmina Featherstonehaugh' });
  await pushRecords(user, {
    rounds: [
      buildRound({
        teeTime: getTeeTime(0),
        course: 'The Royal and Ancient Links of Upper Saltings-on-Sea',
      }),
    ],
    issues: [buildIssue()],
  });
  const page = await openApp(user);

  await expect(page.getByRole('checkbox', { name: 'Glove' })).toBeVisible();
  await captureScreen(page, 'home-today');
});

test('a round in play', async ({ openApp }) => {
  const user = await createTestUser();
  const holes = buildHoles([...repeatValue({ strokes: 5 }, 6), ...repeatValue({}, 12)]);
  await pushRecords(user, {
    rounds: [buildRound({ teeTime: getTeeTime(0), holes }), buildPlayedRound()],
  });
  const page = await openApp(user);

  await expect(page.getByRole('button', { name: 'Resume round' })).toBeVisible();
  await captureScreen(page, 'home-in-play');
});

test('an unfinished round from an earlier day', async ({ openApp }) => {
  const user = await createTestUser();
  await pushRecords(user, {
    rounds: [
      buildRound({ teeTime: getTeeTime(-3) }),
      buildPlayedRound(),
      buildPlayedRound({ teeTime: getTeeTime(-9), holeCount: 9, totalStrokes: 43, totalPutts: 17 }),
    ],
  });
  const page = await openApp(user);

  await expect(page.getByRole('button', { name: 'Enter scores' })).toBeVisible();
  await captureScreen(page, 'home-overdue');
});
