import { buildPracticeSession } from '@niblick/domain/test/builders';
import { buildDailyRounds } from '@niblick/domain/test/history-builders';
import type { Page } from '@playwright/test';

import { expect, reloadOffline, setOffline, test } from './support';
import { getBarChart, openStats, openStatsTab } from './support/stats';
import { getCenter, startTouchDrag } from './support/touch';

test.describe('3D chart', () => {
  /** Far enough to turn the row past end-on. */
  const HALF_TURN_DRAG = { x: -320, y: 0 };
  const LABEL_TO_BAR_DISTANCE = 45;

  function buildRounds() {
    return buildDailyRounds([
      { course: 'Saltings', totalStrokes: 97 },
      { course: 'Oak Hollow', totalStrokes: 85 },
      { course: 'Heron Marsh', totalStrokes: 92 },
    ]);
  }

  async function getBarPosition(page: Page, score: string) {
    const { x, y } = await getCenter(getBarChart(page).getByText(score, { exact: true }));
    return { x, y: y + LABEL_TO_BAR_DISTANCE };
  }

  async function tapBar(page: Page, score: string) {
    const { x, y } = await getBarPosition(page, score);
    await page.touchscreen.tap(x, y);
  }

  test('a sideways drag turns the oldest bar from the left to the right', async ({ openApp }) => {
    const page = await openStats(openApp, { rounds: buildRounds() });
    const center = await getCenter(getBarChart(page));

    await startTouchDrag(getBarChart(page), HALF_TURN_DRAG);

    await expect.poll(async () => (await getBarPosition(page, '97')).x).toBeGreaterThan(center.x);
  });

  test('a vertical drag scrolls the page', async ({ openApp }) => {
    const page = await openStats(openApp, { rounds: buildRounds() });

    await startTouchDrag(getBarChart(page), { x: 0, y: -160 });

    await expect(page.getByRole('heading', { name: 'Last 3 rounds' })).not.toBeInViewport();
  });

  test('a tapped bar leads to its round', async ({ openApp }) => {
    const page = await openStats(openApp, { rounds: buildRounds() });

    await tapBar(page, '97');
    await page.getByRole('button', { name: 'Saltings 36 putts' }).click();

    await expect(page.getByLabel('Hole 1, par 4, score 6')).toBeVisible();
  });

  test('a tap selects the bar under the finger after a turn', async ({ openApp }) => {
    // Reduced motion removes the momentum, so the chart stops where the finger lifts.
    const page = await openStats(openApp, { rounds: buildRounds() }, { reducedMotion: 'reduce' });
    const endTouch = await startTouchDrag(getBarChart(page), HALF_TURN_DRAG);
    await endTouch();
    await expect(getBarChart(page)).toHaveAttribute('aria-valuenow', /^1\d\d$/);

    await tapBar(page, '97');

    await expect(page.getByRole('button', { name: 'Saltings 36 putts' })).toBeVisible();
  });

  test('it opens offline after a restart', async ({ openApp }) => {
    const page = await openStats(openApp, { rounds: buildRounds() });

    await setOffline(page, true);
    await reloadOffline(page);
    await openStatsTab(page);

    await expect(getBarChart(page)).toHaveAccessibleName(/97, 85, 92$/);
  });
});

test.describe('week picker', () => {
  test('Previous week shows the totals of last week', async ({ openApp }) => {
    const practiceSessions = [
      buildPracticeSession({ date: '2026-06-15', cost: '9.00', currency: 'GBP' }),
      buildPracticeSession({ date: '2026-06-08', cost: '0.10', currency: 'GBP' }),
      buildPracticeSession({ date: '2026-06-14', cost: '0.20', currency: 'GBP' }),
    ];
    const page = await openStats(
      openApp,
      { practiceSessions },
      { beforeLoad: (newPage) => newPage.clock.install({ time: '2026-06-15T09:00:00Z' }) },
    );

    await page.getByRole('button', { name: 'Previous week' }).click();

    await expect(page.getByRole('group', { name: 'Cost: £0.30' })).toBeVisible();
  });

  test('the list jumps to a week that spans a year boundary', async ({ openApp }) => {
    const practiceSessions = ['2024-12-30', '2025-01-05'].map((date) =>
      buildPracticeSession({ date, balls: 70 }),
    );
    const page = await openStats(openApp, { practiceSessions }, { timezoneId: 'America/Chicago' });

    await page.getByRole('button', { name: 'This week, choose a week' }).click();
    await page.getByRole('button', { name: /^30 Dec – 5 Jan 2025/ }).click();

    await expect(page.getByRole('group', { name: 'Balls: 140' })).toBeVisible();
  });
});
