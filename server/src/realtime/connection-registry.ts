import { SOCKET_CLOSE_CODES, type ServerEvent } from '@niblick/domain';

import type { Broadcast } from './broadcast';

/** An authenticated socket on this instance. */
export interface Connection {
  id: string;
  userId: string;
  tokenVersion: number;
  send(event: ServerEvent): void;
  close(code: number): void;
}

/** The connections that this instance holds. */
export class ConnectionRegistry {
  private readonly connectionsById = new Map<string, Connection>();
  private readonly connectionsByUserId = new Map<string, Connection[]>();

  add(connection: Connection): void {
    const { id, userId } = connection;
    this.connectionsById.set(id, connection);
    this.connectionsByUserId.set(userId, [...this.getUserConnections(userId), connection]);
  }

  remove({ id, userId }: Connection): void {
    this.connectionsById.delete(id);
    const remaining = this.getUserConnections(userId).filter((connection) => connection.id !== id);
    if (remaining.length === 0) {
      this.connectionsByUserId.delete(userId);
    } else {
      this.connectionsByUserId.set(userId, remaining);
    }
  }

  getConnections(): Connection[] {
    return [...this.connectionsById.values()];
  }

  private sendToUsers(userIds: string[], event: ServerEvent): void {
    for (const connection of userIds.flatMap((userId) => this.getUserConnections(userId))) {
      connection.send(event);
    }
  }

  private closeUserConnections(userId: string): void {
    for (const connection of this.getUserConnections(userId)) {
      connection.close(SOCKET_CLOSE_CODES.forbidden);
    }
  }

  applyBroadcast(broadcast: Broadcast): void {
    switch (broadcast.type) {
      case 'user_event':
        return this.sendToUsers(broadcast.userIds, broadcast.event);
      case 'connection_event':
        return this.connectionsById.get(broadcast.connectionId)?.send(broadcast.event);
      case 'disconnect_user':
        return this.closeUserConnections(broadcast.userId);
    }
  }

  private getUserConnections(userId: string): Connection[] {
    return this.connectionsByUserId.get(userId) ?? [];
  }
}
