// version-1.sqlite is a file as format version 1 wrote it, and version-1.json is its content. Never
// regenerate them: they check that every later migration keeps that data.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import initSqlJs from 'sql.js';

import { FakeDatabaseFiles } from '@/dev/fakes/fake-database-files';
import { findClub } from '@/lib/db/club-queries';
import { findIssue } from '@/lib/db/issue-queries';
import { openLocalDatabase } from '@/lib/db/local-database';
import { listPendingEntries } from '@/lib/db/outbox';
import { findPracticeSession } from '@/lib/db/practice-queries';
import { findRound, listPlayedRoundSummaries } from '@/lib/db/round-queries';
import { getSyncState } from '@/lib/db/sync-state';

import content from './version-1.json';

async function openVersion1File() {
  const { Database } = await initSqlJs();
  const files = new FakeDatabaseFiles();
  files.databasesByFileName.set(
    'account.db',
    new Database(readFileSync(path.join(__dirname, 'version-1.sqlite'))),
  );
  return openLocalDatabase(await files.open('account.db'));
}

describe('a file of format version 1', () => {
  it.each([
    ['round', findRound],
    ['session', findPracticeSession],
    ['club', findClub],
    ['issue', findIssue],
  ])('keeps its %s', async (name, findRecord) => {
    const database = await openVersion1File();

    expect(await database.read((db) => findRecord(db, content[name].id))).toMatchObject(
      content[name],
    );
  });

  it('keeps the totals of its round', async () => {
    const database = await openVersion1File();

    const summaries = await database.read((db) =>
      listPlayedRoundSummaries(db, { limit: 10, offset: 0 }),
    );

    expect(summaries).toMatchObject([{ totalStrokes: 43, totalPutts: 17, scoreToPar: 7 }]);
  });

  it('keeps its unsynced changes', async () => {
    const database = await openVersion1File();

    const entries = await database.read((db) => listPendingEntries(db, 10));

    expect(entries.map((entry) => entry.change)).toMatchObject(content.pendingChanges);
  });

  it('keeps its sync cursor', async () => {
    const database = await openVersion1File();

    expect(await database.read(getSyncState)).toMatchObject({ cursor: 7 });
  });
});

it('refuses a file from a later version of the app', async () => {
  const connection = await new FakeDatabaseFiles().open('account.db');
  await connection.execute('PRAGMA user_version = 999');

  await expect(openLocalDatabase(connection)).rejects.toThrow('received 999');
});
