import {
  callApi,
  createMutualFollowers,
  expect,
  getVisibleText,
  openProfile,
  openSocialTab,
  openThread,
  reloadOffline,
  sendMessage,
  setOffline,
  submitMessage,
  test,
} from './support';

test('a first message raises the badge, and is marked read when opened', async ({ openApp }) => {
  const { alex, robin } = await createMutualFollowers();
  const alexPage = await openApp(alex);
  const robinPage = await openApp(robin);
  await openProfile(alexPage, robin);
  await alexPage.getByRole('button', { name: 'Message', exact: true }).click();

  await submitMessage(alexPage, 'Friday at 8:40?');

  await expect(getVisibleText(alexPage, /· Sent$/)).toBeVisible();
  await robinPage.getByRole('tab', { name: 'Fairway, 1 unread' }).click();
  await robinPage.getByRole('button', { name: 'Alex Morgan · 1 unread' }).click();
  await expect(getVisibleText(alexPage, /· Read$/)).toBeVisible();
});

test('a message appears live in the open thread', async ({ openApp }) => {
  const { alex, robin } = await createMutualFollowers();
  await sendMessage(alex, robin, 'Friday?');
  const page = await openApp(alex);
  await openThread(page, robin);
  await expect(page.getByRole('button', { name: 'You: Friday?', exact: true })).toBeVisible();

  await sendMessage(robin, alex, 'Count me in');

  await expect(page.getByRole('button', { name: 'Robin Shaw: Count me in' })).toBeVisible();
});

test('a message written offline survives a restart and is sent on reconnect', async ({
  openApp,
}) => {
  const { alex, robin } = await createMutualFollowers();
  const { threadId } = await sendMessage(robin, alex, 'How was it?');
  const page = await openApp(alex);
  await openThread(page, robin);
  await setOffline(page, true);
  await submitMessage(page, 'Broke 90!');
  await expect(page.getByRole('textbox', { name: 'Write a message' })).toHaveValue('');
  await reloadOffline(page);
  await openSocialTab(page);

  await setOffline(page, false);

  await expect(page.getByRole('button', { name: 'You: Broke 90!' })).toBeVisible();
  expect(await callApi(robin, 'GET', `/threads/${threadId}/messages`)).toMatchObject({
    items: [{ text: 'Broke 90!' }, { text: 'How was it?' }],
  });
});

test('scrolling up loads the older messages', async ({ openApp }) => {
  const { alex, robin } = await createMutualFollowers();
  for (let number = 1; number <= 40; number += 1) {
    await sendMessage(robin, alex, `Tip ${number}.`);
  }
  const page = await openApp(alex);
  await openThread(page, robin);
  await page.getByRole('button', { name: 'Robin Shaw: Tip 40.' }).hover();

  await expect
    .poll(async () => {
      await page.mouse.wheel(0, -2000);
      return page.getByRole('button', { name: 'Robin Shaw: Tip 1.' }).count();
    })
    .toBe(1);
});

test('the open thread becomes read-only after an unfollow', async ({ openApp }) => {
  const { alex, robin } = await createMutualFollowers();
  await sendMessage(robin, alex, 'Good game');
  const page = await openApp(alex);
  await openThread(page, robin);

  await callApi(robin, 'DELETE', `/follows/${alex.profile.id}`);

  await expect(page.getByText('You can write again once you follow each other')).toBeVisible();
  await expect(page.getByRole('textbox')).toBeHidden();
});

test('a reply removes the thread from Awaiting reply', async ({ openApp }) => {
  const { alex, robin } = await createMutualFollowers();
  await sendMessage(robin, alex, 'What club?');
  const page = await openApp(alex);
  await openSocialTab(page);
  await page.getByRole('checkbox', { name: 'Awaiting reply' }).click();
  await page.getByRole('button', { name: 'Robin Shaw · ' }).click();

  await submitMessage(page, 'Seven iron');
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: 'Nobody’s waiting on you' })).toBeVisible();
});
