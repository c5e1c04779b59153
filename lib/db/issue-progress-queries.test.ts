import type { Issue } from '@niblick/domain';
import {
  buildChanges,
  buildClub,
  buildHoles,
  buildIssue,
  buildPlayedRound,
  buildPracticeSession,
  repeatValue,
  type TestRecords,
} from '@niblick/domain/test/builders';
import { buildDailyRounds, buildPuttingHistory } from '@niblick/domain/test/history-builders';
import { subDays } from 'date-fns';

import { FakeDatabaseFiles } from '@/dev/fakes/fake-database-files';
import { readIssueHistory } from '@/lib/db/issue-progress-queries';
import { openLocalDatabase } from '@/lib/db/local-database';
import { storeChanges } from '@/lib/db/record-rows';

async function readRounds(issue: Issue, records: TestRecords, teeTime?: string) {
  const database = await openLocalDatabase(await new FakeDatabaseFiles().open('test'));
  await database.write((db) => storeChanges(db, buildChanges(records)));
  const history = await database.read((db) => readIssueHistory(db, issue, teeTime));
  return history.rounds;
}

describe('readIssueHistory', () => {
  it('reads five rounds on each side of the first session', async () => {
    const issue = buildIssue();

    const rounds = await readRounds(
      issue,
      buildPuttingHistory(repeatValue(40, 30), repeatValue(36, 8), issue),
    );

    expect(rounds).toHaveLength(10);
  });

  it('reads every round on the day of the first session', async () => {
    const issue = buildIssue();
    const records = {
      practiceSessions: [buildPracticeSession({ date: '2026-06-15', issueId: issue.id })],
      rounds: Array.from({ length: 7 }, () =>
        buildPlayedRound({ teeTime: '2026-06-15T09:00:00.000Z' }),
      ),
    };

    expect(await readRounds(issue, records)).toHaveLength(7);
  });

  it('reads only rounds before teeTime', async () => {
    const issue = buildIssue();
    const teeTime = subDays(new Date(), 15).toISOString();

    expect(
      await readRounds(issue, buildPuttingHistory([40], [36, 36], issue), teeTime),
    ).toHaveLength(1);
  });

  it.each([
    ['putting', { totalPutts: null }],
    ['short_game', { totalStrokes: 72 }],
    ['tee', {}],
  ] as const)(
    'reads past later rounds that have no %s measure',
    async (category, unmeasuredRound) => {
      const driver = buildClub();
      const holes = buildHoles(repeatValue({ strokes: 5, putts: 2, teeClubId: driver.id }, 18));
      const rounds = buildDailyRounds([
        { course: 'Saltings', holes },
        ...repeatValue(unmeasuredRound, 12),
      ]);

      expect(await readRounds(buildIssue({ category }), { rounds, clubs: [driver] })).toMatchObject(
        [{ course: 'Saltings' }],
      );
    },
  );

  it('reads no rounds for a tee issue without a driver or wood', async () => {
    expect(
      await readRounds(buildIssue({ category: 'tee' }), { rounds: [buildPlayedRound()] }),
    ).toEqual([]);
  });
});
