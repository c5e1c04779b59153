import { buildChanges, type TestRecords } from '@niblick/domain/test/builders';
import { randomUUID } from 'node:crypto';

import {
  SYNC_PAGE_SIZE,
  type AuthResponse,
  type SyncChange,
  type SyncResponse,
} from '@niblick/domain';
import { expect } from '@playwright/test';

import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from '../../dev/test-logins';
import { API_URL } from './urls';

type Credentials = { email: string; password: string };

export type TestUser = AuthResponse & Credentials;

/** Sends a JSON request as `user` and returns the response body. Throws unless the status is 2xx. */
export async function callApi<Body>(
  user: TestUser | null,
  method: string,
  path: string,
  body?: object,
): Promise<Body> {
  const headers = new Headers({ 'Content-Type': 'application/json' });
  if (user) headers.set('Authorization', `Bearer ${user.accessToken}`);

  const response = await fetch(API_URL + path, { method, headers, body: JSON.stringify(body) });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return JSON.parse(text || 'null');
}

export function createUniqueEmail(): string {
  return `alex.${randomUUID().slice(0, 8)}@example.com`;
}

export async function createTestUser({ displayName = 'Alex Morgan' } = {}): Promise<TestUser> {
  const credentials = { email: createUniqueEmail(), password: 'test-password' };
  const session = await callApi<AuthResponse>(null, 'POST', '/auth/signup', {
    ...credentials,
    displayName,
  });
  return { ...session, ...credentials };
}

/** Starts a new session for an existing account. */
export async function signInTestUser({ email, password }: Credentials): Promise<TestUser> {
  const session = await callApi<AuthResponse>(null, 'POST', '/auth/signin', { email, password });
  return { ...session, email, password };
}

/** Signs in as the seeded golfer, who has a full season and friends. */
export function signInSeededUser(): Promise<TestUser> {
  return signInTestUser({ email: TEST_LOGINS.alex.email, password: TEST_LOGIN_PASSWORD });
}

/** Stores `records` on the server, as another of the user's devices would. */
export async function pushRecords(user: TestUser, records: TestRecords): Promise<void> {
  const changes = buildChanges(records);
  for (let index = 0; index < changes.length; index += SYNC_PAGE_SIZE) {
    const { rejected } = await callApi<SyncResponse>(user, 'POST', '/sync', {
      cursor: 0,
      changes: changes.slice(index, index + SYNC_PAGE_SIZE),
    });
    expect(rejected).toEqual([]);
  }
}

/** Returns the first page of the records and deletions that the server holds for `user`. */
export async function pullChanges(user: TestUser): Promise<SyncChange[]> {
  const { changes } = await callApi<SyncResponse>(user, 'POST', '/sync', {
    cursor: 0,
    changes: [],
  });
  return changes;
}
