import type { SignInRequest } from '@niblick/domain';
import type { Context } from 'hono';

import { recoverAccount } from '../account/recovery';
import type { UserRow } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { hashPassword, verifyPassword } from './hashing';
import { findUserByEmail } from './service';

export function assertNotSuspended(user: UserRow): void {
  if (user.suspendedAt) {
    throw new ApiError(403, 'account_suspended', 'This account has been suspended.');
  }
}

/** Throws an ApiError: 401 for wrong credentials, 429 above the limit. */
export async function getUserByCredentials(
  c: Context,
  dependencies: Dependencies,
  request: SignInRequest,
): Promise<UserRow> {
  const { db, authRateLimiter } = dependencies;
  await authRateLimiter.countCredentialAttempt(c, request.email);
  await recoverAccount(dependencies, request);
  const user = await findUserByEmail(db, request.email);
  if (!user) {
    // Takes as long as a verification, so the response time is the same for an unknown email.
    await hashPassword(request.password);
  }
  if (!user || !(await verifyPassword(user.passwordHash, request.password))) {
    throw new ApiError(401, 'invalid_credentials', 'That email or password isn’t right.');
  }
  await authRateLimiter.clearCredentialAttempts(c, user.email);
  return user;
}

/** `getUserByCredentials` for a sign-in: it also throws a 403 ApiError for a suspension. */
export async function verifyCredentials(
  c: Context,
  dependencies: Dependencies,
  request: SignInRequest,
): Promise<UserRow> {
  const user = await getUserByCredentials(c, dependencies, request);
  assertNotSuspended(user);
  return user;
}
