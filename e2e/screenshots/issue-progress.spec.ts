import { buildIssue, type TestRecords } from '@niblick/domain/test/builders';
import { buildPuttingHistory } from '@niblick/domain/test/history-builders';

import { captureScreen, createTestUser, expect, pushRecords, scrollToTop, test } from '../support';
import { openLog } from '../support/log';
import { openStats } from '../support/stats';

const TITLE = 'Three-putts from long range';
const APPROACH_TITLE = 'Hit more greens';
const PUTTS_BEFORE = [42, 41, 43, 41, 43];

const STATES: { name: string; records: TestRecords; title?: string; expectedText: string }[] = [
  {
    name: 'no-rounds',
    records: { issues: [buildIssue({ title: TITLE })] },
    expectedText: 'to set your mark',
  },
  {
    name: 'no-practice',
    records: { ...buildPuttingHistory(PUTTS_BEFORE, [], { stage: 'found' }), practiceSessions: [] },
    expectedText: 'your mark to beat',
  },
  {
    name: 'no-baseline',
    records: buildPuttingHistory([], [38, 39]),
    expectedText: 'nothing to compare',
  },
  {
    name: 'too-early',
    records: buildPuttingHistory([42, 40], [38]),
    expectedText: 'Too early to say',
  },
  {
    name: 'unchanged',
    records: buildPuttingHistory(PUTTS_BEFORE, [41, 43], {
      category: 'approach',
      title: APPROACH_TITLE,
    }),
    title: APPROACH_TITLE,
    expectedText: 'No change yet',
  },
  {
    name: 'worse',
    records: buildPuttingHistory(PUTTS_BEFORE, [44, 43]),
    expectedText: 'No better yet',
  },
  {
    name: 'better',
    records: buildPuttingHistory(PUTTS_BEFORE, [42, 41, 40, 39, 36]),
    expectedText: 'mark it overcome',
  },
];

for (const { name, records, title = TITLE, expectedText } of STATES) {
  test(`issue progress: ${name}`, async ({ openApp }) => {
    const user = await createTestUser();
    await pushRecords(user, records);
    const page = await openApp(user);
    await page.getByRole('button', { name: title }).click();
    await expect(page.getByText(expectedText)).toBeVisible();

    await captureScreen(page, `issue-progress-${name}`);
  });
}

const OVERCOME_STATES = [
  { name: 'overcome', puttsSince: [40, 39, 36] },
  { name: 'overcome-worse', puttsSince: [44, 43] },
];

for (const { name, puttsSince } of OVERCOME_STATES) {
  test(`issue progress: ${name}`, async ({ openApp }) => {
    const user = await createTestUser();
    const overcomeFields = { stage: 'overcome', overcomeAt: new Date().toISOString() } as const;
    await pushRecords(user, buildPuttingHistory(PUTTS_BEFORE, puttsSince, overcomeFields));
    const page = await openApp(user);
    await openLog(page, 'Issues');
    await page.getByRole('button', { name: TITLE }).click();
    await expect(page.getByText('You beat it with')).toBeVisible();

    await captureScreen(page, `issue-progress-${name}`);
  });
}

test('issue progress on Home', async ({ openApp }) => {
  const user = await createTestUser();
  await pushRecords(user, buildPuttingHistory(PUTTS_BEFORE, [40, 38]));
  const page = await openApp(user);
  await expect(page.getByText('Better')).toBeVisible();

  await captureScreen(page, 'issue-progress-home');
});

test('issue progress on the recap', async ({ openApp }) => {
  const page = await openStats(openApp, buildPuttingHistory(PUTTS_BEFORE, [38]));
  await page.getByRole('button', { name: '38 putts' }).click();
  await page.getByRole('button', { name: /recap|^Review/i }).click();
  await scrollToTop(page.getByRole('heading', { name: 'What you’re working on' }));

  await captureScreen(page, 'issue-progress-recap');
});
