import { Client } from 'pg';
import type { Logger } from 'pino';

import { BROADCAST_CHANNEL, createBroadcastDecoder, type Broadcast } from './broadcast';

export const LISTENER_APPLICATION_NAME = 'niblick_listener';
const HEALTH_CHECK_INTERVAL_MS = 1000;
const DATABASE_TIMEOUT_MS = 10_000;

interface BroadcastListenerOptions {
  databaseUrl: string;
  logger: Logger;
  onBroadcast(broadcast: Broadcast): void;
  /** Runs once LISTEN is active, at the start and after each outage. */
  onListening(): Promise<void>;
}

/** Holds this instance's LISTEN connection, and replaces it when a health check fails. */
export class BroadcastListener {
  private client: Client | null = null;
  private timer: NodeJS.Timeout | undefined;
  private runningCheck: Promise<void> | undefined;

  constructor(private readonly options: BroadcastListenerOptions) {}

  async start(): Promise<void> {
    await this.connect();
    this.scheduleCheck();
  }

  async stop(): Promise<void> {
    await this.runningCheck;
    clearTimeout(this.timer);
    await this.client?.end();
  }

  private async connect(): Promise<void> {
    const { databaseUrl, logger, onBroadcast, onListening } = this.options;
    const decodePayload = createBroadcastDecoder();
    this.client = new Client({
      connectionString: databaseUrl,
      application_name: LISTENER_APPLICATION_NAME,
      connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
      query_timeout: DATABASE_TIMEOUT_MS,
    });
    this.client.on('error', (error) => logger.warn({ err: error }, 'LISTEN connection lost'));
    this.client.on('notification', ({ payload = '' }) => {
      const broadcast = decodePayload(payload);
      if (broadcast) {
        onBroadcast(broadcast);
      }
    });
    await this.client.connect();
    await this.client.query(`listen ${BROADCAST_CHANNEL}`);
    await onListening();
  }

  private scheduleCheck(): void {
    this.timer = setTimeout(() => {
      this.runningCheck = this.checkConnection();
    }, HEALTH_CHECK_INTERVAL_MS);
  }

  /** A query also detects a half-open connection, which emits no error. */
  private async checkConnection(): Promise<void> {
    try {
      await (this.client ? this.client.query('select 1') : this.connect());
    } catch (error) {
      this.options.logger.warn({ err: error }, 'LISTEN connection unavailable, reconnecting');
      await this.client?.end();
      this.client = null;
    }
    this.scheduleCheck();
  }
}
