import { buildPlayedRound } from '@niblick/domain/test/builders';
import type { Page } from '@playwright/test';

import {
  createUniqueEmail,
  expect,
  getVisibleText,
  pullChanges,
  pushRecords,
  signInTestUser,
  test,
  type OpenApp,
  type TestUser,
} from '../support';
import { removeUserRow, submitSignIn, submitSignUp } from '../support/account';

/** Signs up and syncs a round, then lets the server lose the account, which signs the phone out. */
async function loseAccount(openApp: OpenApp): Promise<{ page: Page; user: TestUser }> {
  const email = createUniqueEmail();
  const page = await openApp(null);
  await submitSignUp(page, email);
  await expect(page.getByRole('heading', { name: 'Welcome, Alex' })).toBeVisible();
  const user = await signInTestUser({ email, password: 'test-password' });
  await pushRecords(user, { rounds: [buildPlayedRound({ course: 'Heron Marsh' })] });
  await page.reload();
  await expect(getVisibleText(page, /Heron Marsh/).first()).toBeVisible();

  await removeUserRow(user);
  await page.reload();
  await expect(page.getByText('You’ve been signed out. Sign in again.')).toBeVisible();
  return { page, user };
}

test('signing up again after a restore shows and uploads the log', async ({ openApp }) => {
  const { page, user } = await loseAccount(openApp);

  await submitSignUp(page, user.email);

  await expect(getVisibleText(page, /Heron Marsh/).first()).toBeVisible();
  await expect.poll(() => pullChanges(user)).toMatchObject([{ record: { course: 'Heron Marsh' } }]);
});

test('a wrong password does not open the log of a lost account', async ({ openApp }) => {
  const { page, user } = await loseAccount(openApp);

  await submitSignIn(page, { email: user.email, password: 'wrong-password' });

  await expect(page.getByText('That email or password isn’t right.')).toBeVisible();
});
