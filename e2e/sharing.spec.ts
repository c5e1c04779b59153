import { buildPracticeSession } from '@niblick/domain/test/builders';

import {
  callApi,
  createMutualFollowers,
  createSharedRound,
  createTestUser,
  expect,
  openOwnRound,
  openSharedRecord,
  pushRecords,
  rejectRecord,
  setOffline,
  submitPost,
  test,
} from './support';

test('a post appears live on the owner’s round', async ({ openApp, browser }) => {
  const { alex, robin } = await createMutualFollowers();
  await createSharedRound(browser, robin);
  const robinPage = await openApp(robin);
  await openOwnRound(robinPage, 'Heron Marsh');
  const alexPage = await openApp(alex);
  await openSharedRecord(alexPage, robin, 'Heron Marsh');

  await submitPost(alexPage, 'Lovely two on the 6th.');

  await expect(robinPage.getByRole('button', { name: 'post by Alex Morgan' })).toBeVisible();
});

test('the owner removes another golfer’s post', async ({ openApp, browser }) => {
  const { alex, robin } = await createMutualFollowers();
  const round = await createSharedRound(browser, alex);
  await callApi(robin, 'POST', `/records/round/${round.id}/posts`, { text: 'Bandit!' });
  const page = await openApp(alex);
  await openOwnRound(page, 'Heron Marsh');

  await page.getByRole('button', { name: 'post by Robin Shaw' }).click();
  await page.getByRole('button', { name: 'Remove post' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();

  await expect(page.getByText('No posts yet')).toBeVisible();
});

test('a round switched off while offline is hidden on reconnect', async ({ openApp, browser }) => {
  const { alex, robin } = await createMutualFollowers();
  const round = await createSharedRound(browser, alex);
  const page = await openApp(alex);
  await openOwnRound(page, 'Heron Marsh');
  await setOffline(page, true);

  await page.getByRole('switch', { name: 'Publish this round' }).click();
  await expect(page.getByText('It will be hidden as soon as you reconnect')).toBeVisible();
  await setOffline(page, false);

  await expect(page.getByText('Only you can see it')).toBeVisible();
  await expect(callApi(robin, 'GET', `/records/round/${round.id}`)).rejects.toThrow('returned 404');
});

test('a rejected practice session shows the reason', async ({ openApp, browser }) => {
  const user = await createTestUser();
  const session = buildPracticeSession({ balls: 80 });
  await pushRecords(user, { practiceSessions: [session] });
  const page = await openApp(user);
  await page.getByRole('tab', { name: 'Log' }).click();
  await page.getByRole('tab', { name: 'Practice' }).click();
  await page.getByRole('button', { name: '80 balls' }).click();
  await page.getByRole('switch', { name: 'Publish this session' }).click();

  await rejectRecord(browser, session.id, 'The notes have a phone number.');

  await expect(page.getByText('Not approved: The notes have a phone number.')).toBeVisible();
});
