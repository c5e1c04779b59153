import { type ClientEvent, type ServerEvent, serverEventSchema } from '@niblick/domain';

export const HEARTBEAT_INTERVAL_MS = 20_000;
export const RESPONSE_TIMEOUT_MS = 10_000;

export type SocketConnection = {
  send(event: ClientEvent): void;
  /** Ends the connection unless the server answers within RESPONSE_TIMEOUT_MS. */
  sendPing(): void;
  /** Closes the socket. No listener is called afterwards. */
  close(): void;
};

type SocketListeners = {
  onOpen(): void;
  onEvent(event: ServerEvent): void;
  /** `closeCode` is null when the server stopped answering. */
  onClose(closeCode: number | null): void;
};

/** Opens one WebSocket. A phone's socket can die without a close event, hence the heartbeat. */
export function openSocketConnection(url: string, listeners: SocketListeners): SocketConnection {
  const socket = new WebSocket(url);
  const heartbeatTimer = setInterval(sendPing, HEARTBEAT_INTERVAL_MS);
  let responseTimer: ReturnType<typeof setTimeout> | undefined;

  function startResponseTimer(): void {
    responseTimer ??= setTimeout(() => handleClose(null), RESPONSE_TIMEOUT_MS);
  }

  function stopResponseTimer(): void {
    clearTimeout(responseTimer);
    responseTimer = undefined;
  }

  function sendEvent(event: ClientEvent): void {
    if (socket.readyState === WebSocket.OPEN) {
      socket.send(JSON.stringify(event));
    }
  }

  function sendPing(): void {
    startResponseTimer();
    sendEvent({ type: 'ping' });
  }

  function closeSocket(): void {
    clearInterval(heartbeatTimer);
    stopResponseTimer();
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function handleFrame(frame: string): void {
    stopResponseTimer();
    // A newer server may send events that this version of the app does not know.
    const event = serverEventSchema.safeParse(JSON.parse(frame));
    if (event.success) {
      listeners.onEvent(event.data);
    }
  }

  function handleClose(closeCode: number | null): void {
    closeSocket();
    listeners.onClose(closeCode);
  }

  socket.onopen = () => listeners.onOpen();
  socket.onmessage = (event) => handleFrame(event.data);
  socket.onclose = (event) => handleClose(event.code ?? null);
  startResponseTimer();

  return { send: sendEvent, sendPing, close: closeSocket };
}
