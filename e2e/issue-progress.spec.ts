import { buildIssue, buildPlayedRound } from '@niblick/domain/test/builders';
import { buildDailyRounds } from '@niblick/domain/test/history-builders';

import { createTestUser, expect, pushRecords, test } from './support';

test('an issue’s figure improves after practice and two better rounds', async ({ openApp }) => {
  const user = await createTestUser();
  await pushRecords(user, {
    issues: [buildIssue({ title: 'Lag putting', category: 'putting' })],
    rounds: buildDailyRounds([{ totalPutts: 41 }, { totalPutts: 43 }], 7),
  });
  const page = await openApp(user, { timezoneId: 'UTC' });
  await page.getByRole('button', { name: 'Lag putting' }).click();

  await page.getByRole('button', { name: 'Log practice' }).click();
  await page.getByRole('textbox', { name: 'Minutes' }).fill('45');
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect(page.getByText('Too early to say')).toBeVisible();
  const teeTime = new Date().toISOString();
  await pushRecords(user, {
    rounds: [38, 39].map((totalPutts) => buildPlayedRound({ teeTime, totalPutts })),
  });
  await page.reload();
  await page.getByRole('button', { name: 'Lag putting' }).click();

  await expect(page.getByRole('group', { name: '6.0 before practice, 2.5 since' })).toBeVisible();
});
