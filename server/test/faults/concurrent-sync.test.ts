import { toClubChange, toRoundChange } from '@niblick/domain';
import { buildClub, buildPlayedRound, buildRound } from '@niblick/domain/test/builders';
import { describe, expect, it } from 'vitest';

import { GUIDES } from '../../src/guides/catalogue';
import { createTestUser, startTestServer } from '../support';
import { pullAllPages, syncChanges, type ApiClient } from '../support/sync';
import { createInstanceClient } from './support';

const server = await startTestServer();
const secondInstance = await startTestServer({ databaseUrl: server.settings.databaseUrl });

async function pushClubs(client: ApiClient, count: number) {
  let cursor = 0;
  for (let index = 0; index < count; index += 1) {
    ({ cursor } = await syncChanges(client, [toClubChange(buildClub())], cursor));
  }
}

/** Pulls without pause until `writes` has finished, then once more. Returns the pulled IDs. */
async function pullContinuously(client: ApiClient, writes: Promise<unknown>) {
  let isWriting = true;
  const finishedWrites = writes.finally(() => (isWriting = false));
  const pulledIds = new Set<string>();
  let cursor = 0;
  let isLastPull = false;
  while (!isLastPull) {
    isLastPull = !isWriting;
    const page = await pullAllPages(client, cursor);
    page.changes.forEach((change) => pulledIds.add(change.id));
    cursor = page.cursor;
  }
  await finishedWrites;
  return pulledIds;
}

describe('concurrent syncs on one account', () => {
  it('skips no record for a continuous reader beside two writers', async () => {
    const user = await createTestUser(server);
    const writers = [user, createInstanceClient(secondInstance, user)];
    const writes = Promise.all(writers.map((writer) => pushClubs(writer, 200)));

    const pulledIds = await pullContinuously(user, writes);

    expect(pulledIds.size).toBe(400);
  });

  it('keeps every score when 18 requests each score one hole', async () => {
    const user = await createTestUser(server);
    const booked = buildRound();
    const { holes } = buildPlayedRound();
    const edits = holes.map((hole, index) => ({
      ...booked,
      holes: booked.holes.with(index, hole),
    }));

    await Promise.all(edits.map((round) => syncChanges(user, [toRoundChange(round)])));

    expect((await syncChanges(user)).changes).toMatchObject([{ record: { holes } }]);
  });

  it('keeps the balance exact when 20 awards race with five unlocks', async () => {
    const user = await createTestUser(server);
    const secondDevice = createInstanceClient(secondInstance, user);
    const rounds = Array.from({ length: 20 }, () => buildPlayedRound({ stage: 'reviewed' }));
    const guides = GUIDES.filter((guide) => !guide.free).slice(0, 5);

    await Promise.all([
      ...rounds.map((round) => syncChanges(user, [toRoundChange(round)])),
      ...guides.map((guide) => secondDevice.request('POST', `/videos/${guide.id}/unlock`)),
    ]);

    expect((await syncChanges(user)).points).toBe(200);
  });
});
