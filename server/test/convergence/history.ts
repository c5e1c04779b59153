import {
  RECORD_TYPES,
  type SyncChange,
  type SyncRequest,
  type SyncResponse,
} from '@niblick/domain';
import fc from 'fast-check';
import { expect } from 'vitest';

import { syncRecords } from '@/lib/sync/sync-records';

import type { TestUser } from '../support';
import { Device, listStoredChanges } from './device';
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

function sortById(changes: SyncChange[]) {
  return [...changes].sort((first, second) => first.id.localeCompare(second.id));
}

async function readDeviceRecords({ records }: Device) {
  const changes = await Promise.all(
    RECORD_TYPES.map((type) => records.read((db) => listStoredChanges(db, type))),
  );
  return sortById(changes.flat());
}

/** Plays `steps` on three devices of `user`, lets them sync without faults, and returns the outcome. */
export async function runHistory(user: TestUser, { clockSkewsMs, steps }) {
  let timeMs = START_TIME_MS;
  const devices: Device[] = clockSkewsMs.map(
    (skewMs) => new Device(() => new Date(timeMs + skewMs)),
  );
  const requests: SyncRequest[] = [];
  const responses: SyncResponse[] = [];

  async function sendRequest(request: SyncRequest): Promise<SyncResponse> {
    const { status, body } = await user.request('POST', '/sync', request);
    expect({ status, rejected: body.rejected }).toEqual({ status: 200, rejected: [] });
    requests.push(request);
    responses.push(body);
    return body;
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
  for (const step of steps) {
    timeMs += step.elapsedMs;
    await runStep(step);
  }
  await syncAllDevices();

  const { changes, points } = await sendRequest({ cursor: 0, changes: [] });
  const deviceRecords = await Promise.all(devices.map(readDeviceRecords));
  await Promise.all(devices.map((device) => device.deleteFile()));
  return {
    serverRecords: sortById(changes.filter((change) => 'record' in change)),
    deviceRecords,
    points,
    edits: devices.flatMap((device) => device.edits),
    responses,
  };
}
