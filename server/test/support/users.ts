import { randomUUID } from 'node:crypto';

import { signAccessToken } from '../../src/auth/access-token';
import { hashPassword } from '../../src/auth/hashing';
import { insertUser } from '../../src/auth/service';
import { createSession } from '../../src/auth/sessions';
import type { UserRow } from '../../src/db/schema';
import { createRequestSender, type SendRequest } from './http';
import type { TestServer } from './server';

export const TEST_PASSWORD = 'test-password';

const passwordHash = await hashPassword(TEST_PASSWORD);

export interface TestUser extends UserRow {
  accessToken: string;
  refreshToken: string;
  /** Sends a request with this user's access token. */
  request: SendRequest;
}

export function createTestEmail(): string {
  return `${randomUUID()}@niblick.test`;
}

/** Creates a signed-in user whose password is TEST_PASSWORD. */
export async function createTestUser(
  server: TestServer,
  overrides: Partial<UserRow> = {},
): Promise<TestUser> {
  const defaults = { email: createTestEmail(), displayName: 'Test Golfer', passwordHash };
  const user = await insertUser(server.db, { ...defaults, ...overrides });
  const { refreshToken } = await createSession(server.pool, user);
  const accessToken = await signAccessToken(server.tokenSigner, user);
  const request = createRequestSender(server.url, accessToken);
  return { ...user, accessToken, refreshToken, request };
}
