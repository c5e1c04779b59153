import {
  callApi,
  captureScreen,
  captureState,
  createTestUser,
  expect,
  setOffline,
  test,
} from '../support';
import {
  createSuspendedUser,
  requestResetCode,
  submitNewPassword,
  submitSignIn,
  submitSignUp,
} from '../support/account';

test('sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await captureScreen(page, 'auth-sign-in');

  await submitSignIn(page, { email: 'alex@example.com', password: 'wrong-password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth-sign-in-refused');
});

test('sign-up', async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByRole('button', { name: 'Create an account' }).click();
  await captureScreen(page, 'auth-sign-up');

  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByRole('alert')).toHaveCount(3);
  await captureScreen(page, 'auth-sign-up-invalid');
});

test('sign-up offline', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await setOffline(page, true);
  await submitSignUp(page, 'alex@example.com');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth-sign-up-offline');
});

test('forgotten password', async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByRole('button', { name: 'Forgot it?' }).click();
  await captureScreen(page, 'auth-forgot-password');
});

test('reset code', async ({ openApp }) => {
  const page = await openApp(null);
  await requestResetCode(page, (await createTestUser()).email);
  await captureScreen(page, 'auth-reset-password');

  await submitNewPassword(page, '123');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth-reset-password-invalid');
});

test('suspended account', async ({ openApp }) => {
  const page = await openApp(null);
  await submitSignIn(page, await createSuspendedUser());
  await captureState(page, 'Account suspended', 'auth-suspended');
});

test('deleted account', async ({ openApp }) => {
  const user = await createTestUser();
  const page = await openApp(user);
  await callApi(user, 'DELETE', '/me', { password: user.password });
  await captureState(page, /has been deleted/, 'auth-account-deleted');
});
