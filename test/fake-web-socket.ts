import { type ClientEvent, clientEventSchema, type ServerEvent } from '@niblick/domain';

export const FAKE_CONNECTION_ID = '00000000-0000-4000-8000-00000000c001';

/** Replaces the global WebSocket in Jest. A test plays the server's side. */
export class FakeWebSocket {
  static readonly CONNECTING = 0;
  static readonly OPEN = 1;
  static readonly CLOSED = 3;
  /** The sockets that the current test has created, oldest first. */
  static instances: FakeWebSocket[] = [];

  readonly url: string;
  readonly sentEvents: ClientEvent[] = [];
  readyState: number = FakeWebSocket.CONNECTING;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(url: string) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  static getLatest(): FakeWebSocket {
    const socket = FakeWebSocket.instances.at(-1);
    if (socket === undefined) {
      throw new Error('No WebSocket has been created');
    }
    return socket;
  }

  send(frame: string): void {
    this.sentEvents.push(clientEventSchema.parse(JSON.parse(frame)));
  }

  close(code = 1000): void {
    if (this.readyState !== FakeWebSocket.CLOSED) {
      this.readyState = FakeWebSocket.CLOSED;
      this.onclose?.({ code });
    }
  }

  emitOpen(): void {
    this.readyState = FakeWebSocket.OPEN;
    this.onopen?.();
  }

  emitEvent(event: ServerEvent): void {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  /** Opens the socket and accepts its token. */
  acceptConnection(): void {
    this.emitOpen();
    this.emitEvent({ type: 'connection:ready', connectionId: FAKE_CONNECTION_ID });
  }
}
