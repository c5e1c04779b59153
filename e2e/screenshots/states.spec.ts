import { buildPlayedRound } from '@niblick/domain/test/builders';
import type { Page } from '@playwright/test';

import { CREDENTIALS_KEY } from '../../lib/auth/stored-credentials';
import {
  API_URL,
  captureScreen,
  captureState,
  createTestUser,
  expect,
  type OpenApp,
  pressButton,
  pushRecords,
  setOffline,
  test,
  type TestUser,
} from '../support';
import { submitSignIn } from '../support/account';
import { openLog } from '../support/log';
import { addDatabaseFault, startDatabaseFault } from './database-faults';
import { disableTimeouts } from './timers';

async function createUserWithRound(): Promise<TestUser> {
  const user = await createTestUser();
  await pushRecords(user, { rounds: [buildPlayedRound()] });
  return user;
}

async function openHome(openApp: OpenApp, user: TestUser): Promise<Page> {
  const page = await openApp(user);
  await expect(page.getByText('Nothing booked')).toBeVisible();
  return page;
}

async function openRound(openApp: OpenApp, user: TestUser): Promise<Page> {
  const page = await openHome(openApp, user);
  await openLog(page, 'Rounds');
  await pressButton(page, /putts/);
  await expect(page.getByRole('button', { name: 'Delete round' })).toBeVisible();
  return page;
}

async function openFilledClubForm(openApp: OpenApp): Promise<Page> {
  const page = await openApp(await createTestUser());
  await openLog(page, 'Clubs');
  await pressButton(page, 'Add one club');
  await page.getByRole('textbox', { name: 'Name' }).fill('Driving iron');
  return page;
}

for (const tabName of ['Log', 'Stats']) {
  test(`${tabName}, loading`, async ({ openApp }) => {
    const openHangingApp = addDatabaseFault(openApp, {
      sqlPattern: 'from "round_summaries"',
      effect: 'hang',
    });
    const page = await openHangingApp(await createTestUser());
    await page.getByRole('tab', { name: tabName }).click();

    await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
    await captureScreen(page, `state-loading-${tabName.toLowerCase()}`);
  });
}

test('a round, loading', async ({ openApp }) => {
  const page = await openHome(openApp, await createUserWithRound());
  await openLog(page, 'Rounds');
  await expect(page.getByRole('button', { name: /putts/ })).toBeVisible();
  await startDatabaseFault(page, { sqlPattern: 'from "rounds"', effect: 'hang' });
  await pressButton(page, /putts/);

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'state-loading-round');
});

test('a failed read', async ({ openApp }) => {
  const openFailingApp = addDatabaseFault(openApp, {
    sqlPattern: 'from "practice_sessions"',
    effect: 'fail',
  });
  const page = await openFailingApp(await createUserWithRound());
  await openLog(page, 'Practice');

  await captureState(page, 'That didn’t load', 'state-error');
});

test('a failed save', async ({ openApp }) => {
  const openFailingApp = addDatabaseFault(openApp, {
    sqlPattern: 'insert into "clubs"',
    effect: 'fail',
  });
  const page = await openFilledClubForm(openFailingApp);
  await disableTimeouts(page, 2000);
  await pressButton(page, 'Save club');

  await captureState(page, 'That wasn’t saved', 'state-failed-save');
});

test('discarding a form', async ({ openApp }) => {
  const page = await openFilledClubForm(openApp);
  await pressButton(page, 'Close');

  await captureState(page, 'Discard changes?', 'state-discard');
});

test('deleting a round', async ({ openApp }) => {
  const page = await openRound(openApp, await createUserWithRound());
  await pressButton(page, 'Delete round');

  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'state-delete');
});

test('a round that another phone deleted', async ({ openApp }) => {
  const user = await createUserWithRound();
  const page = await openRound(openApp, user);
  await setOffline(page, true);
  const otherPage = await openRound(openApp, user);
  await pressButton(otherPage, 'Delete round');
  const upload = otherPage.waitForResponse(
    (response) => response.request().postData()?.includes('deletedAt') ?? false,
  );
  await otherPage.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await upload;
  await setOffline(page, false);

  await captureState(page, /no longer available/, 'state-deleted-elsewhere');
});

test('submitting', async ({ openApp }) => {
  const page = await openApp(null);
  await page.route(`${API_URL}/auth/signin`, () => undefined);
  await submitSignIn(page, { email: 'alex@example.com', password: 'correct-horse' });

  await expect(page.getByRole('button', { name: 'Sign in' })).toHaveAttribute('aria-busy', 'true');
  await captureScreen(page, 'state-submitting');
});

test('a failed start', async ({ openApp }) => {
  const page = await openApp(null, {
    expectedErrorPattern: /^restoreSession failed/,
    beforeLoad: (newPage) =>
      newPage.addInitScript((credentialsKey) => {
        const getItem = localStorage.getItem.bind(localStorage);
        Storage.prototype.getItem = (key) => {
          if (key === credentialsKey) throw new Error(`Reading ${key} failed`);
          return getItem(key);
        };
      }, CREDENTIALS_KEY),
  });

  await captureState(page, 'Something went wrong', 'state-crash');
});
