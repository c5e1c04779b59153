import { callApi, createTestUser, expect, signInTestUser, test } from '../support';
import {
  createSuspendedUser,
  openSettings,
  submitAccountDeletion,
  submitSignIn,
} from '../support/account';

test('a deleted account can no longer sign in', async ({ openApp }) => {
  const user = await createTestUser();
  const page = await openApp(user);
  await openSettings(page);

  await submitAccountDeletion(page, user.password);

  await expect(page.getByText(`The account ${user.email} has been deleted.`)).toBeVisible();
  await expect(signInTestUser(user)).rejects.toThrow('invalid_credentials');
});

test('a wrong password deletes nothing', async ({ openApp }) => {
  const user = await createTestUser();
  const page = await openApp(user);
  await openSettings(page);

  await submitAccountDeletion(page, 'wrong-password');

  await expect(page.getByRole('alert')).toHaveText('That password isn’t right.');
  await expect(signInTestUser(user)).resolves.toMatchObject({ profile: user.profile });
});

test('another device learns of the deletion', async ({ openApp }) => {
  const user = await createTestUser();
  const page = await openApp(user);
  await expect(page.getByRole('heading', { name: 'Welcome, Alex' })).toBeVisible();

  await callApi(user, 'DELETE', '/me', { password: user.password });

  await expect(page.getByText(`The account ${user.email} has been deleted.`)).toBeVisible();
});

test('a suspended golfer can delete the account', async ({ openApp }) => {
  const user = await createSuspendedUser();
  const page = await openApp(null);
  await submitSignIn(page, user);
  await expect(page.getByRole('heading', { name: 'Account suspended' })).toBeVisible();

  await page.getByRole('textbox', { name: 'Password' }).fill(user.password);
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByText(`The account ${user.email} has been deleted.`)).toBeVisible();
  await expect(signInTestUser(user)).rejects.toThrow('invalid_credentials');
});
