import type { Page } from '@playwright/test';

/**
 * Keeps later timeouts of `minDelayMs` or more from firing, so that a state lasts until it has been
 * captured. A paused clock would also stop animation frames.
 */
export async function disableTimeouts(page: Page, minDelayMs: number): Promise<void> {
  await page.evaluate((limitMs) => {
    const startTimeout = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0) =>
        delayMs < limitMs ? startTimeout(handler, delayMs) : 0,
    });
  }, minDelayMs);
}
