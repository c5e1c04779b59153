// Each version-N.sqlite is a file as format version N wrote it, with the records in version-1.json.
// Never regenerate them: they check that every later migration keeps that data.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import initSqlJs from 'sql.js';

import { FakeDatabaseFiles } from '@/dev/fakes/fake-database-files';
import { findClub } from '@/lib/db/club-queries';
import { findIssue } from '@/lib/db/issue-queries';
import { openLocalDatabase } from '@/lib/db/local-database';
import { MIGRATIONS } from '@/lib/db/migrations';
import { listPendingEntries } from '@/lib/db/outbox';
import { findPracticeSession } from '@/lib/db/practice-queries';
import { findRound, listPlayedRoundSummaries } from '@/lib/db/round-queries';
import { tombstones } from '@/lib/db/schema';
import { getSyncState } from '@/lib/db/sync-state';

import content from './version-1.json';

const FORMAT_VERSIONS = MIGRATIONS.map((_, index) => index + 1);

async function openFixture(version: number) {
  const { Database } = await initSqlJs();
  const files = new FakeDatabaseFiles();
  files.databasesByFileName.set(
    'account.db',
    new Database(readFileSync(path.join(__dirname, `version-${version}.sqlite`))),
  );
  return openLocalDatabase(await files.open('account.db'));
}

describe.each(FORMAT_VERSIONS)('a file of format version %i', (version) => {
  it.each([
    ['round', findRound],
    ['session', findPracticeSession],
    ['club', findClub],
    ['issue', findIssue],
  ])('keeps its %s', async (name, findRecord) => {
    const database = await openFixture(version);

    expect(await database.read((db) => findRecord(db, content[name].id))).toMatchObject(
      content[name],
    );
  });

  it('keeps the totals of its round', async () => {
    const database = await openFixture(version);

    const summaries = await database.read((db) =>
      listPlayedRoundSummaries(db, { limit: 10, offset: 0 }),
    );

    expect(summaries).toMatchObject([{ totalStrokes: 43, totalPutts: 17, scoreToPar: 7 }]);
  });

  it('keeps its unsynced changes', async () => {
    const database = await openFixture(version);

    const entries = await database.read((db) => listPendingEntries(db, 10));

    expect(entries.map((entry) => entry.change)).toMatchObject(content.pendingChanges);
  });
});

it.each([
  [1, { cursor: 7, accountVersion: 0 }],
  [2, { cursor: 1_799_596_800_000_207, accountVersion: 1_799_596_800_000_209 }],
])('keeps the sync state of a file of format version %i', async (version, expectedState) => {
  const database = await openFixture(version);

  expect(await database.read(getSyncState)).toMatchObject(expectedState);
});

it('keeps the tombstones of a file of format version 2', async () => {
  const database = await openFixture(2);

  const rows = await database.read((db) => db.select().from(tombstones).orderBy(tombstones.id));

  expect(rows.map((row) => row.change)).toMatchObject([
    { type: 'club', deletedAt: '2027-01-10T12:00:00.000Z' },
    { type: 'round', deletedAt: '2026-07-01T09:00:00.000Z' },
  ]);
});

it('refuses a file from a later version of the app', async () => {
  const connection = await new FakeDatabaseFiles().open('account.db');
  await connection.execute('PRAGMA user_version = 999');

  await expect(openLocalDatabase(connection)).rejects.toThrow('received 999');
});
