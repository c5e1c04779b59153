import { buildDailyRounds } from '@niblick/domain/test/history-builders';

import { createTestUser, expect, pushRecords, test } from '../support';
import { openStatsTab } from '../support/stats';

test('rounds of 90, 88, 92, 85 and 95 average 90.0, with best 85 and podium 85, 88, 90', async ({
  openApp,
}) => {
  const user = await createTestUser();
  const rounds = buildDailyRounds([90, 88, 92, 85, 95].map((totalStrokes) => ({ totalStrokes })));
  await pushRecords(user, { rounds });

  const page = await openApp(user);

  await expect(page.getByRole('group', { name: '5-round avg: 90.0' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Best: 85' })).toBeVisible();
  await openStatsTab(page);
  await expect(page.getByRole('button', { name: '1st: 85' })).toBeVisible();
  await expect(page.getByRole('button', { name: '2nd: 88' })).toBeVisible();
  await expect(page.getByRole('button', { name: '3rd: 90' })).toBeVisible();
});
