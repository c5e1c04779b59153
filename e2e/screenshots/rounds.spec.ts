import { STANDARD_CLUBS, type Issue, type Par, type Round } from '@niblick/domain';
import { buildClub, buildHoles, buildIssue, buildRound } from '@niblick/domain/test/builders';
import type { Page } from '@playwright/test';
import { addDays } from 'date-fns';

import {
  captureScreen,
  captureState,
  createTestUser,
  expect,
  type OpenApp,
  pressButton,
  pushRecords,
  test,
} from '../support';
import { openLog } from '../support/log';
import { startRound } from '../support/scorecard';
import { disableTimeouts } from './timers';

const PARS: Par[] = [4, 5, 3, 4, 4, 3, 5, 4, 4, 4, 3, 5, 4, 4, 4, 3, 5, 4];
const STROKES = [5, 6, 3, 6, 5, 2, 6, 5, 5, 4, 4, 7, 5, 4, 6, 4, 6, 5];
const PUTTS = [2, 3, 2, 3, 2, 1, 2, 3, 2, 2, 3, 2, 2, 1, 3, 2, 3, 2];
const DRIVER_HOLE_NUMBERS = [1, 5, 7, 13];

function buildScoredRound(scoredHoleCount: number, overrides: Partial<Round> = {}): Round {
  const holes = PARS.map((par, index) =>
    index < scoredHoleCount ? { par, strokes: STROKES[index], putts: PUTTS[index] } : { par },
  );
  const packing = ['Balls', 'Glove', 'Tees', 'Rain gear'].map((label, index) => ({
    label,
    done: index < 2,
  }));
  return buildRound({
    teeTime: new Date().toISOString(),
    holes: buildHoles(holes),
    packing,
    ...overrides,
  });
}

async function openAppWithRounds(
  openApp: OpenApp,
  rounds: Round[],
  issues: Issue[] = [],
): Promise<Page> {
  const user = await createTestUser();
  const clubs = STANDARD_CLUBS.map((fields) => buildClub(fields));
  for (const hole of rounds.flatMap((round) => round.holes)) {
    if (DRIVER_HOLE_NUMBERS.includes(hole.number)) hole.teeClubId = clubs[0].id;
  }
  await pushRecords(user, { rounds, clubs, issues });
  return openApp(user);
}

test('round form', async ({ openApp }) => {
  const rounds = ['Heron Marsh', 'Oak Hollow', 'Saltings'].map((course, index) =>
    buildScoredRound(18, {
      course,
      stage: 'reviewed',
      teeTime: addDays(new Date(), -1 - index).toISOString(),
    }),
  );
  const page = await openAppWithRounds(openApp, rounds);
  await pressButton(page, /^Book /);
  await pressButton(page, 'Book round');
  await expect(page.getByText('Enter the course')).toBeVisible();
  await captureScreen(page, 'round-form-invalid');

  await page.getByRole('radio', { name: 'Heron Marsh' }).click();
  await expect(page.getByText('From your last round here')).toBeVisible();
  await captureScreen(page, 'round-form');

  await pressButton(page, /^Date: /);
  await captureScreen(page, 'round-form-date');
  await pressButton(page, 'Done');

  await pressButton(page, /^Packing list/);
  await captureScreen(page, 'round-form-packing');
  await pressButton(page, 'Done');

  await pressButton(page, /^Course rating/);
  await page.getByRole('textbox', { name: 'Slope' }).fill('12');
  await pressButton(page, 'Save');
  await captureScreen(page, 'round-form-rating');
});

test('play now on the back nine', async ({ openApp }) => {
  const page = await openApp(await createTestUser());
  await pressButton(page, 'Play now');
  await page.getByRole('radio', { name: '9 holes' }).click();
  await page.getByRole('radio', { name: 'Back nine' }).click();
  await captureScreen(page, 'round-form-nine');
});

test('scorecard with an empty bag', async ({ openApp }) => {
  const page = await openApp(await createTestUser());
  await startRound(page, 'The Royal and Ancient Championship Links at Heron Marsh');
  await captureScreen(page, 'scorecard-first');
});

test('scorecard', async ({ openApp }) => {
  const page = await openAppWithRounds(openApp, [buildScoredRound(6)]);
  await pressButton(page, 'Resume round');
  await pressButton(page, 'Increase strokes');
  await captureScreen(page, 'scorecard');

  await pressButton(page, 'Whole card');
  await captureScreen(page, 'scorecard-whole-card');
  await pressButton(page, 'Dismiss');

  await pressButton(page, 'Round options');
  await captureScreen(page, 'scorecard-options');

  await pressButton(page, /^End early/);
  await pressButton(page, 'End round');
  await expect(page.getByText('7 of 18 holes played')).toBeVisible();
  await captureScreen(page, 'recap-ended-early');
});

test('recap', async ({ openApp }) => {
  const page = await openAppWithRounds(openApp, [buildScoredRound(18)]);
  await pressButton(page, /^In play/);
  await pressButton(page, 'Resume round');
  await expect(page.getByRole('button', { name: 'Finish' })).toBeVisible();
  await captureScreen(page, 'scorecard-complete');

  await pressButton(page, 'Finish');
  await expect(page.getByRole('button', { name: 'Create issue' })).toBeVisible();
  await captureScreen(page, 'recap');

  await pressButton(page, 'Create issue');
  await expect(page.getByRole('button', { name: 'Mark reviewed' })).toBeVisible();
  await captureScreen(page, 'recap-issue-created');

  await disableTimeouts(page, 2000);
  await pressButton(page, 'Mark reviewed');
  await expect(page.getByRole('button', { name: 'See recap' })).toBeVisible();
  await captureScreen(page, 'round-reviewed');
});

test('played round', async ({ openApp }) => {
  const round = buildScoredRound(18, { stage: 'played' });
  const page = await openAppWithRounds(openApp, [round], [buildIssue({ sourceRoundId: round.id })]);
  await openLog(page, 'Rounds');
  await pressButton(page, /40 putts/);
  await captureState(page, 'Review round', 'round-played');

  await pressButton(page, 'Correct');
  await captureState(page, 'Correct which hole?', 'round-correct');
  await pressButton(page, 'Dismiss');

  await pressButton(page, 'Delete round');
  await captureState(page, 'Delete, keep issue', 'round-delete-with-issue');
});

test('recap with an open issue', async ({ openApp }) => {
  const issue = buildIssue({ title: 'Three-putts from long range' });
  const page = await openAppWithRounds(openApp, [buildScoredRound(18)], [issue]);
  await pressButton(page, 'Resume round');
  await pressButton(page, 'Finish');
  await expect(page.getByRole('button', { name: 'Keep working on it' })).toBeVisible();
  await captureScreen(page, 'recap-open-issue');
});

test('booked round', async ({ openApp }) => {
  const round = buildScoredRound(0, { teeTime: addDays(new Date(), 12).toISOString() });
  const page = await openAppWithRounds(openApp, [round]);
  await pressButton(page, /^Next round/);
  await expect(page.getByRole('button', { name: 'Start round' })).toBeVisible();
  await captureScreen(page, 'round-booked');

  await pressButton(page, 'Start round');
  await captureState(page, 'Playing today?', 'round-start-early');
});
