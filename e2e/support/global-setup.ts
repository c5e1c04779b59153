import { randomBytes } from 'node:crypto';

import { dropDatabases, getDatabaseUrl } from '../../dev/database';
import { startDevServerProcess } from '../../dev/server-process';
import { startPreviewServer } from './preview-server';

/**
 * Starts the dev server on a new database and serves the preview, each on a free port. When
 * E2E_PREVIEW_URL names a running preview, that one is used and nothing is exported.
 */
export default async function startServers(): Promise<() => Promise<void>> {
  const preview = process.env.E2E_PREVIEW_URL ? null : await startPreviewServer();
  const databaseName = `niblick_e2e_${randomBytes(4).toString('hex')}`;
  const server = await startDevServerProcess({
    stdout: 'ignore',
    environment: { PORT: '0', DATABASE_URL: getDatabaseUrl(databaseName) },
  });

  // Worker processes inherit these variables.
  process.env.E2E_API_URL = `http://localhost:${server.port}`;
  process.env.E2E_DATABASE_URL = getDatabaseUrl(databaseName);
  if (preview) process.env.E2E_PREVIEW_URL = preview.url;

  return async function stopServers() {
    await server.stop();
    await preview?.stop();
    await dropDatabases(databaseName);
  };
}
