import { type ClientEvent, type ServerEvent, SOCKET_CLOSE_CODES } from '@niblick/domain';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TokenManager } from '@/lib/auth/token-manager';
import { getRetryDelayMs } from '@/lib/backoff';
import { openSocketConnection, type SocketConnection } from '@/lib/realtime/socket-connection';

/** `connectionId` is null until the server has authenticated the socket, and after it closes. */
type RealtimeState = { connectionId: string | null };

export type RealtimeClient = {
  state: StoreApi<RealtimeState>;
  /** Returns false when there is no connection. Events are never queued. */
  send(event: ClientEvent): boolean;
  /** Calls `listener` with every server event. Returns the function that unsubscribes. */
  subscribe(listener: (event: ServerEvent) => void): () => void;
  /** Replaces the socket if it no longer answers. */
  checkConnection(): void;
  /** Connects, and reconnects until `stop` is called. */
  start(): void;
  stop(): void;
};

export function createRealtimeClient(
  apiUrl: string,
  tokens: Pick<TokenManager, 'getAccessToken' | 'replaceAccessToken'>,
): RealtimeClient {
  const socketUrl = `${apiUrl.replace(/^http/, 'ws')}/ws`;
  const state = createStore<RealtimeState>(() => ({ connectionId: null }));
  const listeners = new Set<(event: ServerEvent) => void>();
  let connection: SocketConnection | null = null;
  let lastSentToken = '';
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFunctions: (() => void)[] = [];

  function openConnection(): void {
    clearTimeout(reconnectTimer);
    if (onlineManager.isOnline()) {
      connection = openSocketConnection(socketUrl, {
        onOpen: sendToken,
        onEvent: handleEvent,
        onClose: handleClose,
      });
    }
  }

  function closeConnection(): void {
    clearTimeout(reconnectTimer);
    connection?.close();
    connection = null;
    state.setState({ connectionId: null });
  }

  function sendToken(): void {
    lastSentToken = tokens.getAccessToken();
    connection?.send({ type: 'auth', token: lastSentToken });
  }

  function renewToken(): void {
    // If the refresh fails, the server closes the socket as unauthorized, which calls this again.
    tokens.replaceAccessToken(lastSentToken).then(sendToken, () => undefined);
  }

  function handleEvent(event: ServerEvent): void {
    if (event.type === 'connection:ready') {
      failureCount = 0;
      state.setState({ connectionId: event.connectionId });
    } else if (event.type === 'auth:expiring') {
      renewToken();
    }
    for (const listener of listeners) {
      listener(event);
    }
  }

  function handleClose(closeCode: number | null): void {
    closeConnection();
    // The refresh of a deleted or suspended account is refused, and that signs the user out.
    if (
      closeCode === SOCKET_CLOSE_CODES.unauthorized ||
      closeCode === SOCKET_CLOSE_CODES.forbidden
    ) {
      renewToken();
    }
    failureCount += 1;
    reconnectTimer = setTimeout(openConnection, getRetryDelayMs(failureCount));
  }

  /** Skips the backoff when the network or the foreground returns, and tests a surviving socket. */
  function handleDeviceStateChange(isAvailable: boolean): void {
    if (!isAvailable) {
      return;
    }
    if (connection === null) {
      openConnection();
    } else {
      connection.sendPing();
    }
  }

  function sendEvent(event: ClientEvent): boolean {
    if (connection === null || state.getState().connectionId === null) {
      return false;
    }
    connection.send(event);
    return true;
  }

  function addListener(listener: (event: ServerEvent) => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function startClient(): void {
    unsubscribeFunctions = [
      onlineManager.subscribe(handleDeviceStateChange),
      focusManager.subscribe(handleDeviceStateChange),
    ];
    openConnection();
  }

  function stopClient(): void {
    for (const unsubscribe of unsubscribeFunctions) {
      unsubscribe();
    }
    closeConnection();
  }

  return {
    state,
    send: sendEvent,
    subscribe: addListener,
    checkConnection: () => connection?.sendPing(),
    start: startClient,
    stop: stopClient,
  };
}
