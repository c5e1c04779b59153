import { buildPlayedRound } from '@niblick/domain/test/builders';
import type { Page } from '@playwright/test';

import {
  API_URL,
  createTestUser,
  expect,
  getVisibleText,
  pullChanges,
  pushRecords,
  setOffline,
  test,
  type OpenApp,
  type TestUser,
} from '../support';
import {
  buildUpcomingRound,
  invalidateAccessToken,
  openSettings,
  signOut,
  submitSignIn,
} from '../support/account';

test('sign-in ignores the case and outer spaces of the email', async ({ openApp }) => {
  const user = await createTestUser();
  const page = await openApp(null);

  await submitSignIn(page, { ...user, email: ` ${user.email.toUpperCase()} ` });

  await expect(page.getByRole('heading', { name: 'Welcome, Alex' })).toBeVisible();
});

test('a cold start with an expired token and no server shows Home with its figures', async ({
  openApp,
}) => {
  const user = await createTestUser();
  await pushRecords(user, { rounds: Array.from({ length: 15 }, () => buildPlayedRound()) });
  const page = await openApp(user);
  await expect(getVisibleText(page, '90.0')).toBeVisible();
  await invalidateAccessToken(page);
  await page.route(`${API_URL}/**`, (route) => route.abort('connectionrefused'));

  await page.reload();

  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await expect(getVisibleText(page, '90.0')).toBeVisible();
});

test('an expired token is refreshed without a new sign-in', async ({ openApp }) => {
  const user = await createTestUser();
  const page = await openApp(user);
  await expect(page.getByRole('button', { name: 'Book your first round' })).toBeVisible();
  await invalidateAccessToken(page);
  await pushRecords(user, { rounds: [buildUpcomingRound()] });

  await page.reload();

  await expect(getVisibleText(page, /^\d+ days$/)).toBeVisible();
});

test.describe('after a sign-out with a queued change', () => {
  async function signOutWithQueuedTick(openApp: OpenApp): Promise<{ page: Page; user: TestUser }> {
    const user = await createTestUser();
    await pushRecords(user, { rounds: [buildUpcomingRound()] });
    const page = await openApp(user);
    await expect(getVisibleText(page, /^\d+ days$/)).toBeVisible();
    await setOffline(page, true);
    await page.getByRole('checkbox', { name: 'Glove' }).click();
    await signOut(page);
    await setOffline(page, false);
    return { page, user };
  }

  test('another account sees none of the data', async ({ openApp }) => {
    const { page } = await signOutWithQueuedTick(openApp);

    await submitSignIn(page, await createTestUser({ displayName: 'Robin' }));

    await expect(page.getByRole('heading', { name: 'Welcome, Robin' })).toBeVisible();
    await expect(page.getByText('Heron Marsh')).toHaveCount(0);
  });

  test('nothing uploads as another account', async ({ openApp }) => {
    const { page } = await signOutWithQueuedTick(openApp);
    const uploadedChanges: unknown[] = [];
    page.on('request', (request) => {
      if (request.url() === `${API_URL}/sync`)
        uploadedChanges.push(...request.postDataJSON().changes);
    });

    await submitSignIn(page, await createTestUser());
    await openSettings(page);

    await expect(getVisibleText(page, 'Everything is synced')).toBeVisible();
    expect(uploadedChanges).toEqual([]);
  });

  test('the change uploads when its account signs in again', async ({ openApp }) => {
    const { page, user } = await signOutWithQueuedTick(openApp);

    await submitSignIn(page, user);

    await expect
      .poll(() => pullChanges(user))
      .toMatchObject([{ record: { packing: [{ done: false }, { label: 'Glove', done: true }] } }]);
  });
});
