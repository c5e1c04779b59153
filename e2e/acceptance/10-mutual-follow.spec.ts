import { createTestUser, expect, openProfile, openSocialTab, test } from '../support';

test('message and call buttons appear only once the follow is mutual', async ({ openApp }) => {
  const alex = await createTestUser({ displayName: 'Alex Morgan' });
  const robin = await createTestUser({ displayName: 'Robin Shaw' });
  const alexPage = await openApp(alex);
  const robinPage = await openApp(robin);
  const messageButton = alexPage.getByRole('button', { name: 'Message', exact: true });
  const callButton = alexPage.getByRole('button', { name: 'Video call' });

  await openProfile(alexPage, robin);
  await alexPage.getByRole('button', { name: 'Follow Robin Shaw' }).click();

  await expect(alexPage.getByRole('button', { name: 'Unfollow' })).toBeVisible();
  await expect(messageButton).toBeHidden();
  await expect(callButton).toBeHidden();

  await openSocialTab(robinPage);
  await robinPage.getByRole('tab', { name: 'Friends' }).click();
  await robinPage.getByRole('radio', { name: 'Followers' }).click();
  await robinPage.getByRole('button', { name: 'Follow back Alex Morgan' }).click();

  await expect(messageButton).toBeVisible();
  await expect(callButton).toBeVisible();
});
