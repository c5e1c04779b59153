import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';

import { SOCKET_CLOSE_CODES } from '@niblick/domain';
import { and, isNull, sql } from 'drizzle-orm';
import { WebSocketServer, type WebSocket } from 'ws';

import type { Database } from '../db/client';
import { users } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { BroadcastListener } from './broadcast-listener';
import { ConnectionRegistry } from './connection-registry';
import { SocketSession } from './socket-session';

/** Well above the largest event, an SDP offer. */
export const MAX_FRAME_BYTES = 128 * 1024;

export interface SocketServer {
  handleUpgrade(request: IncomingMessage, stream: Duplex, head: Buffer): void;
  /** Drops every socket, and waits for the handlers that are running. */
  close(): Promise<void>;
}

/** Broadcasts are lost while LISTEN is down, so this repeats the effect of any that were missed. */
async function resyncConnections(db: Database, registry: ConnectionRegistry): Promise<void> {
  const connections = registry.getConnections();
  const userIds = connections.map((connection) => connection.userId);
  const activeUsers = await db
    .select({ id: users.id, tokenVersion: users.tokenVersion })
    .from(users)
    .where(and(sql`${users.id} = any(${sql.param(userIds)})`, isNull(users.suspendedAt)));
  const tokenVersionsByUserId = new Map(activeUsers.map((user) => [user.id, user.tokenVersion]));

  for (const connection of connections) {
    if (connection.tokenVersion === tokenVersionsByUserId.get(connection.userId)) {
      connection.send({ type: 'connection:resync' });
    } else {
      connection.close(SOCKET_CLOSE_CODES.forbidden);
    }
  }
}

/** Serves `/ws`, and delivers the broadcasts of every instance to this instance's sockets. */
export async function startSocketServer(dependencies: Dependencies): Promise<SocketServer> {
  const { db, logger, settings } = dependencies;
  const server = new WebSocketServer({ noServer: true, path: '/ws', maxPayload: MAX_FRAME_BYTES });
  const registry = new ConnectionRegistry();
  const runningSessions = new Set<Promise<void>>();
  const listener = new BroadcastListener({
    databaseUrl: settings.databaseUrl,
    logger,
    onBroadcast: (broadcast) => registry.applyBroadcast(broadcast),
    onListening: () => resyncConnections(db, registry),
  });
  await listener.start();

  function startSession(socket: WebSocket): void {
    // An 'error' with no listener ends the process, and can follow the end of the session.
    socket.on('error', (error) => logger.debug({ err: error }, 'socket error'));
    const session = new SocketSession(socket, registry, dependencies)
      .run()
      .catch((error: unknown) => logger.warn({ err: error }, 'socket session failed'))
      .finally(() => runningSessions.delete(session));
    runningSessions.add(session);
  }

  return {
    handleUpgrade(request, stream, head) {
      server.handleUpgrade(request, stream, head, startSession);
    },

    async close() {
      server.close();
      for (const socket of server.clients) {
        socket.terminate();
      }
      await Promise.all(runningSessions);
      await listener.stop();
    },
  };
}
