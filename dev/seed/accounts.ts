import type { SyncChange } from '@niblick/domain';

import { hashPassword } from '../../server/src/auth/hashing';
import { insertUser } from '../../server/src/auth/service';
import type { UserRow } from '../../server/src/db/schema';
import type { Dependencies } from '../../server/src/dependencies';
import { syncRecords } from '../../server/src/sync/service';
import { TEST_LOGIN_PASSWORD, type TestLogin } from '../test-logins';

export async function seedUser(
  { db }: Dependencies,
  { email, displayName }: Pick<TestLogin, 'email' | 'displayName'>,
  overrides: Partial<UserRow> = {},
): Promise<UserRow> {
  const passwordHash = await hashPassword(TEST_LOGIN_PASSWORD);
  return insertUser(db, { email, displayName, passwordHash, ...overrides });
}

/** Stores `changes` as a device would, so that they are validated and earn their points. */
export async function seedRecords(
  dependencies: Dependencies,
  userId: string,
  changes: SyncChange[],
): Promise<void> {
  const claims = { userId, tokenVersion: 0 };
  const { rejected } = await syncRecords(dependencies, claims, { cursor: 0, changes });
  if (rejected.length > 0) {
    throw new Error(`Seed changes were rejected: ${JSON.stringify(rejected)}`);
  }
}
