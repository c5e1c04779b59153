import { repeatValue } from '@niblick/domain/test/builders';

import { createTestUser, expect, test } from '../support';
import { enterScores, startRound } from '../support/scorecard';

test('40 putts propose a putting issue, which Home shows as found', async ({ openApp }) => {
  const page = await openApp(await createTestUser());
  await startRound(page);
  await enterScores(page, [
    ...repeatValue({ strokes: 5, putts: 3 }, 4),
    ...repeatValue({ strokes: 5, putts: 2 }, 14),
  ]);

  await page.getByRole('button', { name: 'Finish' }).click();
  await expect(page.getByLabel('Putts: 40', { exact: true })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Putting' })).toBeChecked();
  await page.getByRole('button', { name: 'Create issue' }).click();
  await page.getByRole('button', { name: 'Mark reviewed' }).click();

  await expect(page.getByRole('heading', { name: 'Working on' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Cut out three-putts.*Found/ })).toBeVisible();
});
