import { openLocalDatabase } from '@/lib/db/local-database';

it('closes the connection when the file cannot be prepared', async () => {
  const connection = {
    execute: jest.fn().mockRejectedValue(new Error('database or disk is full')),
    query: jest.fn(),
    close: jest.fn(),
  };

  await expect(openLocalDatabase(connection)).rejects.toThrow('database or disk is full');

  expect(connection.close).toHaveBeenCalledTimes(1);
});
