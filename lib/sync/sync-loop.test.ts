import { randomUUID } from 'node:crypto';

import type { SyncRequest } from '@niblick/domain';

import { FakeApi } from '@/dev/fakes/fake-api';
import { FakeDatabaseFiles } from '@/dev/fakes/fake-database-files';
import { ApiError, NetworkError } from '@/lib/api/api-error';
import { addClub, updateClub } from '@/lib/db/club-edits';
import { listClubs } from '@/lib/db/club-queries';
import { openLocalDatabase } from '@/lib/db/local-database';
import { listRejectedEntries } from '@/lib/db/outbox';
import { createRecordStore } from '@/lib/db/record-store';
import { createSyncLoop } from '@/lib/sync/sync-loop';

let api: FakeApi;

async function handleRequest(body: SyncRequest) {
  return api.handleRequest({ userId: 'alex', method: 'POST', path: '/sync', body }).body;
}

async function createDevice() {
  const records = createRecordStore(
    await openLocalDatabase(await new FakeDatabaseFiles().open('alex.db')),
  );
  const sendRequest = jest.fn(handleRequest);
  const sync = await createSyncLoop(records, sendRequest);

  async function addNamedClub(name: string) {
    const clubId = randomUUID();
    await records.applyEdit(addClub(clubId, { name, type: 'iron', loft: null }));
    return clubId;
  }

  async function listClubNames() {
    return (await records.read(listClubs)).map((club) => club.name);
  }

  return { records, sync, sendRequest, addNamedClub, listClubNames };
}

async function listClubNamesOnNewDevice() {
  const device = await createDevice();
  await device.sync.syncNow();
  return device.listClubNames();
}

beforeEach(() => {
  api = new FakeApi();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
});

afterEach(() => jest.useRealTimers());

it('sends edits in quick succession as one request', async () => {
  const device = await createDevice();

  await device.addNamedClub('5 iron');
  await device.addNamedClub('6 iron');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(device.sendRequest.mock.calls.map(([request]) => request.changes.length)).toEqual([2]);
});

it('restarts the delay at each edit', async () => {
  const device = await createDevice();
  await device.addNamedClub('5 iron');
  await jest.advanceTimersByTimeAsync(900);

  await device.addNamedClub('6 iron');
  await jest.advanceTimersByTimeAsync(900);

  expect(device.sendRequest).not.toHaveBeenCalled();
});

it('pages both directions', async () => {
  const device = await createDevice();
  for (let index = 0; index < 230; index += 1) {
    await device.addNamedClub(`Club ${index}`);
  }

  await device.sync.syncNow();

  expect(await listClubNamesOnNewDevice()).toHaveLength(230);
});

it.each([
  ['no connection', new NetworkError()],
  ['a 408', new ApiError(408, 'invalid_request', '')],
  ['a 429', new ApiError(429, 'rate_limited', '')],
  ['a 500', new ApiError(500, 'internal_error', '')],
])('retries a change after %s', async (_title, error) => {
  const device = await createDevice();
  await device.addNamedClub('5 iron');
  device.sendRequest.mockRejectedValueOnce(error);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(await listClubNamesOnNewDevice()).toEqual(['5 iron']);
});

it('uploads an edit that was made while its record was in flight', async () => {
  const device = await createDevice();
  const clubId = await device.addNamedClub('5 iron');
  device.sendRequest.mockImplementationOnce(async (request) => {
    await device.records.applyEdit(updateClub(clubId, { name: 'Renamed' }));
    return handleRequest(request);
  });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(await listClubNamesOnNewDevice()).toEqual(['Renamed']);
});

it('sends nothing after it is stopped', async () => {
  const device = await createDevice();
  await device.addNamedClub('5 iron');

  device.sync.stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(device.sendRequest).not.toHaveBeenCalled();
});

describe('when one queued record is invalid', () => {
  async function syncInvalidClub() {
    const device = await createDevice();
    const invalidClubId = await device.addNamedClub('');
    await device.addNamedClub('5 iron');
    await device.sync.syncNow();
    return { ...device, invalidClubId };
  }

  it('syncs the others', async () => {
    await syncInvalidClub();

    expect(await listClubNamesOnNewDevice()).toEqual(['5 iron']);
  });

  it('keeps it on the device', async () => {
    const device = await syncInvalidClub();

    expect(await device.listClubNames()).toEqual(['5 iron', '']);
  });

  it('keeps the reason', async () => {
    const device = await syncInvalidClub();

    expect(await device.records.read(listRejectedEntries)).toMatchObject([
      { rejectionMessage: 'Name the club' },
    ]);
  });

  it('uploads it once it is corrected', async () => {
    const device = await syncInvalidClub();

    await device.records.applyEdit(updateClub(device.invalidClubId, { name: '4 iron' }));
    await device.sync.syncNow();

    expect(await listClubNamesOnNewDevice()).toEqual(['4 iron', '5 iron']);
  });
});
