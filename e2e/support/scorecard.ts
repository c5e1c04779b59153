import { expect, type Page } from '@playwright/test';

import { startTouchDrag } from './touch';

type Score = { strokes: number; putts: number };

/** Opens the scorecard of a new round of par 4s from an empty Home. */
export async function startRound(page: Page, course = 'Heron Marsh'): Promise<void> {
  await page.getByRole('button', { name: 'Play now' }).click();
  await page.getByRole('textbox', { name: 'Course' }).fill(course);
  await page.getByRole('button', { name: 'Start round' }).click();
  await expect(page.getByRole('heading', { name: 'Hole 1' })).toBeVisible();
}

/** Taps the stepper named `name` until it shows `value`, and returns the tap count. */
async function setStepper(page: Page, name: string, value: number): Promise<number> {
  const shownValue = Number(await page.getByRole('slider', { name }).getAttribute('aria-valuenow'));
  const button = page.getByRole('button', {
    name: `${value > shownValue ? 'Increase' : 'Decrease'} ${name}`,
  });
  const tapCount = Math.abs(value - shownValue);
  for (let index = 0; index < tapCount; index += 1) {
    await button.click();
  }
  return tapCount;
}

/** Enters and saves `scores` from the current hole on, and returns the tap count. */
export async function enterScores(page: Page, scores: Score[]): Promise<number> {
  let tapCount = 0;
  for (const { strokes, putts } of scores) {
    tapCount += await setStepper(page, 'strokes', strokes);
    tapCount += await setStepper(page, 'putts', putts);
    await page.getByRole('button', { name: `Save ${strokes}, ${putts} putt` }).click();
    tapCount += 1;
  }
  return tapCount;
}

/** Drags a finger across the strokes value by `distance` pixels; negative is to the left. */
export async function swipeHole(page: Page, distance: number): Promise<void> {
  const stepper = page.getByRole('slider', { name: 'Strokes' });
  const endTouch = await startTouchDrag(stepper, { x: distance, y: 0 });
  await endTouch();
}
