import { buildClub } from '@niblick/domain/test/builders';

import { createTestUser, expect, pushRecords, test } from '../support';
import { openLog } from '../support/log';

test('a driver recorded as the tee club in two rounds shows 2 rounds', async ({ openApp }) => {
  const user = await createTestUser();
  await pushRecords(user, { clubs: [buildClub({ name: 'Driver' })] });
  const page = await openApp(user);
  await openLog(page, 'Rounds');

  for (const course of ['Heron Marsh', 'Oak Hollow']) {
    await page.getByRole('button', { name: 'Add a round' }).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /Play now/ })
      .click();
    await page.getByRole('textbox', { name: 'Course' }).fill(course);
    await page.getByRole('button', { name: 'Start round' }).click();
    await page.getByRole('radio', { name: 'Driver' }).click();
    await page.getByRole('button', { name: 'Close' }).click();
  }
  await openLog(page, 'Clubs');
  await page.getByRole('button', { name: /^Driver/ }).click();

  await expect(page.getByRole('group', { name: 'Used off the tee: 2 rounds' })).toBeVisible();
});
