import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

import type { Settings } from '../settings';

/** Runs queries, either on the pool or inside a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 10_000;
/** Longer than pg's 10 seconds, because a new connection must prepare its statements again. */
const IDLE_CONNECTION_TIMEOUT_MS = 120_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

export function createPool(settings: Settings, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: settings.databaseUrl,
    max: settings.databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // An instance that loses its network mid-transaction keeps its row locks. These two limits
    // free the connections that wait for those locks, and then the locks themselves.
    lock_timeout: settings.databaseLockTimeoutMs,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // A lost connection emits 'error' on the client and, if it was idle, again on the pool.
  // Either event ends the process unless it has a listener.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'database connection lost'));
  });
  pool.on('error', () => logger.debug('idle database connection removed from the pool'));
  return pool;
}

/** Returns a function that calls `create` once for each distinct `key`. */
function memoizeByKey<Key extends object, Value>(create: (key: Key) => Value): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    const value = cache.get(key) ?? create(key);
    cache.set(key, value);
    return value;
  };
}

export const getDatabase = memoizeByKey((client: Pool | PoolClient) =>
  drizzle({ client, casing: 'snake_case' }),
);

/** Defines a prepared statement for a hot path, so that its SQL is built once per connection. */
export function defineStatement<Statement>(
  prepare: (db: Database) => Statement,
): (db: Database) => Statement {
  return memoizeByKey(prepare);
}

/**
 * Runs `operation` in a transaction. Use this and not Drizzle's `db.transaction`, which never
 * returns its connection to the pool when BEGIN fails.
 */
export async function runTransaction<Result>(
  pool: Pool,
  operation: (tx: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('begin');
    const result = await operation(getDatabase(client));
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback');
    throw error;
  } finally {
    client.release();
  }
}
