import { describe, expect, it } from 'vitest';

import { createTestUser, startTestServer } from '../support';
import {
  buildReviewedRoundChange,
  pullAllPages,
  syncChanges,
  type ApiClient,
} from '../support/sync';
import { createInstanceClient, lockTable, startInstanceProcess } from './support';

const UNLOCK_PATH = '/videos/plan-for-bogey/unlock';

const server = await startTestServer();

/** Kills an instance while the request from `send` waits to write to `tableName`. */
async function killDuringWrite(tableName: string, send: (client: ApiClient) => Promise<unknown>) {
  const user = await createTestUser(server);
  const instance = await startInstanceProcess(server);
  const lock = await lockTable(server, tableName);
  const interruptedRequest = expect(send(createInstanceClient(instance, user))).rejects.toThrow();
  await lock.waitForBlockedWrites(1);
  await instance.stop('SIGKILL');
  await interruptedRequest;
  await lock.release();
  return user;
}

/** Uploads rounds on four connections, and sends `signal` after the 50th acknowledgement. */
async function stopUnderLoad(signal: NodeJS.Signals) {
  const user = await createTestUser(server);
  const instance = await startInstanceProcess(server);
  const client = createInstanceClient(instance, user);
  const acknowledgedIds: string[] = [];
  let exit: Promise<number | null> | undefined;

  async function uploadUntilFailure() {
    let cursor = 0;
    while (true) {
      const change = buildReviewedRoundChange();
      ({ cursor } = await syncChanges(client, [change], cursor));
      if (acknowledgedIds.push(change.id) === 50) {
        exit = instance.stop(signal);
      }
    }
  }

  await Promise.allSettled(Array.from({ length: 4 }, uploadUntilFailure));
  expect(acknowledgedIds.length).toBeGreaterThanOrEqual(50);
  return { user, acknowledgedIds, exitCode: await exit };
}

describe('after SIGKILL', () => {
  it('has every acknowledged round', async () => {
    const { user, acknowledgedIds } = await stopUnderLoad('SIGKILL');

    const { changes } = await pullAllPages(user);

    expect(changes.map((change) => change.id)).toEqual(expect.arrayContaining(acknowledgedIds));
  });

  it('awards points once when an interrupted sync is repeated', async () => {
    const change = buildReviewedRoundChange();
    const user = await killDuringWrite('point_awards', (client) => syncChanges(client, [change]));

    const page = await syncChanges(user, [change]);

    expect(page).toMatchObject({ changes: [change], points: 260 });
  });

  it('charges once when an unlock that stopped after the charge is repeated', async () => {
    const user = await killDuringWrite('unlocks', (client) => client.request('POST', UNLOCK_PATH));

    const response = await user.request('POST', UNLOCK_PATH);

    expect(response.body.points).toBe(200);
  });
});

describe('a graceful shutdown', () => {
  it('exits with code 0 although clients keep their connections busy', async () => {
    const { exitCode } = await stopUnderLoad('SIGTERM');

    expect(exitCode).toBe(0);
  });

  it('answers a request that is in flight', async () => {
    const instance = await startTestServer({ databaseUrl: server.settings.databaseUrl });
    const user = await createTestUser(instance);
    const lock = await lockTable(server, 'unlocks');
    const request = user.request('POST', UNLOCK_PATH);
    await lock.waitForBlockedWrites(1);

    await Promise.all([instance.close(), lock.release()]);

    expect((await request).status).toBe(200);
  });
});
