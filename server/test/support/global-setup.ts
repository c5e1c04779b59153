import { randomBytes } from 'node:crypto';

import type { TestProject } from 'vitest/node';

import { dropDatabases } from '../../../dev/database';

declare module 'vitest' {
  interface ProvidedContext {
    databasePrefix: string;
  }
}

/** Gives this run a database name prefix of its own, and drops those databases afterwards. */
export function setup(project: TestProject): () => Promise<void> {
  const databasePrefix = `niblick_test_${randomBytes(4).toString('hex')}_`;
  project.provide('databasePrefix', databasePrefix);
  return () => dropDatabases(databasePrefix);
}
