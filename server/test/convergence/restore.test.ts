import { createDeletion, toClubChange, toRoundChange, type SyncChange } from '@niblick/domain';
import { buildClub, buildPlayedRound } from '@niblick/domain/test/builders';
import { describe, expect, it } from 'vitest';

import { syncRecords } from '@/lib/sync/sync-records';

import { versionFloor } from '../../src/db/schema';
import { reserveSyncVersion } from '../../src/sync/version';
import {
  buildClubChanges,
  buildReviewedRoundChange,
  createTestUser,
  pullAllPages,
  startTestServer,
  syncChanges,
} from '../support';
import { backUpAccount } from './backup';
import { Device, sendSyncRequest, sortById } from './device';

const server = await startTestServer();

async function createUserWithDevice() {
  const user = await createTestUser(server);
  const device = new Device(() => new Date());
  await device.start();

  async function syncDevice(edits: SyncChange[] = []) {
    await device.records.applyEdit(async () => edits);
    await syncRecords(device.records, (request) => sendSyncRequest(user, request));
  }

  return { user, device, syncDevice };
}

/** Syncs `backedUpChanges` before a backup and `lostChanges` after it, then restores the backup. */
async function loseChanges(lostChanges: SyncChange[], backedUpChanges: SyncChange[] = []) {
  const fixture = await createUserWithDevice();
  await fixture.syncDevice(backedUpChanges);
  const restoreAccount = await backUpAccount(server, fixture.user.id);
  await fixture.syncDevice(lostChanges);
  await restoreAccount();
  return fixture;
}

describe('after a restore from a backup', () => {
  it('gets a lost record back from its device', async () => {
    const lostChanges = buildClubChanges(1);
    const { user, syncDevice } = await loseChanges(lostChanges);

    await syncDevice();

    expect((await syncChanges(user)).changes).toEqual(lostChanges);
  });

  it('gets a lost deletion back from its device', async () => {
    const club = toClubChange(buildClub());
    const deletion = createDeletion(club, new Date());
    const { user, syncDevice } = await loseChanges([deletion], [club]);

    await syncDevice();

    expect((await syncChanges(user)).changes).toEqual([deletion]);
  });

  it('unpublishes a round that its device unpublished after the backup', async () => {
    const round = buildPlayedRound({ publish: true });
    const lostChange = toRoundChange({
      ...round,
      publish: false,
      publishUpdatedAt: '2026-07-01T09:00:00.000Z',
    });
    const { user, syncDevice } = await loseChanges([lostChange], [toRoundChange(round)]);

    await syncDevice();

    expect((await syncChanges(user)).changes).toMatchObject([{ record: { publish: false } }]);
  });

  it('skips no record when other writes have overtaken the cursor of a device', async () => {
    const [lostChange, ...newChanges] = buildClubChanges(4);
    const { user, device, syncDevice } = await loseChanges([lostChange]);
    await syncChanges(user, newChanges);

    await syncDevice();

    expect(await device.listRecords()).toEqual(sortById([lostChange, ...newChanges]));
  });

  it('gets a lost record back when a review decision has overtaken the cursor', async () => {
    const lostChanges = buildClubChanges(1);
    const { user, syncDevice } = await loseChanges(lostChanges);
    await reserveSyncVersion(server.db, user.id);

    await syncDevice();

    expect((await syncChanges(user)).changes).toEqual(lostChanges);
  });

  it('gets a lost record back when the clock is behind that of an earlier start', async () => {
    await server.db.update(versionFloor).set({ version: Date.parse('2100-01-01') * 1000 });
    const [backedUpChange, lostChange, newChange] = buildClubChanges(3);
    const { user, syncDevice } = await loseChanges([lostChange], [backedUpChange]);
    await syncChanges(user, [newChange]);

    await syncDevice();

    expect((await syncChanges(user)).changes).toContainEqual(lostChange);
  });

  it('has awarded each reviewed round once', async () => {
    const [lostRound, backedUpRound] = [buildReviewedRoundChange(), buildReviewedRoundChange()];
    const { user, syncDevice } = await loseChanges([lostRound], [backedUpRound]);

    await syncDevice();

    expect((await syncChanges(user)).points).toBe(270);
  });

  it('gets back a record that was pushed during an interrupted download', async () => {
    const { user, device, syncDevice } = await createUserWithDevice();
    await syncChanges(user, buildClubChanges(200));
    const restoreAccount = await backUpAccount(server, user.id);
    await device.records.applyEdit(async () => buildClubChanges(1));
    const interruptedSync = syncRecords(device.records, async (request) => {
      if (request.cursor > 0) throw new Error('connection lost');
      return sendSyncRequest(user, request);
    });
    await expect(interruptedSync).rejects.toThrow('connection lost');
    await restoreAccount();

    await syncDevice();

    expect((await pullAllPages(user)).changes).toHaveLength(201);
  });

  it('does not receive most of the backed-up records again', async () => {
    const { user, syncDevice } = await loseChanges(buildClubChanges(1), buildClubChanges(300));
    const { cursor } = await pullAllPages(user);

    await syncDevice();

    expect((await pullAllPages(user, cursor)).changes.length).toBeLessThan(150);
  });
});

describe('after the server starts again', () => {
  async function pushAroundRestart() {
    const user = await createTestUser(server);
    const { cursor } = await syncChanges(user, buildClubChanges(1));
    await startTestServer(server.settings);
    const { changes } = await syncChanges(user, buildClubChanges(1), cursor);
    return { user, earlierCursor: cursor, laterChanges: changes };
  }

  it('accepts a cursor that it issued before', async () => {
    const { user, earlierCursor, laterChanges } = await pushAroundRestart();

    expect((await syncChanges(user, [], earlierCursor)).changes).toEqual(laterChanges);
  });

  it('refuses the cursor that a lost write would have had', async () => {
    const { user, earlierCursor } = await pushAroundRestart();

    await expect(syncChanges(user, [], earlierCursor + 1)).rejects.toThrow('unknown_cursor');
  });
});
