import type { Hono } from 'hono';

import { createApp } from './app';
import { createAuthRateLimiter } from './auth/rate-limiter';
import { createTokenSigner } from './auth/token-signer';
import { startCallSignalling } from './calls/call-signalling';
import { createPool, getDatabase } from './db/client';
import { migrateDatabase } from './db/migrate';
import type { Dependencies, ExternalDependencies } from './dependencies';
import { closeHttpServer, getListeningPort, startHttpServer } from './http/http-server';
import { RealtimeHooks } from './realtime/realtime-hooks';
import { startSocketServer } from './realtime/socket-server';
import { raiseVersionFloor } from './sync/version';

export interface RunningServer {
  port: number;
  dependencies: Dependencies;
  /** Stops accepting connections, lets the requests in flight finish, then closes the pool. */
  close(): Promise<void>;
}

/** Migrates the database and serves the app that `buildApp` returns. */
export async function startServer(
  external: ExternalDependencies,
  buildApp: (dependencies: Dependencies) => Hono | Promise<Hono> = createApp,
): Promise<RunningServer> {
  const { settings, logger } = external;
  const pool = createPool(settings, logger);
  await migrateDatabase(pool);
  await raiseVersionFloor(pool);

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
  const httpServer = await startHttpServer(app, settings);
  const port = getListeningPort(httpServer);
  const callSignalling = startCallSignalling(dependencies);
  httpServer.on('upgrade', socketServer.handleUpgrade);
  logger.info({ port }, 'server started');

  async function closeServer(): Promise<void> {
    await Promise.all([closeHttpServer(httpServer), socketServer.close()]);
    await callSignalling.stop();
    await pool.end();
    logger.info('server stopped');
  }

  return { port, dependencies, close: closeServer };
}
