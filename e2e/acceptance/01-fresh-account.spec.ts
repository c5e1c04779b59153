import { createUniqueEmail, expect, test } from '../support';
import { openSettings, submitSignUp } from '../support/account';

test('a fresh account has an empty Home, 250 points and an 8-character ID', async ({ openApp }) => {
  const page = await openApp(null);

  await submitSignUp(page, createUniqueEmail());

  await expect(page.getByRole('button', { name: 'Book your first round' })).toBeVisible();
  await openSettings(page);
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expect(page.getByText('250', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(
    page.getByText(/^[A-HJ-NP-Z2-9]{4} [A-HJ-NP-Z2-9]{4}$/).filter({ visible: true }),
  ).toBeVisible();
});
