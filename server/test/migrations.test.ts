import { readFile } from 'node:fs/promises';

import { parseSyncChange } from '@niblick/domain';
import { Client } from 'pg';
import { describe, expect, it } from 'vitest';

import journal from '../migrations/meta/_journal.json';
import { findUserByEmail } from '../src/auth/service';
import { createRequestSender, createTestDatabase, startTestServer } from './support';
import { syncChanges } from './support/sync';

/** The last migration of each dump in `fixtures/`. */
const DUMP_VERSIONS = ['0002', '0004', '0005', '0006'];
const CREDENTIALS = { email: 'alex@niblick.test', password: 'test-password' };

async function restoreDump(version: string): Promise<string> {
  const dumpUrl = new URL(`fixtures/database-${version}.sql`, import.meta.url);
  const databaseUrl = await createTestDatabase();
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query(await readFile(dumpUrl, 'utf8'));
  await client.end();
  return databaseUrl;
}

/** Starts a server on the dump of `version`, and signs in as Alex. */
async function createFixture(version: string) {
  const server = await startTestServer({ databaseUrl: await restoreDump(version) });
  const { accessToken, profile } = (await server.request('POST', '/auth/signin', CREDENTIALS)).body;
  return { server, profile, user: { request: createRequestSender(server.url, accessToken) } };
}

it('has a dump of the latest migration', () => {
  expect(DUMP_VERSIONS.map(Number)).toContain(journal.entries.at(-1).idx);
});

describe.each(DUMP_VERSIONS)('the dump of migration %s, after all migrations', async (version) => {
  const { server, profile, user } = await createFixture(version);

  it('keeps the profile', () => {
    expect(profile).toMatchObject({ displayName: 'Alex', points: 210 });
  });

  it('keeps the avatar', async () => {
    expect((await server.request('GET', profile.avatarUrl)).status).toBe(200);
  });

  it('keeps every type of record, and the tombstone', async () => {
    const { changes } = await syncChanges(user);

    expect(changes).toMatchObject([
      { type: 'round', record: { course: 'Heron Marsh', reviewStatus: 'pending' } },
      { type: 'practice', record: { minutes: 45, cost: '8.50' } },
      { type: 'club', record: { name: 'Driver', loft: 10.5 } },
      { type: 'issue', record: { title: 'Cut out three-putts' } },
      { type: 'round', deletedAt: '2026-07-01T09:00:00.000Z' },
    ]);
  });

  it('has every field of the current schemas in its records', async () => {
    const { changes } = await syncChanges(user);

    expect(changes.map((change) => ({ change }))).toEqual(changes.map(parseSyncChange));
  });

  it('awards no points again for the reviewed round', async () => {
    const { changes } = await syncChanges(user);

    expect((await syncChanges(user, changes)).points).toBe(210);
  });

  it('counts its records towards the limit', async () => {
    expect(await findUserByEmail(server.db, CREDENTIALS.email)).toMatchObject({ recordCount: 5 });
  });

  it('keeps the unlocked guide', async () => {
    expect((await user.request('GET', '/videos/plan-for-bogey')).body.isUnlocked).toBe(true);
  });

  it('keeps the messages', async () => {
    const [thread] = (await user.request('GET', '/threads')).body.items;

    const { body } = await user.request('GET', `/threads/${thread.id}/messages`);

    expect(body.items).toMatchObject([{ text: 'Saturday at nine?' }]);
  });
});

describe('the account state in the dump of migration 0004', async () => {
  const ISSUED_CURSOR = 1_799_596_494_764_695;
  const { server, user } = await createFixture('0004');

  it('accepts a cursor that it issued', async () => {
    const { changes } = await syncChanges(user, [], ISSUED_CURSOR);

    expect(changes).toMatchObject([{ deletedAt: '2026-07-01T09:00:00.000Z' }]);
  });

  it('refuses a cursor in a skipped range', async () => {
    await expect(syncChanges(user, [], ISSUED_CURSOR + 1)).rejects.toThrow('unknown_cursor');
  });

  it('keeps the token version of a password reset', async () => {
    expect(await findUserByEmail(server.db, CREDENTIALS.email)).toMatchObject({ tokenVersion: 1 });
  });

  it('keeps the suspension', async () => {
    const credentials = { ...CREDENTIALS, email: 'kit@niblick.test' };

    expect((await server.request('POST', '/auth/signin', credentials)).status).toBe(403);
  });

  it('confirms the deleted account', async () => {
    const account = { id: '1ab68025-23ff-4373-ab48-0538d26b4699', email: 'robin@niblick.test' };

    const response = await server.request('POST', '/auth/deletion-status', account);

    expect(response.body).toEqual({ isDeleted: true });
  });
});

it('keeps the time of the password reset in the dump of migration 0006', async () => {
  const { server } = await createFixture('0006');

  const user = await findUserByEmail(server.db, CREDENTIALS.email);

  expect(user?.passwordResetAt).toBeInstanceOf(Date);
});
