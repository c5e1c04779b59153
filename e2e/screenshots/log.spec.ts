import { buildClub, buildIssue } from '@niblick/domain/test/builders';

import {
  captureScreen,
  captureState,
  createTestUser,
  expect,
  pressButton,
  pushRecords,
  signInSeededUser,
  test,
} from '../support';
import { openLog } from '../support/log';

const LISTS = [
  { listName: 'Rounds', emptyTitle: 'No rounds yet', rowName: /putts/ },
  { listName: 'Practice', emptyTitle: 'No practice yet', rowName: /balls/ },
  { listName: 'Clubs', emptyTitle: 'Your bag is empty', rowName: /^Driver/ },
  { listName: 'Issues', emptyTitle: 'No issues yet', rowName: /Overcome/ },
] as const;

for (const { listName, emptyTitle, rowName } of LISTS) {
  test(`${listName}, empty`, async ({ openApp }) => {
    const page = await openApp(await createTestUser());
    await openLog(page, listName);

    await expect(page.getByRole('heading', { name: emptyTitle })).toBeVisible();
    await captureScreen(page, `log-${listName.toLowerCase()}-empty`);
  });

  test(`${listName}, filled`, async ({ openApp }) => {
    const page = await openApp(await signInSeededUser());
    await openLog(page, listName);

    await expect(page.getByRole('button', { name: rowName }).first()).toBeVisible();
    await captureScreen(page, `log-${listName.toLowerCase()}`);
  });
}

test('calendar', async ({ openApp }) => {
  const page = await openApp(await signInSeededUser());
  await openLog(page, 'Rounds');
  await page.getByRole('button', { name: 'Calendar' }).click();

  await expect(page.getByText('No rounds on this day.')).toBeVisible();
  await captureScreen(page, 'calendar-today');
  await page.getByRole('button', { name: 'Previous month' }).click();
  await page
    .getByRole('radio', { name: /played/ })
    .first()
    .click();
  await captureScreen(page, 'calendar-played-day');
});

test('practice detail and form', async ({ openApp }) => {
  const page = await openApp(await signInSeededUser());
  await openLog(page, 'Practice');
  await page
    .getByRole('button', { name: /Ladder/ })
    .first()
    .click();

  await expect(page.getByRole('heading', { name: 'Notes' })).toBeVisible();
  await captureScreen(page, 'practice-detail');
  await page.getByRole('button', { name: 'Edit' }).click();
  await expect(page.getByRole('textbox', { name: 'Minutes' })).toBeVisible();
  await captureScreen(page, 'practice-form');
  await pressButton(page, /^Currency/);
  await captureState(page, 'Another currency', 'practice-form-currency');
  await pressButton(page, 'Dismiss');
  await page.getByRole('textbox', { name: 'Minutes' }).fill('601');
  await page.getByRole('textbox', { name: 'Cost' }).fill('-4');
  await page.getByRole('button', { name: 'Save practice' }).click();
  await captureScreen(page, 'practice-form-invalid');
});

test('club detail', async ({ openApp }) => {
  const page = await openApp(await signInSeededUser());
  await openLog(page, 'Clubs');
  await page.getByRole('button', { name: /^Driver/ }).click();

  await expect(page.getByRole('button', { name: 'Retire club' })).toBeVisible();
  await captureScreen(page, 'club-detail');
});

test('a bag over the limit', async ({ openApp }) => {
  const user = await createTestUser();
  const clubs = Array.from({ length: 15 }, (_, index) =>
    buildClub({ name: `${46 + index}° wedge`, type: 'wedge', loft: 46 + index }),
  );
  await pushRecords(user, { clubs });
  const page = await openApp(user);
  await openLog(page, 'Clubs');

  await expect(page.getByText('15 of 14')).toBeVisible();
  await captureScreen(page, 'log-clubs-over-limit');
  await page.getByRole('button', { name: 'Add a club' }).click();
  await captureScreen(page, 'club-form');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /^46° wedge/ }).click();
  await captureScreen(page, 'club-detail-unused');
  await pressButton(page, 'Delete');
  await captureState(page, 'Delete this club?', 'club-delete');
});

test('long names', async ({ openApp }) => {
  const user = await createTestUser();
  await pushRecords(user, {
    clubs: [buildClub({ name: 'Grandfather’s persimmon driver of 1962', active: false })],
    issues: [
      buildIssue({
        title: 'Leaving every downhill left-to-right putt short when the greens are quick',
      }),
    ],
  });
  const page = await openApp(user);
  await pressButton(page, /^Leaving/);
  await captureState(page, 'Is it working?', 'issue-detail-long-title');
  await pressButton(page, 'Back');

  await openLog(page, 'Clubs');
  await pressButton(page, /^Grandfather/);
  await captureState(page, 'Put back in the bag', 'club-detail-long-name');
});

test('an issue in practice', async ({ openApp }) => {
  const page = await openApp(await signInSeededUser());
  await page.getByRole('button', { name: /^Three-putts/ }).click();

  await expect(page.getByRole('img', { name: /^Rounds before practice/ })).toBeVisible();
  await captureScreen(page, 'issue-detail');
});

test('issue detail and form', async ({ openApp }) => {
  const page = await openApp(await signInSeededUser());
  await openLog(page, 'Issues');
  await page.getByRole('button', { name: /Overcome/ }).click();

  await expect(page.getByRole('button', { name: 'Reopen' })).toBeVisible();
  await captureScreen(page, 'issue-detail-overcome');
  await page.getByRole('button', { name: 'Edit' }).click();
  await captureScreen(page, 'issue-form');
});
