import { buildRound } from '@niblick/domain/test/builders';

import { createTestUser, expect, pushRecords, test } from './support';

test('a 14:00 booked in London is today at 14:00 on a phone in Auckland', async ({ openApp }) => {
  const user = await createTestUser();
  // This instant falls on the 14th in Auckland.
  const round = buildRound({ teeTime: '2027-06-13T13:00:00.000Z', timeZone: 'Europe/London' });
  await pushRecords(user, { rounds: [round] });

  const page = await openApp(user, {
    timezoneId: 'Pacific/Auckland',
    beforeLoad: (newPage) => newPage.clock.install({ time: '2027-06-13T08:00:00+12:00' }),
  });

  await expect(page.getByRole('button', { name: /Today.*13 Jun, 14:00/ })).toBeVisible();
});
