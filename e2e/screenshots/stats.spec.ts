import { getWeek, type Par } from '@niblick/domain';
import { buildHoles, buildPracticeSession, repeatValue } from '@niblick/domain/test/builders';
import { buildDailyRounds } from '@niblick/domain/test/history-builders';
import type { Page } from '@playwright/test';

import {
  captureScreen,
  captureState,
  expect,
  getVisibleText,
  scrollToTop,
  signInSeededUser,
  test,
} from '../support';
import { getBarChart, openStats } from '../support/stats';
import { startTouchDrag } from '../support/touch';

const COURSES = ['Heron Marsh', 'Oak Hollow', 'Saltings'];
const PARS: Par[] = [4, 5, 3, 4, 4, 3, 5, 4, 4, 4, 3, 5, 4, 4, 4, 3, 5, 4];
const SCORES_TO_PAR = [1, 0, 2, 1, 1, 0, 3, 1, 2, 0, 1, -1, 1, 2, 0, 1, 1, 2, 0, 3, 1, 0, 2];
const PUTTS = [2, 2, 1, 2, 3, 2, 2, 1, 2, 2, 3];

/** Builds `roundCount` believable rounds, the same on every run. */
function buildSeason(roundCount: number) {
  return buildDailyRounds(
    Array.from({ length: roundCount }, (_, roundIndex) => ({
      course: COURSES[roundIndex % COURSES.length],
      courseRating: 71.2,
      slopeRating: 128,
      holes: buildHoles(
        PARS.map((par, holeIndex) => {
          const hash = Math.floor(Math.abs(Math.sin(roundIndex * 18 + holeIndex)) * 100_000);
          const strokes = par + (SCORES_TO_PAR[hash % SCORES_TO_PAR.length] ?? 0);
          return { par, strokes, putts: Math.min(strokes - 1, PUTTS[hash % PUTTS.length] ?? 2) };
        }),
      ),
    })),
  );
}

async function captureSection(page: Page, heading: string, name: string) {
  await scrollToTop(page.getByRole('heading', { name: heading }));
  await captureScreen(page, name);
}

test('stats with no rounds', async ({ openApp }) => {
  await captureScreen(await openStats(openApp, {}), 'stats-0-rounds');
});

test('stats with only a round that ended early', async ({ openApp }) => {
  const holes = buildHoles([...repeatValue({ strokes: 5 }, 7), ...repeatValue({}, 11)]);
  const page = await openStats(openApp, { rounds: buildDailyRounds([{ holes }]) });

  await captureScreen(page, 'stats-ended-early');
});

for (const roundCount of [1, 2]) {
  test(`stats with ${roundCount} rounds`, async ({ openApp }) => {
    const page = await openStats(openApp, { rounds: buildSeason(roundCount) });

    await captureScreen(page, `stats-${roundCount}-rounds`);
    await captureSection(page, 'Putts per round', `stats-${roundCount}-rounds-podium`);
  });
}

test('stats with 500 rounds', async ({ openApp }) => {
  const page = await openStats(openApp, { rounds: buildSeason(500) });
  await expect(getVisibleText(page, '500 rounds')).toBeVisible();

  await captureScreen(page, 'stats-500-rounds');
  await captureSection(page, 'Putts per round', 'stats-500-rounds-podium');
});

test('derived stats', async ({ openApp }) => {
  const page = await openStats(openApp, { rounds: buildSeason(20) });
  await expect(getVisibleText(page, 'No practice logged for this week.')).toBeVisible();

  await captureSection(page, 'Spread of scores', 'stats-derived');
});

test('stats with the chart turned, three-digit scores and a nine', async ({ openApp }) => {
  const scores = [112, 108, 115, 104, 109, 99, 103, 106, 101].map((totalStrokes) => ({
    totalStrokes,
  }));
  const rounds = buildDailyRounds([{ holeCount: 9, totalStrokes: 55, totalPutts: 20 }, ...scores]);
  const page = await openStats(openApp, { rounds }, { reducedMotion: 'reduce' });

  await captureScreen(page, 'stats-high-scores');
  const endTouch = await startTouchDrag(getBarChart(page), { x: 150, y: 0 });
  await endTouch();
  await captureScreen(page, 'stats-turned');
});

test('weekly practice in two currencies', async ({ openApp }) => {
  const today = new Date().toISOString().slice(0, 10);
  const practiceSessions = [
    buildPracticeSession({ date: getWeek(today).startDate, currency: 'GBP' }),
    buildPracticeSession({ date: today, minutes: 120, balls: 150, cost: '14.00', currency: 'EUR' }),
    buildPracticeSession({ date: getWeek(today, -3).startDate }),
  ];
  const page = await openStats(openApp, { rounds: buildDailyRounds([{}]), practiceSessions });

  await captureSection(page, 'Weekly practice', 'stats-practice');
  await page.getByRole('button', { name: /choose a week/ }).click();
  await captureScreen(page, 'stats-week-picker');
});

test('handicap method', async ({ openApp }) => {
  const page = await openStats(openApp, {
    rounds: [...buildSeason(6), ...buildDailyRounds([{}], 30)],
  });
  await page.getByRole('button', { name: /How it’s worked out/ }).click();
  await expect(page.getByRole('heading', { name: 'Rated rounds' })).toBeVisible();

  await captureScreen(page, 'stats-handicap');
  await captureSection(page, 'Rated rounds', 'stats-handicap-rounds');
});

test('a full season', async ({ openApp }) => {
  const page = await openApp(await signInSeededUser());
  await page.getByRole('tab', { name: 'Stats' }).click();

  await captureState(page, 'Average by par', 'stats');
});
