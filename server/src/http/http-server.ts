import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { Server as TcpServer } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

import { ConfigurationError, type Settings } from '../settings';

/** Longer than a reverse proxy keeps an idle connection, so that it never reuses a closed one. */
const KEEP_ALIVE_TIMEOUT_MS = 130_000;

/** Returns the port that `server` listens on, which the system chooses when asked for port 0. */
export function getListeningPort(server: TcpServer): number {
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new TypeError(`server must listen on a TCP port, received address ${address}`);
  }
  return address.port;
}

export async function startHttpServer(app: Hono, settings: Settings): Promise<Server> {
  const options = { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS };
  const httpServer = createServer(options, getRequestListener(app.fetch));
  httpServer.listen(settings.port, settings.host);
  await once(httpServer, 'listening').catch((error: Error) => {
    throw new ConfigurationError(`Cannot listen on PORT ${settings.port} (${error.message}).`);
  });
  return httpServer;
}

/** Stops accepting connections, and resolves when the requests in flight have been answered. */
export async function closeHttpServer(httpServer: Server): Promise<void> {
  // close() ends only idle connections. These two lines end a busy one after its response.
  httpServer.keepAliveTimeout = 1;
  httpServer.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  httpServer.close();
  await once(httpServer, 'close');
}
