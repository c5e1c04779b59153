import type { SyncRequest, SyncResponse } from '@niblick/domain';
import fc from 'fast-check';
import { expect } from 'vitest';

import { syncRecords } from '@/lib/sync/sync-records';

import { createTestUser, type TestServer } from '../support';
import { backUpAccount } from './backup';
import { Device, sendSyncRequest, sortById } from './device';
import { EDITS } from './edits';

const DEVICE_COUNT = 3;
const START_TIME_MS = Date.parse('2027-01-10T09:00:00.000Z');

class LostMessageError extends Error {}

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  action: fc.oneof(
    { weight: 3, arbitrary: fc.constant('edit') },
    {
      weight: 2,
      arbitrary: fc.constantFrom(
        'sync',
        'loseRequest',
        'loseResponse',
        'repeatRequest',
        'editDuringSync',
        'restart',
        'backUpServer',
        'restoreServer',
      ),
    },
  ),
  editName: fc.constantFrom(...Object.keys(EDITS)),
  value: fc.nat(99),
  elapsedMs: fc.constantFrom(0, 1, 60_000),
});

export const historyArbitrary = fc.record({
  clockSkewsMs: fc.array(fc.constantFrom(0, 0, -90_000, 3_600_000), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  }),
  steps: fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
});

/** Plays `steps` on three devices of a new user, lets them sync without faults, and returns the outcome. */
export async function runHistory(server: TestServer, { clockSkewsMs, steps }) {
  const user = await createTestUser(server);
  let timeMs = START_TIME_MS;
  const devices: Device[] = clockSkewsMs.map(
    (skewMs) => new Device(() => new Date(timeMs + skewMs)),
  );
  const requests: SyncRequest[] = [];
  const responses: SyncResponse[] = [];
  let restoreServer: () => Promise<void>;

  async function sendRequest(request: SyncRequest): Promise<SyncResponse> {
    const response = await sendSyncRequest(user, request);
    expect(response.rejected).toEqual([]);
    requests.push(request);
    responses.push(response);
    return response;
  }

  /** A restore also drops the later requests and responses: the server no longer reflects them. */
  async function backUpServer() {
    const restoreAccount = await backUpAccount(server, user.id);
    const requestCount = requests.length;
    restoreServer = async () => {
      await restoreAccount();
      requests.splice(requestCount);
      responses.splice(requestCount);
    };
  }

  async function syncAllDevices() {
    for (const device of [...devices, ...devices.slice(0, -1)]) {
      await syncRecords(device.records, sendRequest);
    }
  }

  async function runStep({ deviceIndex, action, editName, value }) {
    const device = devices[deviceIndex];
    const applyEdit = () => device.records.applyEdit(EDITS[editName](value));
    if (action === 'edit') return applyEdit();
    if (action === 'restart') return device.start();
    if (action === 'backUpServer') return backUpServer();
    if (action === 'restoreServer') return restoreServer();
    if (action === 'repeatRequest') return sendRequest(requests[value % requests.length]);

    const attempt = syncRecords(device.records, async (request) => {
      if (action === 'loseRequest') throw new LostMessageError();
      const response = await sendRequest(request);
      if (action === 'loseResponse') throw new LostMessageError();
      if (action === 'editDuringSync') await applyEdit();
      return response;
    });
    return attempt.catch((error) => expect(error).toBeInstanceOf(LostMessageError));
  }

  await Promise.all(devices.map((device) => device.start()));
  for (const editName of ['addRound', 'addClub', 'addIssue', 'addPractice']) {
    await devices[0].records.applyEdit(EDITS[editName](0));
  }
  await syncAllDevices();
  await backUpServer();
  for (const step of steps) {
    timeMs += step.elapsedMs;
    await runStep(step);
  }
  await syncAllDevices();

  const { changes, points } = await sendRequest({ cursor: 0, changes: [] });
  const deviceRecords = await Promise.all(devices.map((device) => device.listRecords()));
  await Promise.all(devices.map((device) => device.deleteFile()));
  return {
    serverRecords: sortById(changes.filter((change) => 'record' in change)),
    deviceRecords,
    points,
    edits: devices.flatMap((device) => device.edits),
    responses,
  };
}
