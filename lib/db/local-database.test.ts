import { setImmediate } from 'node:timers/promises';

import { openLocalDatabase } from '@/lib/db/local-database';
import { FakeDatabaseFiles } from '@/dev/fakes/fake-database-files';

it('closes the connection when the file cannot be prepared', async () => {
  const connection = {
    execute: jest.fn().mockRejectedValue(new Error('database or disk is full')),
    query: jest.fn(),
    close: jest.fn(),
  };

  await expect(openLocalDatabase(connection)).rejects.toThrow('database or disk is full');

  expect(connection.close).toHaveBeenCalledTimes(1);
});

it.each([
  { methods: ['read', 'read'], expectedEvents: ['start 0', 'start 1', 'end 0', 'end 1'] },
  { methods: ['write', 'read'], expectedEvents: ['start 0', 'end 0', 'start 1', 'end 1'] },
  {
    methods: ['read', 'write', 'read'],
    expectedEvents: ['start 0', 'end 0', 'start 1', 'end 1', 'start 2', 'end 2'],
  },
] as const)('overlaps only adjacent reads in $methods', async ({ methods, expectedEvents }) => {
  const database = await openLocalDatabase(await new FakeDatabaseFiles().open('test.db'));
  const events: string[] = [];

  await Promise.all(
    methods.map((method, index) =>
      database[method](async () => {
        events.push(`start ${index}`);
        await setImmediate();
        events.push(`end ${index}`);
      }),
    ),
  );

  expect(events).toEqual(expectedEvents);
});
