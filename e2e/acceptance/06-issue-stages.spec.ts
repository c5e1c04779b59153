import { buildIssue } from '@niblick/domain/test/builders';

import { createTestUser, expect, pushRecords, test } from '../support';
import { savePractice } from '../support/log';

test('linked practice moves an issue to in practice, and Mark overcome takes it off Home', async ({
  openApp,
}) => {
  const user = await createTestUser();
  await pushRecords(user, { issues: [buildIssue({ title: 'Cut out three-putts' })] });
  const page = await openApp(user);
  const issueRow = page.getByRole('button', { name: /Cut out three-putts/ });

  await issueRow.click();
  await page.getByRole('button', { name: 'Log practice' }).click();
  await savePractice(page, '45');
  await expect(page.getByRole('group', { name: 'Stage: In practice' })).toBeVisible();

  await page.getByRole('button', { name: 'Mark overcome' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Book your first round' })).toBeVisible();
  await expect(issueRow).toBeHidden();
});
