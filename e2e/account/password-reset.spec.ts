import { formatFriendId } from '@niblick/domain';
import { buildPlayedRound } from '@niblick/domain/test/builders';

import { createTestUser, expect, getVisibleText, pushRecords, test } from '../support';
import { openSettings, requestResetCode, submitNewPassword } from '../support/account';

test('a password reset keeps the rounds, friend ID and points', async ({ openApp }) => {
  const user = await createTestUser();
  await pushRecords(user, { rounds: [buildPlayedRound({ stage: 'reviewed', totalStrokes: 88 })] });
  const page = await openApp(null);

  await submitNewPassword(page, await requestResetCode(page, user.email));

  await expect(getVisibleText(page, '88.0')).toBeVisible();
  await openSettings(page);
  await expect(getVisibleText(page, formatFriendId(user.profile.friendId))).toBeVisible();
  await expect(page.getByText('260', { exact: true })).toBeVisible();
});

test('a password reset signs out the other devices', async ({ openApp }) => {
  const user = await createTestUser();
  const otherPage = await openApp(user);
  await expect(otherPage.getByRole('heading', { name: 'Welcome, Alex' })).toBeVisible();
  const page = await openApp(null);

  await submitNewPassword(page, await requestResetCode(page, user.email));

  await expect(otherPage.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
