import { createTestUser, expect, fillDateTimeField, test } from '../support';
import { openLog } from '../support/log';

test('a round booked 10 days ahead shows "10 days", its packing list and a calendar dot', async ({
  openApp,
}) => {
  const page = await openApp(await createTestUser(), {
    timezoneId: 'America/Chicago',
    beforeLoad: (newPage) => newPage.clock.install({ time: '2027-06-03T09:00:00-05:00' }),
  });

  await page.getByRole('button', { name: 'Book your first round' }).click();
  await page.getByRole('textbox', { name: 'Course' }).fill('Heron Marsh');
  await fillDateTimeField(page, 'Date', '2027-06-13');
  // In UTC this tee time falls on the 14th.
  await fillDateTimeField(page, 'Tee time', '19:30');
  await page.getByRole('button', { name: 'Book round' }).click();

  await expect(page.getByRole('button', { name: /10 days/ })).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveText(['Balls', 'Glove', 'Tees', 'Rain gear']);
  await openLog(page, 'Rounds');
  await page.getByRole('button', { name: 'Calendar' }).click();
  await expect(page.getByRole('radio', { name: /booked/ })).toHaveText('13');
});
