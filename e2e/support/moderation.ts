import { expect, type Browser, type Page } from '@playwright/test';

import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from '../../dev/test-logins';
import { API_URL } from './urls';

export const MODERATION_URL = `${API_URL}/moderation`;

export async function signInModerator(page: Page, siteUrl = MODERATION_URL): Promise<void> {
  await page.goto(siteUrl);
  await page.getByLabel('Email').fill(TEST_LOGINS.moderator.email);
  await page.getByLabel('Password').fill(TEST_LOGIN_PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Review', exact: true })).toBeVisible();
}

/** Opens the record's review page. It waits for the record, which a device may still be uploading. */
export async function openPendingRecord(page: Page, recordId: string): Promise<void> {
  const loadPage = async () => (await page.goto(`${MODERATION_URL}/records/${recordId}`))?.status();
  await expect.poll(loadPage).toBe(200);
}

export async function approveRecord(browser: Browser, recordId: string): Promise<void> {
  const page = await browser.newPage();
  await signInModerator(page);
  await openPendingRecord(page, recordId);
  await page.getByRole('button', { name: 'Approve' }).click();
  await expect(page.getByRole('status')).toContainText('Approved');
  await page.close();
}

export async function rejectRecord(
  browser: Browser,
  recordId: string,
  reason: string,
): Promise<void> {
  const page = await browser.newPage();
  await signInModerator(page);
  await openPendingRecord(page, recordId);
  await page.getByLabel('Reason for rejecting').fill(reason);
  await page.getByRole('button', { name: 'Reject' }).click();
  await expect(page.getByRole('status')).toContainText('Rejected');
  await page.close();
}
