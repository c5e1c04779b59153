import { createTestUser, expect, pushRecords, reloadOffline, setOffline, test } from '../support';
import { buildUpcomingRound } from '../support/account';
import { openLog } from '../support/log';

test('packing ticks survive a restart, without the server', async ({ openApp }) => {
  const user = await createTestUser();
  await pushRecords(user, { rounds: [buildUpcomingRound()] });
  const page = await openApp(user);
  await page.getByRole('checkbox', { name: 'Balls' }).waitFor();
  await setOffline(page, true);

  await page.getByRole('checkbox', { name: 'Balls' }).click();
  await page.getByRole('checkbox', { name: 'Glove' }).click();
  await openLog(page, 'Rounds');
  await page.getByText('2 of 2 packed').waitFor();
  await reloadOffline(page);

  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['Balls', 'Glove']);
});
