import { buildPlayedRound } from '@niblick/domain/test/builders';

import {
  approveRecord,
  createTestUser,
  expect,
  openOwnRound,
  openProfile,
  openSharedRecord,
  pushRecords,
  test,
} from '../support';

test('a published round is hidden until a moderator approves it', async ({ openApp, browser }) => {
  const owner = await createTestUser({ displayName: 'Robin Shaw' });
  const round = buildPlayedRound({ course: 'Heron Marsh', totalStrokes: 88 });
  await pushRecords(owner, { rounds: [round] });
  const ownerPage = await openApp(owner);
  const viewerPage = await openApp(await createTestUser());

  await openOwnRound(ownerPage, 'Heron Marsh');
  await ownerPage.getByRole('switch', { name: 'Publish this round' }).click();
  await expect(ownerPage.getByText('Waiting for review')).toBeVisible();

  await openProfile(viewerPage, owner);
  await expect(viewerPage.getByRole('heading', { name: 'Nothing shared yet' })).toBeVisible();

  await approveRecord(browser, round.id);

  await expect(ownerPage.getByText('Published. If you change')).toBeVisible();
  await viewerPage.reload();
  await openSharedRecord(viewerPage, owner, 'Heron Marsh');
  await expect(viewerPage.getByRole('group', { name: 'Total 88, +16' })).toBeVisible();
});
