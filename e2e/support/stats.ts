import type { TestRecords } from '@niblick/domain/test/builders';
import { expect, type Locator, type Page } from '@playwright/test';

import { createTestUser, pushRecords } from './api';
import type { OpenApp, OpenAppOptions } from './fixtures';

export async function openStatsTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Stats' }).click();
}

/** Opens the Stats tab of a new account that has `records`. */
export async function openStats(openApp: OpenApp, records: TestRecords, options?: OpenAppOptions) {
  const user = await createTestUser();
  await pushRecords(user, records);
  const page = await openApp(user, options);
  await openStatsTab(page);
  await expect(page.getByRole('button', { name: 'Previous week' })).toBeVisible();
  return page;
}

export function getBarChart(page: Page): Locator {
  return page.getByRole('slider', { name: /^Strokes per round/ });
}
