import { createTestUser, expect, signInTestUser, test } from '../support';
import { openSettings, submitAccountDeletion } from '../support/account';

test('a deleted account can no longer sign in', async ({ openApp }) => {
  const user = await createTestUser();
  const page = await openApp(user);
  await openSettings(page);

  await submitAccountDeletion(page, user.password);

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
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
