import type { BoardPost } from '@niblick/domain';
import { buildPlayedRound } from '@niblick/domain/test/builders';

import {
  approveRecord,
  callApi,
  createTestUser,
  expect,
  MODERATION_URL,
  openPendingRecord,
  pullChanges,
  pushRecords,
  signInModerator,
  test,
} from './support';

async function createPendingRound({ displayName = 'Alex Morgan', course = 'Heron Marsh' } = {}) {
  const owner = await createTestUser({ displayName });
  const round = buildPlayedRound({ course, publish: true });
  await pushRecords(owner, { rounds: [round] });
  return { owner, round };
}

test('an edit made while the record is open is not published by that approval', async ({
  page,
}) => {
  const { owner, round } = await createPendingRound();
  await signInModerator(page);
  await openPendingRecord(page, round.id);
  const editedRound = { ...round, course: 'Unreviewed name', updatedAt: new Date().toISOString() };
  await pushRecords(owner, { rounds: [editedRound] });

  await page.getByRole('button', { name: 'Approve' }).click();

  await expect(page.getByRole('alert')).toContainText('The owner changed this record');
  await expect(page.getByRole('heading', { name: 'Unreviewed name' })).toBeVisible();
  expect(await pullChanges(owner)).toMatchObject([{ record: { reviewStatus: 'pending' } }]);
});

test('markup in a name and a course appears as text', async ({ page }) => {
  const { round } = await createPendingRound({
    displayName: '"><b>Alex</b>',
    course: '<i>Links</i>',
  });
  await signInModerator(page);

  await openPendingRecord(page, round.id);

  await expect(page.getByText('"><b>Alex</b>')).toBeVisible();
  await expect(page.getByRole('heading', { name: '<i>Links</i>' })).toBeVisible();
});

test('markup in a reported post appears as text', async ({ browser, page }) => {
  const { owner, round } = await createPendingRound();
  await approveRecord(browser, round.id);
  const text = '<script>document.title = "changed"</script>';
  const post = await callApi<BoardPost>(
    await createTestUser(),
    'POST',
    `/records/round/${round.id}/posts`,
    { text },
  );
  await callApi(owner, 'POST', '/reports', {
    targetType: 'post',
    targetId: post.id,
    reason: 'spam',
  });
  await signInModerator(page);

  await page.goto(`${MODERATION_URL}/reports?limit=100`);

  await expect(page.getByText(text)).toBeVisible();
});

test('a record can be rejected with the keyboard alone', async ({ page }) => {
  const { owner, round } = await createPendingRound();
  await signInModerator(page);
  await openPendingRecord(page, round.id);

  // The skip link, then the record's link, Approve and the reason.
  for (const key of ['Tab', 'Enter', 'Tab', 'Tab', 'Tab']) {
    await page.keyboard.press(key);
  }
  await page.keyboard.type('Not a real course');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('status')).toContainText('Rejected');
  expect(await pullChanges(owner)).toMatchObject([
    { record: { reviewReason: 'Not a real course' } },
  ]);
});
