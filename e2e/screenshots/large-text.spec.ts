import type { Page } from '@playwright/test';

import {
  captureScreen,
  createTestUser,
  expect,
  getVisibleText,
  pressButton,
  signInSeededUser,
  test,
} from '../support';
import { getGuideButton, openGuides, playGuide } from '../support/guides';
import { openLog } from '../support/log';
import { applyFontScale } from './font-scale';

const TABS = [
  { tabName: 'Home', expectedText: 'Rain gear' },
  { tabName: 'Log', expectedText: 'Coming up' },
  { tabName: 'Stats', expectedText: 'Average by par' },
  { tabName: 'Guides', expectedText: 'The ladder drill' },
  { tabName: 'Fairway', expectedText: 'Robin Hale' },
];

async function captureLargeText(page: Page, expectedText: string, name: string) {
  await expect(getVisibleText(page, expectedText).first()).toBeVisible();
  await applyFontScale(page, 2);
  await captureScreen(page, `large-text-${name}`);
}

for (const { tabName, expectedText } of TABS) {
  test(tabName, async ({ openApp }) => {
    const page = await openApp(await signInSeededUser());
    await expect(page.getByRole('checkbox', { name: 'Tees' })).toBeVisible();
    await page.getByRole('tab', { name: tabName }).click();

    await captureLargeText(page, expectedText, tabName.toLowerCase());
  });
}

test('sign-in', async ({ openApp }) => {
  await captureLargeText(await openApp(null), 'Forgot it?', 'sign-in');
});

test('settings', async ({ openApp }) => {
  const page = await openApp(await createTestUser());
  await pressButton(page, 'Settings');

  await captureLargeText(page, 'Round reminders', 'settings');
});

test('guide', async ({ openApp }) => {
  const page = await openApp(await createTestUser());
  await playGuide(page, 'The ladder drill');
  await pressButton(page, 'Pause');

  await captureLargeText(page, 'A ten-minute session', 'guide');
});

test('unlock sheet', async ({ openApp }) => {
  const page = await openApp(await createTestUser());
  await openGuides(page);
  await getGuideButton(page, 'Plan for bogey').click();

  await captureLargeText(page, 'Unlock for 50 points', 'unlock');
});

test('issue', async ({ openApp }) => {
  const page = await openApp(await signInSeededUser());
  await pressButton(page, /^Three-putts/);

  await captureLargeText(page, 'Before practice', 'issue');
});

test('round', async ({ openApp }) => {
  const page = await openApp(await signInSeededUser());
  await openLog(page, 'Rounds');
  await pressButton(page, /Your best/);

  await captureLargeText(page, 'See recap', 'round');
});

test('recap', async ({ openApp }) => {
  const page = await openApp(await signInSeededUser());
  await openLog(page, 'Rounds');
  await pressButton(page, /Your best/);
  await pressButton(page, 'See recap');

  await captureLargeText(page, 'Where the strokes went', 'recap');
});

test('calendar', async ({ openApp }) => {
  const page = await openApp(await signInSeededUser());
  await openLog(page, 'Rounds');
  await pressButton(page, 'Calendar');

  await captureLargeText(page, 'No rounds on this day.', 'calendar');
});

test('club', async ({ openApp }) => {
  const page = await openApp(await signInSeededUser());
  await openLog(page, 'Clubs');
  await pressButton(page, /^Driver/);

  await captureLargeText(page, 'Retire club', 'club');
});

test('round form', async ({ openApp }) => {
  const page = await openApp(await createTestUser());
  await pressButton(page, 'Book your first round');

  await captureLargeText(page, 'Tee time', 'round-form');
});

test('scorecard', async ({ openApp }) => {
  const page = await openApp(await createTestUser());
  await pressButton(page, 'Play now');
  await page.getByRole('textbox', { name: 'Course' }).fill('Heron Marsh');
  await pressButton(page, 'Start round');

  await captureLargeText(page, 'Suggested', 'scorecard');
});
