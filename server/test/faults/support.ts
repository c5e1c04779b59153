import { expect, onTestFinished } from 'vitest';

import { startProductionProcess, type ProductionProcess } from '../../../dev/production-process';
import { createRequestSender, type TestServer, type TestUser } from '../support';
import type { ApiClient } from '../support/sync';

/** Starts an instance in its own process, on the database of `server`, until the test ends. */
export async function startInstanceProcess(server: TestServer): Promise<ProductionProcess> {
  const instance = await startProductionProcess('source', {
    DATABASE_URL: server.settings.databaseUrl,
  });
  onTestFinished(async () => {
    await instance.stop('SIGKILL');
  });
  return instance;
}

export function createInstanceClient(instance: { url: string }, user: TestUser): ApiClient {
  return { request: createRequestSender(instance.url, user.accessToken) };
}

interface WriteLock {
  waitForBlockedWrites(writeCount: number): Promise<void>;
  release(): Promise<void>;
}

/** Runs `statement` in a transaction that keeps its locks until `release` commits it. */
export async function holdLocks(
  server: TestServer,
  statement: string,
  values: string[] = [],
): Promise<WriteLock> {
  const client = await server.pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('begin');
  await client.query(statement, values);

  async function countBlockedWrites() {
    const { rowCount } = await server.pool.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rowCount;
  }

  return {
    async waitForBlockedWrites(writeCount) {
      await expect.poll(countBlockedWrites, { timeout: 30_000 }).toBeGreaterThanOrEqual(writeCount);
    },
    async release() {
      await client.query('commit');
    },
  };
}

/** Blocks writes to `tableName`, which pauses a request at a known point in its transaction. */
export function lockTable(server: TestServer, tableName: string): Promise<WriteLock> {
  return holdLocks(server, `lock table ${tableName} in share mode`);
}
