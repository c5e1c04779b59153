import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { API_URL_STORAGE_KEY } from '../../dev/preview/storage-keys';
import { CREDENTIALS_KEY } from '../../lib/auth/stored-credentials';
import { signInTestUser, type TestUser } from './api';
import { REGULAR_DISPLAY, setDisplay } from './device';
import { API_URL, PREVIEW_URL } from './urls';

/** Chromium logs these itself for a refused or failed request, which the app handles. */
const FAILED_REQUEST_PATTERN = /^(Failed to load resource|WebSocket connection to .* failed)/;

type CreateContext = (options: BrowserContextOptions) => Promise<BrowserContext>;

export type OpenAppOptions = BrowserContextOptions & {
  /** Runs before the app loads, for example to install a clock or a route. */
  beforeLoad?: (page: Page) => Promise<unknown>;
  /** Matches a console error that the test provokes on purpose. */
  expectedErrorPattern?: RegExp;
};

/** Opens the app on a new device with its own storage. `user` is signed in; null is signed out. */
export type OpenApp = (user: TestUser | null, options?: OpenAppOptions) => Promise<Page>;

async function buildStorageState(
  user: TestUser | null,
): Promise<BrowserContextOptions['storageState']> {
  const localStorage = [{ name: API_URL_STORAGE_KEY, value: API_URL }];
  if (user) {
    // Each device has its own session, because a refresh token rotates.
    const { accessToken, refreshToken, profile } = await signInTestUser(user);
    localStorage.push({
      name: CREDENTIALS_KEY,
      value: JSON.stringify({ accessToken, refreshToken, profile }),
    });
  }
  return { cookies: [], origins: [{ origin: new URL(PREVIEW_URL).origin, localStorage }] };
}

export const test = base.extend<{ createContext: CreateContext; openApp: OpenApp }>({
  createContext: async ({ browser }, runTest) => {
    await runTest((options) => browser.newContext(options));
  },

  openApp: async ({ createContext }, runTest) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    await runTest(async (user, { beforeLoad, expectedErrorPattern, ...contextOptions } = {}) => {
      const storageState = await buildStorageState(user);
      const context = await createContext({ storageState, ...contextOptions });
      contexts.push(context);

      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (expectedErrorPattern?.test(message.text())) return;
        if (message.type() === 'error' && !FAILED_REQUEST_PATTERN.test(message.text())) {
          errors.push(message.text());
        }
      });
      await setDisplay(page, REGULAR_DISPLAY);
      await beforeLoad?.(page);
      await page.goto(PREVIEW_URL);
      return page;
    });

    for (const context of contexts) {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
    expect(errors, 'Console errors and uncaught exceptions').toEqual([]);
  },
});
