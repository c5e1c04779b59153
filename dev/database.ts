import { Client, escapeIdentifier, type QueryResult } from 'pg';

import { throwConnectionError } from '../server/src/db/migrate';
import { DEV_ENVIRONMENT } from './settings';

const SERVER_URL = process.env.DATABASE_URL || DEV_ENVIRONMENT.DATABASE_URL;

/** Returns the URL of the database `name` on the PostgreSQL server that `serverUrl` points to. */
export function getDatabaseUrl(name: string, serverUrl: string = SERVER_URL): string {
  const url = new URL(serverUrl);
  url.pathname = name;
  return url.href;
}

async function runAdminQuery(
  serverUrl: string,
  text: string,
  values: string[] = [],
): Promise<QueryResult<{ datname: string }>> {
  const client = new Client(getDatabaseUrl('postgres', serverUrl));
  await client.connect().catch(throwConnectionError);
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const query = 'select datname from pg_database where datname = $1';
  const { rowCount } = await runAdminQuery(databaseUrl, query, [name]);
  if (rowCount === 0) {
    await runAdminQuery(databaseUrl, `create database ${escapeIdentifier(name)}`);
  }
}

/** Drops every database whose name starts with `namePrefix`. */
export async function dropDatabases(namePrefix: string): Promise<void> {
  const query = 'select datname from pg_database where starts_with(datname, $1)';
  const { rows } = await runAdminQuery(SERVER_URL, query, [namePrefix]);
  for (const { datname } of rows) {
    await runAdminQuery(SERVER_URL, `drop database ${escapeIdentifier(datname)} with (force)`);
  }
}
