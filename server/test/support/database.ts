import { escapeIdentifier } from 'pg';

import type { TestServer } from './server';

/** Returns the names of the tables in which any column of any row contains `text`. */
export async function findTablesContaining(server: TestServer, text: string): Promise<string[]> {
  const tables = await server.pool.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const tableNames = [];
  for (const { tablename } of tables.rows) {
    const query = `select from ${escapeIdentifier(tablename)} as t where strpos(t::text, $1) > 0`;
    if ((await server.pool.query(query, [text])).rowCount) {
      tableNames.push(tablename);
    }
  }
  return tableNames;
}
