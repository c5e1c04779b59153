import type { Page } from '@playwright/test';

/** Opens the Log tab at the list named `listName`. */
export async function openLog(
  page: Page,
  listName: 'Rounds' | 'Practice' | 'Clubs' | 'Issues',
): Promise<void> {
  await page.getByRole('tab', { name: 'Log' }).click();
  await page.getByRole('tab', { name: listName }).click();
}

/** Fills in the minutes on the open practice form and saves it. */
export async function savePractice(page: Page, minutes: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Minutes' }).fill(minutes);
  await page.getByRole('button', { name: 'Save practice' }).click();
}
