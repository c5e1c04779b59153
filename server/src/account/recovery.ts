import { hkdfSync } from 'node:crypto';

import type { SignUpRequest } from '@niblick/domain';
import { EncryptJWT, errors, jwtDecrypt } from 'jose';

import { verifyPassword } from '../auth/hashing';
import { createUser, findUserByEmail, insertUser } from '../auth/service';
import type { UserRow } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { isAccountDeleted } from './deletion';

// A restore from a backup loses each account that was created after it. A recovery token is an
// encrypted copy of the account's identity, from which a device can have the server re-create it.
// The token grants no access: the re-created account has its old password.

const KEY_BYTES = 32;

/** Tokens never expire, so a field that is added here is missing from the older ones. */
type RecoveryClaims = {
  user: Pick<
    UserRow,
    'id' | 'email' | 'passwordHash' | 'displayName' | 'friendId' | 'tokenVersion'
  >;
};

function deriveKey(tokenSecret: string): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', tokenSecret, '', 'recovery-token', KEY_BYTES));
}

export function createRecoveryToken(tokenSecret: string, user: UserRow): Promise<string> {
  const { id, email, passwordHash, displayName, friendId, tokenVersion } = user;
  const claims: RecoveryClaims = {
    user: { id, email, passwordHash, displayName, friendId, tokenVersion },
  };
  return new EncryptJWT(claims)
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(tokenSecret));
}

/** Returns null if `token` is malformed, forged or encrypted with another `tokenSecret`. */
async function decryptClaims(tokenSecret: string, token: string): Promise<RecoveryClaims | null> {
  try {
    const { payload } = await jwtDecrypt<RecoveryClaims>(token, deriveKey(tokenSecret), {
      keyManagementAlgorithms: ['dir'],
      contentEncryptionAlgorithms: ['A256GCM'],
    });
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return null;
    }
    throw error;
  }
}

/**
 * Re-creates the account in `recoveryToken` under its old ID, and returns it. Returns null if the
 * token is not valid for `email`, `email` has an account, or the token's account was deleted.
 */
export async function recoverAccount(
  { db, settings }: Dependencies,
  { email, recoveryToken }: { email: string; recoveryToken?: string },
): Promise<UserRow | null> {
  if (recoveryToken === undefined) {
    return null;
  }
  const claims = await decryptClaims(settings.tokenSecret, recoveryToken);
  if (claims?.user.email !== email) {
    return null;
  }
  // In this order, a deletion that commits between the two queries cannot be missed by both.
  if ((await findUserByEmail(db, email)) || (await isAccountDeleted(db, claims.user))) {
    return null;
  }
  try {
    return await insertUser(db, claims.user);
  } catch (error) {
    // A concurrent request has inserted an account with `email`.
    if (error instanceof ApiError && error.code === 'email_taken') {
      return null;
    }
    throw error;
  }
}

/**
 * Returns the recovered account if `request.password` is its password, or else a new account. With
 * another password the recovered account holds the email, so `createUser` throws `email_taken`.
 */
export async function signUpUser(
  dependencies: Dependencies,
  request: SignUpRequest,
): Promise<UserRow> {
  const recoveredUser = await recoverAccount(dependencies, request);
  if (recoveredUser && (await verifyPassword(recoveredUser.passwordHash, request.password))) {
    return recoveredUser;
  }
  return createUser(dependencies.db, request);
}
