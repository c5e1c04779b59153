import { randomBytes } from 'node:crypto';

import { afterAll, inject } from 'vitest';

import { createDatabaseIfMissing, getDatabaseUrl } from '../../../dev/database';
import { FakeMailer } from '../../../dev/fakes/fake-mailer';
import { FakePushGateway } from '../../../dev/fakes/fake-push-gateway';
import { DEV_ENVIRONMENT } from '../../../dev/settings';
import type { Dependencies, ExternalDependencies } from '../../src/dependencies';
import { createLogger } from '../../src/logger';
import { startServer } from '../../src/server';
import { readSettings, type Settings } from '../../src/settings';
import { createRequestSender, type SendRequest } from './http';

export interface TestServer extends Dependencies {
  url: string;
  mailer: FakeMailer;
  pushGateway: FakePushGateway;
  /** Sends a request with no access token. */
  request: SendRequest;
  close(): Promise<void>;
}

export const TEST_ENVIRONMENT = {
  ...DEV_ENVIRONMENT,
  HOST: '127.0.0.1',
  PORT: '0',
  DATABASE_POOL_SIZE: '4',
  LOG_LEVEL: 'error',
};

const openServers = new Set<TestServer>();

afterAll(async () => {
  await Promise.all([...openServers].map((server) => server.close()));
});

/** Creates an empty database that is dropped at the end of the run, and returns its URL. */
export async function createTestDatabase(): Promise<string> {
  const databaseUrl = getDatabaseUrl(inject('databasePrefix') + randomBytes(4).toString('hex'));
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

/**
 * Starts the real server on a free loopback port, until the test file ends. It has a new database
 * unless `overrides.databaseUrl` names one, as it does for a second instance.
 */
export async function startTestServer(
  overrides: Partial<Settings> = {},
  services: Partial<ExternalDependencies> = {},
): Promise<TestServer> {
  const databaseUrl = overrides.databaseUrl ?? (await createTestDatabase());
  const settings = { ...readSettings(TEST_ENVIRONMENT), ...overrides, databaseUrl };
  const pushGateway = new FakePushGateway();
  const fakes = { mailer: new FakeMailer(), createPushGateway: () => pushGateway };
  const logger = createLogger(settings.logLevel);
  const running = await startServer({ settings, logger, ...fakes, ...services });

  const url = `http://127.0.0.1:${running.port}`;
  const server: TestServer = {
    ...running.dependencies,
    ...fakes,
    pushGateway,
    url,
    request: createRequestSender(url),
    async close() {
      openServers.delete(server);
      await running.close();
    },
  };
  openServers.add(server);
  return server;
}
