import { randomBytes } from 'node:crypto';

import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { Client } from 'pg';
import sharp from 'sharp';

import { dropDatabases, getDatabaseUrl } from '../../dev/database';
import { startDevServerProcess } from '../../dev/server-process';
import { signInModerator } from '../support';

const VIEWPORTS = [
  { width: 1200, height: 800 },
  { width: 320, height: 568 },
];

// These tests change the seeded queues, so each one has a server and a database of its own.
const test = base.extend<{ site: { url: string; database: Client } }>({
  site: async ({ page }, runTest) => {
    const databaseName = `niblick_e2e_${randomBytes(4).toString('hex')}`;
    const environment = { PORT: '0', DATABASE_URL: getDatabaseUrl(databaseName) };
    const server = await startDevServerProcess({ stdout: 'ignore', environment });
    const database = new Client(environment.DATABASE_URL);
    await database.connect();

    await runTest({ url: `http://localhost:${server.port}/moderation`, database });

    await page.context().close();
    await database.end();
    await server.stop();
    await dropDatabases(databaseName);
  },
});

/** Captures the whole page on a desktop and a small phone, and fails on any axe violation. */
async function capturePage(page: Page, name: string): Promise<void> {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      const path = `screenshots/moderation-${name}-${colorScheme}-${viewport.width}.png`;
      await page.screenshot({ path, fullPage: true, scale: 'css' });
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      expect.soft(violations, `Violations in ${path}`).toEqual([]);
    }
  }
}

test('moderation sign-in', async ({ page, site }) => {
  await page.goto(site.url);
  await capturePage(page, 'sign-in');

  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('Enter your password')).toBeVisible();
  await capturePage(page, 'sign-in-invalid');

  await page.getByLabel('Email').fill('moderator@niblick.test');
  await page.getByLabel('Password').fill('wrong-password');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capturePage(page, 'sign-in-refused');
});

test('moderation review queue', async ({ page, site }) => {
  await signInModerator(page, site.url);
  await capturePage(page, 'review');

  await page.getByRole('button', { name: 'Reject' }).first().click();
  await expect(page.getByText('Tell the owner why')).toBeVisible();
  await capturePage(page, 'review-invalid');

  await site.database.query(
    `update records set change = replace(change::text, 'Half and', 'Only')::json`,
  );
  await page.getByRole('button', { name: 'Approve' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capturePage(page, 'review-changed');

  await page.getByRole('button', { name: 'Approve' }).click();
  await page
    .getByRole('article', { name: 'Priya' })
    .getByRole('button', { name: 'Approve' })
    .click();
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await capturePage(page, 'review-empty');

  await page.goto(`${site.url}/records/${crypto.randomUUID()}`);
  await capturePage(page, 'review-withdrawn');
});

test('moderation reports and suspensions', async ({ page, site }) => {
  const avatar = await sharp('assets/icon.png').resize(512).webp().toBuffer();
  await site.database.query(
    `update reports set reported_avatar = $1 where target_type = 'profile'`,
    [avatar],
  );
  await signInModerator(page, site.url);
  await page.goto(`${site.url}/reports`);
  await capturePage(page, 'reports');

  await page.getByLabel('Hide the post').check();
  await page.getByLabel('Suspend the account').first().check();
  await page.getByRole('button', { name: 'Apply and close' }).first().click();
  await expect(page.getByRole('status')).toBeVisible();
  await page.getByRole('button', { name: 'Apply and close' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capturePage(page, 'reports-invalid');

  await page.getByRole('button', { name: 'Dismiss' }).click();
  await expect(page.getByText('No open reports')).toBeVisible();
  await capturePage(page, 'reports-empty');

  await page.goto(`${site.url}/suspended`);
  await capturePage(page, 'suspended');

  await page.getByRole('button', { name: 'Reinstate' }).click();
  await expect(page.getByText('Nobody is suspended')).toBeVisible();
  await capturePage(page, 'suspended-empty');

  await page.goto(`${site.url}/history?limit=6`);
  await capturePage(page, 'history');
});

test('moderation history before any decision', async ({ page, site }) => {
  await site.database.query('delete from moderation_actions');
  await signInModerator(page, site.url);
  await page.goto(`${site.url}/history`);
  await capturePage(page, 'history-empty');
});
