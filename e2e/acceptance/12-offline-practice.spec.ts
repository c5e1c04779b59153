import { createTestUser, expect, pullChanges, reloadOffline, setOffline, test } from '../support';
import { openLog, savePractice } from '../support/log';

test('practice added in airplane mode is saved locally and syncs after reconnecting', async ({
  openApp,
}) => {
  const user = await createTestUser();
  const page = await openApp(user);
  await openLog(page, 'Practice');
  await setOffline(page, true);

  await page.getByRole('button', { name: 'Add practice' }).click();
  await savePractice(page, '45');
  await page.getByRole('button', { name: /45 min/ }).waitFor();
  await reloadOffline(page);
  await openLog(page, 'Practice');
  await expect(page.getByRole('button', { name: /45 min/ })).toBeVisible();
  expect(await pullChanges(user)).toEqual([]);

  await setOffline(page, false);
  await expect
    .poll(() => pullChanges(user))
    .toMatchObject([{ type: 'practice', record: { minutes: 45 } }]);
});
