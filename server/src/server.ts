import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { serve, type ServerType } from '@hono/node-server';
import type { Hono } from 'hono';

import { createApp } from './app';
import { createAuthRateLimiter } from './auth/rate-limiter';
import { createTokenSigner } from './auth/token-signer';
import { startCallSignalling } from './calls/call-signalling';
import { createPool, getDatabase } from './db/client';
import { migrateDatabase } from './db/migrate';
import type { Dependencies, ExternalDependencies } from './dependencies';
import { RealtimeHooks } from './realtime/realtime-hooks';
import { startSocketServer } from './realtime/socket-server';
import { ConfigurationError } from './settings';

export interface RunningServer {
  port: number;
  dependencies: Dependencies;
  /** Stops accepting connections, lets the requests in flight finish, then closes the pool. */
  close(): Promise<void>;
}

type ServeOptions = Parameters<typeof serve>[0];

function startListening(options: ServeOptions): Promise<{ httpServer: ServerType; port: number }> {
  return new Promise((resolve, reject) => {
    const httpServer = serve(options, ({ port }: AddressInfo) => resolve({ httpServer, port }));
    httpServer.once('error', (error: Error) => {
      reject(new ConfigurationError(`Cannot listen on PORT ${options.port} (${error.message}).`));
    });
  });
}

/** Migrates the database and serves the app that `buildApp` returns. */
export async function startServer(
  external: ExternalDependencies,
  buildApp: (dependencies: Dependencies) => Hono | Promise<Hono> = createApp,
): Promise<RunningServer> {
  const { settings, logger } = external;
  const pool = createPool(settings, logger);
  await migrateDatabase(pool);

  const db = getDatabase(pool);
  const dependencies: Dependencies = {
    ...external,
    pool,
    db,
    tokenSigner: await createTokenSigner(settings.tokenSecret),
    authRateLimiter: createAuthRateLimiter(pool, settings),
    pushGateway: external.createPushGateway(db),
    realtime: new RealtimeHooks(),
  };
  const app = await buildApp(dependencies);
  const socketServer = await startSocketServer(dependencies);
  const { httpServer, port } = await startListening({
    fetch: app.fetch,
    hostname: settings.host,
    port: settings.port,
  });
  const callSignalling = startCallSignalling(dependencies);
  httpServer.on('upgrade', socketServer.handleUpgrade);
  logger.info({ port }, 'server started');

  async function close(): Promise<void> {
    httpServer.close();
    await Promise.all([once(httpServer, 'close'), socketServer.close()]);
    await callSignalling.stop();
    await pool.end();
    logger.info('server stopped');
  }

  return { port, dependencies, close };
}
