import type { Round } from '@niblick/domain';
import { buildRound } from '@niblick/domain/test/builders';
import { expect, type Page } from '@playwright/test';
import { addDays } from 'date-fns';
import { Client } from 'pg';

import { CREDENTIALS_KEY } from '../../lib/auth/stored-credentials';
import { callApi, createTestUser, type TestUser } from './api';

export function buildUpcomingRound(): Round {
  return buildRound({ teeTime: addDays(new Date(), 10).toISOString() });
}

async function runQuery(text: string, values: string[]): Promise<void> {
  const database = new Client(process.env.E2E_DATABASE_URL);
  await database.connect();
  await database.query(text, values);
  await database.end();
}

export async function createSuspendedUser(): Promise<TestUser> {
  const user = await createTestUser();
  await runQuery('update users set suspended_at = now() where id = $1', [user.profile.id]);
  return user;
}

/** Leaves the database as a backup from before the account has it. */
export function removeUserRow(user: TestUser): Promise<void> {
  return runQuery('delete from users where id = $1', [user.profile.id]);
}

export async function openSettings(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Settings' }).click();
}

export async function submitSignIn(
  page: Page,
  { email, password }: { email: string; password: string },
): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function submitSignUp(page: Page, email: string): Promise<void> {
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Alex Morgan');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill('test-password');
  await page.getByRole('button', { name: 'Create account' }).click();
}

/** Signs out, starting from Home. */
export async function signOut(page: Page): Promise<void> {
  await openSettings(page);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
}

/** Asks for a reset code, starting from sign-in, and returns the code that was mailed. */
export async function requestResetCode(page: Page, email: string): Promise<string> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Forgot it?' }).click();
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  const mail = await callApi<{ text: string }>(null, 'GET', `/dev/mail?to=${email}`);
  return mail.text.match(/\d{6}/)?.[0] ?? '';
}

export async function submitNewPassword(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByRole('textbox', { name: 'New password' }).fill('new-password');
  await page.getByRole('button', { name: 'Save and sign in' }).click();
}

export async function submitAccountDeletion(page: Page, password: string): Promise<void> {
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Delete my account' }).click();
}

export async function chooseAvatarFile(page: Page, buffer: Buffer): Promise<void> {
  const fileChooserEvent = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Change photo' }).click();
  const fileChooser = await fileChooserEvent;
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Replaces the stored access token with one that the server refuses as it does an expired one. */
export async function invalidateAccessToken(page: Page): Promise<void> {
  await page.evaluate((key) => {
    const credentials = JSON.parse(localStorage.getItem(key) ?? '');
    localStorage.setItem(key, JSON.stringify({ ...credentials, accessToken: 'expired' }));
  }, CREDENTIALS_KEY);
}
