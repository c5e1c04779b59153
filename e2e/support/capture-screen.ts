import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { REGULAR_DISPLAY, setDisplay, SMALL_DISPLAY } from './device';
import { getVisibleText } from './elements';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const MAX_SCREENSHOT_COUNT = 6;

/** Waits for the next frame, which delivers resize and media events, and for the work they start. */
async function waitForRender(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(resolve));
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 }));
  });
}

/** Returns the first screenshot that equals its predecessor, or the last one if a video plays. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let screenshot = Buffer.alloc(0);
  for (let count = 0; count < MAX_SCREENSHOT_COUNT; count += 1) {
    const previousScreenshot = screenshot;
    await waitForRender(page);
    screenshot = await page.screenshot({ animations: 'disabled' });
    if (screenshot.equals(previousScreenshot)) break;
  }
  return screenshot;
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // A phone scrolls by touch, so its scroll views need no keyboard focus.
    .disableRules('scrollable-region-focusable')
    // react-native-web removes the role of a modal while another one covers it.
    .exclude('[aria-modal]:not([role])')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/**
 * Writes screenshots/`name`-{light,dark}-{390,320}.png, and fails the test on a serious
 * accessibility violation. Leaves the page light and at the regular size.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const display of [REGULAR_DISPLAY, SMALL_DISPLAY]) {
    await setDisplay(page, display);
    // react-native-web misses a colour scheme change that arrives in the same frame as a resize.
    await waitForRender(page);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      const fileName = `${name}-${colorScheme}-${display.width}.png`;
      await writeFile(path.join(OUTPUT_DIRECTORY, fileName), await takeStableScreenshot(page));
      if (display === REGULAR_DISPLAY) {
        expect.soft(await findSeriousViolations(page), `Violations in ${fileName}`).toEqual([]);
      }
    }
  }
  await setDisplay(page, REGULAR_DISPLAY);
  // The safe-area insets arrive after a CSS transition, and would move the target of the next click.
  await takeStableScreenshot(page);
}

/** Waits for `expectedText`, then calls `captureScreen`. */
export async function captureState(
  page: Page,
  expectedText: string | RegExp,
  name: string,
): Promise<void> {
  await expect(getVisibleText(page, expectedText).first()).toBeVisible();
  await captureScreen(page, name);
}
