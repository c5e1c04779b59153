import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { NOTIFICATION_PERMISSION_STORAGE_KEY } from '../../dev/preview/storage-keys';
import {
  API_URL,
  captureScreen,
  createTestUser,
  expect,
  getVisibleText,
  pushRecords,
  setOffline,
  signInSeededUser,
  test,
  type OpenApp,
} from '../support';
import { buildUpcomingRound, chooseAvatarFile, openSettings } from '../support/account';

async function openHome(
  openApp: OpenApp,
  { displayName = 'Alex Morgan', permission = 'granted' } = {},
): Promise<Page> {
  const user = await createTestUser({ displayName });
  await pushRecords(user, { rounds: [buildUpcomingRound()] });
  const page = await openApp(user);
  await expect(getVisibleText(page, '10 days')).toBeVisible();
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [NOTIFICATION_PERMISSION_STORAGE_KEY, permission],
  );
  return page;
}

test('settings', async ({ openApp }) => {
  const page = await openHome(openApp);
  await openSettings(page);
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await captureScreen(page, 'settings');
});

for (const [buttonName, screenName] of [
  ['Change name', 'settings-name'],
  ['Export', 'settings-export'],
]) {
  test(screenName, async ({ openApp }) => {
    const page = await openHome(openApp);
    await openSettings(page);
    await page.getByRole('button', { name: buttonName }).click();
    await captureScreen(page, screenName);
  });
}

test('delete account', async ({ openApp }) => {
  const page = await openApp(await signInSeededUser());
  await openSettings(page);
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureScreen(page, 'settings-delete-account');
});

test('a long name, a photo and denied notifications', async ({ openApp }) => {
  const page = await openHome(openApp, {
    displayName: 'Alexandria Featherstonehaugh-Montgomery',
    permission: 'denied',
  });
  await openSettings(page);
  await chooseAvatarFile(page, await readFile('assets/icon.png'));
  await expect(page.getByText('Photo updated')).toBeVisible();
  await expect(page.getByText('Photo updated')).toBeHidden();
  await captureScreen(page, 'settings-long-name');
});

test('offline with a queued change', async ({ openApp }) => {
  const page = await openHome(openApp);
  await setOffline(page, true);
  await page.getByRole('checkbox', { name: 'Glove' }).click();
  await openSettings(page);
  await captureScreen(page, 'settings-offline');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'settings-sign-out');
});

test('a rejected change', async ({ openApp }) => {
  const page = await openHome(openApp);
  // The app saves only valid records, so the request is altered to make the server reject one.
  await page.route(`${API_URL}/sync`, (route) =>
    route.continue({ postData: route.request().postData()?.replace('Heron Marsh', '') }),
  );
  await page.getByRole('checkbox', { name: 'Glove' }).click();
  await openSettings(page);
  await expect(page.getByText('Round at Heron Marsh')).toBeVisible();
  await captureScreen(page, 'settings-rejected-change');
});
