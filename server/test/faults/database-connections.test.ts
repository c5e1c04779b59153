import { toRoundChange } from '@niblick/domain';
import { buildPlayedRound } from '@niblick/domain/test/builders';
import { describe, expect, it } from 'vitest';

import { createPool, runTransaction } from '../../src/db/client';
import { createTestDatabase, createTestUser, startTestServer, type TestServer } from '../support';
import { holdLocks, lockTable } from './support';

const APPLICATION_NAME = 'interrupted_instance';

const server = await startTestServer();

/** Starts an instance whose connections `terminateConnections` can tell from those of `server`. */
function startNamedInstance(): Promise<TestServer> {
  const url = new URL(server.settings.databaseUrl);
  url.searchParams.set('application_name', APPLICATION_NAME);
  return startTestServer({ databaseUrl: url.href, logLevel: 'silent' });
}

/** Ends all of the instance's connections, the LISTEN one included, and waits until they exit. */
async function terminateConnections() {
  await server.pool.query(
    `select pg_terminate_backend(pid, 30000) from pg_stat_activity
      where datname = current_database() and application_name = $1`,
    [APPLICATION_NAME],
  );
}

describe('dropped database connections', () => {
  const syncBody = { cursor: 0, changes: [toRoundChange(buildPlayedRound({ stage: 'reviewed' }))] };

  it.each([
    { path: '/sync', body: syncBody, tableName: 'point_awards', expectedPoints: 260 },
    { path: '/videos/plan-for-bogey/unlock', tableName: 'unlocks', expectedPoints: 200 },
  ])('applies an interrupted $path once when it is repeated', async (testCase) => {
    const user = await createTestUser(await startNamedInstance());
    const lock = await lockTable(server, testCase.tableName);
    const interruptedRequest = user.request('POST', testCase.path, testCase.body);
    await lock.waitForBlockedWrites(1);
    await terminateConnections();
    await lock.release();
    expect((await interruptedRequest).status).toBe(500);

    const response = await user.request('POST', testCase.path, testCase.body);

    expect(response.body.points).toBe(testCase.expectedPoints);
  });

  it('serves the next request after its idle connections are dropped', async () => {
    const user = await createTestUser(await startNamedInstance());

    await terminateConnections();

    expect((await user.request('GET', '/me')).status).toBe(200);
  });

  it('frees the pool slot of a connection that fails at BEGIN', async () => {
    const pool = createPool(server.settings, server.logger);
    pool.once('acquire', (client) => client.end());

    await expect(runTransaction(pool, async () => undefined)).rejects.toThrow();

    expect(pool.totalCount).toBe(0);
  });
});

describe('an account that a stalled transaction keeps locked', () => {
  it('does not use up the pool of another instance', async () => {
    const instance = await startTestServer({
      ...server.settings,
      databasePoolSize: 1,
      databaseLockTimeoutMs: 50,
      logLevel: 'silent',
    });
    const user = await createTestUser(instance);
    await holdLocks(server, 'select from users where id = $1 for update', [user.id]);

    await user.request('POST', '/videos/plan-for-bogey/unlock');

    expect((await instance.request('GET', '/health')).status).toBe(200);
  });
});

describe('start-up', () => {
  it('migrates a new database when three instances start together', async () => {
    const settings = { databaseUrl: await createTestDatabase(), databaseLockTimeoutMs: 1 };

    const instances = await Promise.all([1, 2, 3].map(() => startTestServer(settings)));

    const responses = await Promise.all(instances.map(({ request }) => request('GET', '/health')));
    expect(responses.map((response) => response.status)).toEqual([200, 200, 200]);
  });

  it('waits for a lock on the version floor longer than a request may', async () => {
    const lock = await lockTable(server, 'version_floor');
    const instance = startTestServer({ ...server.settings, databaseLockTimeoutMs: 1 });
    await lock.waitForBlockedWrites(1);

    await lock.release();

    expect((await (await instance).request('GET', '/health')).status).toBe(200);
  });

  it('says what to set when PostgreSQL refuses the connection', async () => {
    const url = new URL(server.settings.databaseUrl);
    url.pathname += '_missing';

    await expect(startTestServer({ databaseUrl: url.href })).rejects.toThrow(
      /^Cannot connect to PostgreSQL \(.+\)\. Start PostgreSQL, or set DATABASE_URL/,
    );
  });
});
