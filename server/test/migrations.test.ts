import { readFile } from 'node:fs/promises';

import { parseSyncChange } from '@niblick/domain';
import { Client } from 'pg';
import { describe, expect, it } from 'vitest';

import { findUserByEmail } from '../src/auth/service';
import { createRequestSender, createTestDatabase, startTestServer } from './support';
import { syncChanges } from './support/sync';

async function restoreDump(fileName: string): Promise<string> {
  const databaseUrl = await createTestDatabase();
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query(await readFile(new URL(`fixtures/${fileName}`, import.meta.url), 'utf8'));
  await client.end();
  return databaseUrl;
}

const server = await startTestServer({ databaseUrl: await restoreDump('database-0002.sql') });
const credentials = { email: 'alex@niblick.test', password: 'test-password' };
const { accessToken, profile } = (await server.request('POST', '/auth/signin', credentials)).body;
const user = { request: createRequestSender(server.url, accessToken) };

describe('a dump of an earlier database, after all migrations', () => {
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
    expect(await findUserByEmail(server.db, credentials.email)).toMatchObject({ recordCount: 5 });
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
