import { randomUUID } from 'node:crypto';
import { on } from 'node:events';

import {
  clientEventSchema,
  SOCKET_CLOSE_CODES,
  type ClientEvent,
  type ServerEvent,
} from '@niblick/domain';
import type { WebSocket } from 'ws';

import { authenticateAccessToken } from '../auth/access-token';
import type { Dependencies } from '../dependencies';
import { ApiError, createInternalError, createUnauthorizedError } from '../http/errors';
import { describeValidationError } from '../http/validation';
import type { Connection, ConnectionRegistry } from './connection-registry';

export const AUTH_TIMEOUT_MS = 10_000;
export const HEARTBEAT_INTERVAL_MS = 15_000;
export const MAX_EVENTS_PER_HEARTBEAT = 300;
const EXPIRY_WARNING_MS = 60_000;
/** The socket stops reading while this many frames wait for their handlers. */
const MAX_QUEUED_FRAMES = 32;
/** A client that leaves this much unread is dropped, and refetches when it reconnects. */
const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;
const INTERNAL_ERROR_CLOSE_CODE = 1011;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ApiError(400, 'invalid_request', 'Malformed JSON in socket frame');
  }
}

function parseClientEvent(frame: string): ClientEvent {
  const result = clientEventSchema.safeParse(parseJson(frame));
  if (!result.success) {
    throw new ApiError(400, 'invalid_request', describeValidationError(result.error));
  }
  return result.data;
}

/** Serves one socket: its authentication, heartbeat, limits and events. */
export class SocketSession {
  private connection: Connection | null = null;
  private expiryTimer: NodeJS.Timeout | undefined;
  private expiryWarningTimer: NodeJS.Timeout | undefined;
  private eventCountSinceHeartbeat = 0;
  private isAwaitingPong = false;
  private isClosedByServer = false;

  constructor(
    private readonly socket: WebSocket,
    private readonly registry: ConnectionRegistry,
    private readonly dependencies: Dependencies,
  ) {}

  /** Resolves when the socket has closed and its handlers have finished. */
  async run(): Promise<void> {
    const { socket } = this;
    const heartbeatTimer = setInterval(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
    this.scheduleExpiry(AUTH_TIMEOUT_MS);
    socket.on('pong', () => {
      this.isAwaitingPong = false;
    });

    try {
      const frames = on(socket, 'message', { close: ['close'], highWaterMark: MAX_QUEUED_FRAMES });
      for await (const [frame] of frames) {
        await this.handleFrame(String(frame));
      }
    } finally {
      clearInterval(heartbeatTimer);
      clearTimeout(this.expiryTimer);
      clearTimeout(this.expiryWarningTimer);
      if (this.connection) {
        this.registry.remove(this.connection);
        await this.dependencies.realtime.emitConnectionClosed(this.connection);
      }
    }
  }

  private async handleFrame(frame: string): Promise<void> {
    this.eventCountSinceHeartbeat += 1;
    if (this.eventCountSinceHeartbeat > MAX_EVENTS_PER_HEARTBEAT) {
      this.close(SOCKET_CLOSE_CODES.rateLimited);
    }
    if (this.isClosedByServer) {
      return;
    }
    let event: ClientEvent | undefined;
    try {
      event = parseClientEvent(frame);
      await this.handleEvent(event);
    } catch (error) {
      this.handleError(error, event?.type ?? null);
    }
  }

  private async handleEvent(event: ClientEvent): Promise<void> {
    if (event.type === 'auth') {
      await this.authenticate(event.token);
    } else if (!this.connection) {
      throw createUnauthorizedError();
    } else if (event.type === 'ping') {
      this.send({ type: 'pong' });
    } else {
      await this.dependencies.realtime.emitClientEvent(this.connection, event);
    }
  }

  private handleError(error: unknown, eventType: string | null): void {
    const isClientError = error instanceof ApiError;
    if (!isClientError) {
      this.dependencies.logger.error({ err: error, eventType }, 'socket event failed');
    }
    const { code, message } = isClientError ? error : createInternalError();
    this.send({ type: 'error', eventType, code, message });
    if (!this.connection) {
      this.close(isClientError ? SOCKET_CLOSE_CODES.unauthorized : INTERNAL_ERROR_CLOSE_CODE);
    }
  }

  /** The first token opens the connection. A later token of the same user extends it. */
  private async authenticate(token: string): Promise<void> {
    const { userId, tokenVersion, expiresAt } = await authenticateAccessToken(
      this.dependencies,
      token,
    );
    this.connection ??= this.openConnection(userId, tokenVersion);
    if (this.connection.userId !== userId) {
      throw createUnauthorizedError();
    }
    const ttlMs = expiresAt.getTime() - Date.now();
    this.scheduleExpiry(ttlMs);
    this.scheduleExpiryWarning(Math.max(0, ttlMs - EXPIRY_WARNING_MS));
  }

  private openConnection(userId: string, tokenVersion: number): Connection {
    const connection: Connection = {
      id: randomUUID(),
      userId,
      tokenVersion,
      send: (event) => this.send(event),
      close: (code) => this.close(code),
    };
    this.registry.add(connection);
    this.send({ type: 'connection:ready', connectionId: connection.id });
    return connection;
  }

  private scheduleExpiry(delayMs: number): void {
    clearTimeout(this.expiryTimer);
    this.expiryTimer = setTimeout(() => this.close(SOCKET_CLOSE_CODES.unauthorized), delayMs);
  }

  private scheduleExpiryWarning(delayMs: number): void {
    clearTimeout(this.expiryWarningTimer);
    this.expiryWarningTimer = setTimeout(() => this.send({ type: 'auth:expiring' }), delayMs);
  }

  private sendHeartbeat(): void {
    if (this.isAwaitingPong) {
      this.socket.terminate();
      return;
    }
    this.isAwaitingPong = true;
    this.eventCountSinceHeartbeat = 0;
    this.socket.ping();
  }

  private send(event: ServerEvent): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      this.socket.terminate();
      return;
    }
    this.socket.send(JSON.stringify(event));
  }

  private close(code: number): void {
    this.isClosedByServer = true;
    this.socket.close(code);
  }
}
