import { once } from 'node:events';

import {
  isEventOfType,
  serverEventSchema,
  type ClientEvent,
  type ServerEvent,
  type ServerEventOf,
} from '@niblick/domain';
import { vi } from 'vitest';
import { WebSocket } from 'ws';

import { publishToConnection } from '../../src/realtime/publish';
import type { TestServer } from './server';

const WAIT_OPTIONS = { timeout: 30_000, interval: 10 };

export class TestSocket {
  connectionId = '';
  readonly webSocket: WebSocket;
  /** Resolves with the close code. */
  readonly closed: Promise<number>;
  private readonly events: ServerEvent[] = [];

  constructor(private readonly server: TestServer) {
    this.webSocket = new WebSocket(`${server.url}/ws`);
    this.closed = new Promise((resolve) => this.webSocket.on('close', resolve));
    this.webSocket.on('message', (frame) => {
      this.events.push(serverEventSchema.parse(JSON.parse(String(frame))));
    });
  }

  send(event: ClientEvent): void {
    this.webSocket.send(JSON.stringify(event));
  }

  /** Returns the oldest event of `type` that no earlier call returned. */
  waitForEvent<Type extends ServerEvent['type']>(type: Type): Promise<ServerEventOf<Type>> {
    return vi.waitFor(() => {
      const event = this.events.find((candidate) => isEventOfType(candidate, type));
      if (!event) {
        throw new Error(`Expected a ${type} event, received ${JSON.stringify(this.events)}`);
      }
      this.events.splice(this.events.indexOf(event), 1);
      return event;
    }, WAIT_OPTIONS);
  }

  /**
   * Returns every event of `type` published so far that `waitForEvent` has not returned. It waits
   * for a marker event, which arrives after them, so it can also show that none was sent.
   */
  async getEvents<Type extends ServerEvent['type']>(type: Type): Promise<ServerEventOf<Type>[]> {
    await publishToConnection(this.server.db, this.connectionId, { type: 'pong' });
    await this.waitForEvent('pong');
    return this.events.filter((event) => isEventOfType(event, type));
  }

  async authenticate(token: string): Promise<void> {
    this.send({ type: 'auth', token });
    const { connectionId } = await this.waitForEvent('connection:ready');
    this.connectionId = connectionId;
  }
}

/** Opens a socket that has not authenticated. */
export async function openSocket(server: TestServer): Promise<TestSocket> {
  const socket = new TestSocket(server);
  await once(socket.webSocket, 'open');
  return socket;
}

export async function connectSocket(
  server: TestServer,
  user: { accessToken: string },
): Promise<TestSocket> {
  const socket = await openSocket(server);
  await socket.authenticate(user.accessToken);
  return socket;
}
