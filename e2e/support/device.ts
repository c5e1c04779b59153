import { expect, type CDPSession, type Page } from '@playwright/test';

import { PREVIEW_URL } from './urls';

export const REGULAR_DISPLAY = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
export const SMALL_DISPLAY = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

/** An override lasts as long as the session that set it, so each page keeps one. */
const sessionByPage = new WeakMap<Page, CDPSession>();

export async function getDevToolsSession(page: Page): Promise<CDPSession> {
  const session = sessionByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionByPage.set(page, session);
  return session;
}

/** Sets the viewport and the safe-area insets of `page`. */
export async function setDisplay(
  page: Page,
  { insets, ...size }: typeof REGULAR_DISPLAY,
): Promise<void> {
  const session = await getDevToolsSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(size);
}

async function setNavigatorOffline(page: Page): Promise<void> {
  const session = await getDevToolsSession(page);
  await session.send('Network.overrideNetworkState', {
    offline: true,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: -1,
  });
}

/** Cuts or restores the device's network, like airplane mode. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  await page.context().setOffline(isOffline);
}

/** Restarts an app that is offline. Its bundle still loads, as an installed app's would. */
export async function reloadOffline(page: Page): Promise<void> {
  // Chromium treats a fulfilled page as a public site, which needs this to reach the test server.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().route(`${new URL(PREVIEW_URL).origin}/**`, async (route) => {
    // Chromium resets navigator.onLine in each new document, so it is set before the bundle runs.
    if (route.request().resourceType() === 'script') await setNavigatorOffline(page);
    await route.fulfill({ response: await route.fetch() });
  });
  await page.reload();
}

/** Sets the DateTimeField named `label` to `value`, written as "2027-06-13" or "19:30". */
export async function fillDateTimeField(page: Page, label: string, value: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label}: `) }).click();
  const sheet = page.getByRole('dialog', { name: label });
  await sheet.getByLabel(label).fill(value);
  await sheet.getByRole('button', { name: 'Done' }).click();
  await expect(sheet).toBeHidden();
}
