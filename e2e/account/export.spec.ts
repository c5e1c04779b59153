import { readFile } from 'node:fs/promises';

import type { Round } from '@niblick/domain';
import { buildPlayedRound } from '@niblick/domain/test/builders';

import { createTestUser, expect, pushRecords, setOffline, test, type OpenApp } from '../support';
import { openSettings } from '../support/account';

/** Syncs `rounds` to a device, exports them offline and returns the file's text. */
async function exportRoundsOffline(openApp: OpenApp, rounds: Round[]): Promise<string> {
  const user = await createTestUser();
  await pushRecords(user, { rounds });
  const page = await openApp(user);
  await openSettings(page);
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await setOffline(page, true);

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('button', { name: 'Rounds' }).click();
  const download = await downloadEvent;
  return readFile(await download.path(), 'utf8');
}

test('an 18 and a 9 export as 27 rows', async ({ openApp }) => {
  const rounds = [
    buildPlayedRound(),
    buildPlayedRound({ holeCount: 9, totalStrokes: 45, totalPutts: 18 }),
  ];

  const csv = await exportRoundsOffline(openApp, rounds);

  const [, ...rows] = csv.trim().split('\r\n');
  expect(rows).toHaveLength(27);
});

test('the file is UTF-8 with a byte order mark, so a spreadsheet keeps accents', async ({
  openApp,
}) => {
  const csv = await exportRoundsOffline(openApp, [buildPlayedRound({ course: 'Évian' })]);

  expect(csv).toMatch(/^\uFEFF.*Évian/s);
});
