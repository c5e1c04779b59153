import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Pool } from 'pg';

import { MIGRATIONS_DIRECTORY } from '../paths';
import { ConfigurationError } from '../settings';
import { getDatabase } from './client';

/** Rethrows a failure to connect at start-up as a message that says what to set. */
export function throwConnectionError(error: NodeJS.ErrnoException): never {
  throw new ConfigurationError(
    `Cannot connect to PostgreSQL (${error.message || error.code}). Start PostgreSQL, or set ` +
      'DATABASE_URL to its address and login: postgres://USER:PASSWORD@HOST:5432/DATABASE',
  );
}

/** Applies pending migrations. An advisory lock serializes instances that start together. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const client = await pool.connect().catch(throwConnectionError);
  try {
    // Another instance's migration can take longer than a request may wait.
    await client.query('set lock_timeout = 0');
    await client.query(`select pg_advisory_lock(hashtext('niblick_migrations'))`);
    await migrate(getDatabase(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
