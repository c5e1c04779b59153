import { deleteDatabaseAsync } from 'expo-sqlite';

import { nativeDatabaseFiles } from '@/lib/device/native-database-files';

const mockStatement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };
const mockPrepareAsync = jest.fn(async () => mockStatement);

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({ prepareAsync: mockPrepareAsync }),
  deleteDatabaseAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('returns the rows of a query as arrays', async () => {
  mockStatement.executeForRawResultAsync.mockResolvedValue({ getAllAsync: async () => [[7]] });
  const connection = await nativeDatabaseFiles.open('a.db');

  expect(await connection.query('SELECT ?', [7])).toEqual([[7]]);
});

it('prepares a repeated query once', async () => {
  mockStatement.executeForRawResultAsync.mockResolvedValue({ getAllAsync: async () => [] });
  const connection = await nativeDatabaseFiles.open('a.db');

  await connection.query('SELECT ?', [1]);
  await connection.query('SELECT ?', [2]);

  expect(mockPrepareAsync).toHaveBeenCalledTimes(1);
});

it('finalizes the second statement of two concurrent queries with the same SQL', async () => {
  mockStatement.executeForRawResultAsync.mockResolvedValue({ getAllAsync: async () => [] });
  const connection = await nativeDatabaseFiles.open('a.db');

  await Promise.all([connection.query('SELECT ?', [1]), connection.query('SELECT ?', [2])]);

  expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('finalizes a batch statement', async () => {
  mockStatement.executeForRawResultAsync.mockResolvedValue({ getAllAsync: async () => [] });
  const connection = await nativeDatabaseFiles.open('a.db');

  await connection.query('INSERT', new Array(41).fill(null));

  expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('finalizes a statement that fails', async () => {
  mockStatement.executeForRawResultAsync.mockRejectedValue(new Error('disk full'));
  const connection = await nativeDatabaseFiles.open('a.db');

  await expect(connection.query('SELECT 1', [])).rejects.toThrow('disk full');

  expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('deletes a file by its name', async () => {
  await nativeDatabaseFiles.delete('a.db');

  expect(deleteDatabaseAsync).toHaveBeenCalledWith('a.db');
});
