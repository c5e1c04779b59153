import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import {
  callApi,
  createMutualFollowers,
  createSharedRound,
  expect,
  MODERATION_URL,
  type OpenApp,
  openProfile,
  openSharedRecord,
  openSocialTab,
  openThread,
  sendMessage,
  setOffline,
  signInModerator,
  test,
} from './support';

/** Opens the block list of a user who has blocked Robin Shaw. */
async function openBlockedProfiles(openApp: OpenApp): Promise<Page> {
  const { alex, robin } = await createMutualFollowers();
  await callApi(alex, 'PUT', `/blocks/${robin.profile.id}`);
  const page = await openApp(alex);
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Blocked golfers' }).click();
  return page;
}

/** Returns the report's note, which is unique. */
async function submitReport(page: Page, actionName: string): Promise<string> {
  const note = `Reference ${randomUUID()}`;
  await page.getByRole('button', { name: actionName }).click();
  const sheet = page.getByRole('dialog', { name: actionName });
  await sheet.getByRole('radio', { name: 'Spam or a scam' }).click();
  await sheet.getByRole('textbox', { name: 'Note' }).fill(note);
  await sheet.getByRole('button', { name: 'Send report' }).click();
  await expect(sheet).toBeHidden();
  return note;
}

async function openReport(moderatorPage: Page, note: string): Promise<Locator> {
  await signInModerator(moderatorPage);
  await moderatorPage.goto(`${MODERATION_URL}/reports?limit=100`);
  return moderatorPage.getByRole('article').filter({ hasText: note });
}

test('a reported message reaches the moderator', async ({ openApp, page: moderatorPage }) => {
  const { alex, robin } = await createMutualFollowers();
  await sendMessage(robin, alex, 'Cheap drivers');
  const page = await openApp(alex);
  await openThread(page, robin);

  await page.getByRole('button', { name: 'Robin Shaw: Cheap drivers' }).click();
  const note = await submitReport(page, 'Report message');

  await expect(await openReport(moderatorPage, note)).toContainText('Cheap drivers');
});

test('a reported post reaches the moderator', async ({ openApp, browser, page: moderatorPage }) => {
  const { alex, robin } = await createMutualFollowers();
  const round = await createSharedRound(browser, robin);
  await callApi(robin, 'POST', `/records/round/${round.id}/posts`, { text: 'Buy my putter' });
  const page = await openApp(alex);
  await openSharedRecord(page, robin, 'Heron Marsh');

  await page.getByRole('button', { name: 'post by Robin Shaw' }).click();
  const note = await submitReport(page, 'Report post');

  await expect(await openReport(moderatorPage, note)).toContainText('Buy my putter');
});

test('a reported profile reaches the moderator', async ({ openApp, page: moderatorPage }) => {
  const { alex, robin } = await createMutualFollowers();
  const page = await openApp(alex);
  await openProfile(page, robin);

  await page.getByRole('button', { name: 'More options' }).click();
  const note = await submitReport(page, 'Report profile');

  await expect(await openReport(moderatorPage, note)).toContainText('Robin Shaw');
});

test('blocking from a message hides the thread on both phones', async ({ openApp }) => {
  const { alex, robin } = await createMutualFollowers();
  await sendMessage(robin, alex, 'Cheap drivers');
  const alexPage = await openApp(alex);
  const robinPage = await openApp(robin);
  await openThread(alexPage, robin);
  await openThread(robinPage, alex);

  await alexPage.getByRole('button', { name: 'Robin Shaw: Cheap drivers' }).click();
  await alexPage.getByRole('button', { name: 'Block Robin Shaw' }).click();
  await alexPage.getByRole('alertdialog').getByRole('button', { name: 'Block' }).click();

  await expect(alexPage.getByText('No conversations yet')).toBeVisible();
  await expect(robinPage.getByText('This conversation is no longer available')).toBeVisible();
});

test('a blocker’s round is gone from the cached feed offline', async ({ openApp, browser }) => {
  const { alex, robin } = await createMutualFollowers();
  await createSharedRound(browser, robin);
  const page = await openApp(alex);
  await openSocialTab(page);
  await page.getByRole('tab', { name: 'Shared' }).click();
  await page.getByRole('radio', { name: 'Following' }).click();
  await expect(page.getByRole('button', { name: 'Heron Marsh' })).toBeVisible();
  await page.getByRole('tab', { name: 'Friends' }).click();
  await page.getByRole('button', { name: /^Robin Shaw/ }).click();

  await callApi(robin, 'PUT', `/blocks/${alex.profile.id}`);
  await page.getByRole('button', { name: 'Go back' }).click();
  await setOffline(page, true);
  await page.getByRole('tab', { name: 'Shared' }).click();
  await page.getByRole('radio', { name: 'Following' }).click();

  await expect(page.getByText('No cards in yet')).toBeVisible();
});

test('Unblock shows no progress behind its confirmation', async ({ openApp }) => {
  const page = await openBlockedProfiles(openApp);
  const button = page.getByRole('button', { name: 'Unblock Robin Shaw' });

  await button.click();

  await expect(page.getByRole('alertdialog')).toBeVisible();
  await expect(button).toHaveAttribute('aria-busy', 'false');
});

test('a golfer can be unblocked in Settings', async ({ openApp }) => {
  const page = await openBlockedProfiles(openApp);

  await page.getByRole('button', { name: 'Unblock Robin Shaw' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Unblock' }).click();

  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
});
