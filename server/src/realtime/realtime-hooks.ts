import { isEventOfType, type ClientEvent, type ClientEventOf } from '@niblick/domain';

import type { Connection } from './connection-registry';

type ClientEventHandler<Event> = (connection: Connection, event: Event) => Promise<void>;
type ConnectionClosedHandler = (connection: Connection) => Promise<void>;
/** `otherUserId` is null when `userId` can no longer contact anyone. */
type ContactEndedHandler = (userId: string, otherUserId: string | null) => Promise<void>;

/** The handlers that features register. Each runs on the one instance where its cause occurred. */
export class RealtimeHooks {
  private readonly clientEventHandlers: ClientEventHandler<ClientEvent>[] = [];
  private readonly connectionClosedHandlers: ConnectionClosedHandler[] = [];
  private readonly contactEndedHandlers: ContactEndedHandler[] = [];

  /** The events of one socket are handled in order. A thrown error becomes an `error` event. */
  onClientEvent<Type extends ClientEvent['type']>(
    type: Type,
    handler: ClientEventHandler<ClientEventOf<Type>>,
  ): void {
    this.clientEventHandlers.push(async (connection, event) => {
      if (isEventOfType(event, type)) {
        await handler(connection, event);
      }
    });
  }

  /** `handler` runs after the last event of the socket, also when the server shuts down. */
  onConnectionClosed(handler: ConnectionClosedHandler): void {
    this.connectionClosedHandlers.push(handler);
  }

  /** `handler` runs after a block, unfollow or suspension, and before an account is deleted. */
  onContactEnded(handler: ContactEndedHandler): void {
    this.contactEndedHandlers.push(handler);
  }

  async emitClientEvent(connection: Connection, event: ClientEvent): Promise<void> {
    await Promise.all(this.clientEventHandlers.map((handler) => handler(connection, event)));
  }

  async emitConnectionClosed(connection: Connection): Promise<void> {
    await Promise.all(this.connectionClosedHandlers.map((handler) => handler(connection)));
  }

  async emitContactEnded(userId: string, otherUserId: string | null): Promise<void> {
    await Promise.all(this.contactEndedHandlers.map((handler) => handler(userId, otherUserId)));
  }
}
