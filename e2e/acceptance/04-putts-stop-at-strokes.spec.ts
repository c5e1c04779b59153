import { createTestUser, expect, test } from '../support';
import { startRound } from '../support/scorecard';

test('the putts stepper stops at the strokes value', async ({ openApp }) => {
  const page = await openApp(await createTestUser());
  await startRound(page);
  await page.getByRole('button', { name: 'Decrease strokes' }).click();

  await page.getByRole('button', { name: 'Increase putts' }).click({ clickCount: 4 });

  await expect(page.getByRole('slider', { name: 'Strokes' })).toHaveText('3');
  await expect(page.getByRole('slider', { name: 'Putts' })).toHaveText('3');
  await expect(page.getByRole('button', { name: 'Increase putts' })).toBeDisabled();
});
