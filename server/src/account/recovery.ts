import { hkdfSync } from 'node:crypto';

import type { SignUpRequest } from '@niblick/domain';
import { and, eq, isNull, lt, or, sql } from 'drizzle-orm';
import { EncryptJWT, errors, jwtDecrypt } from 'jose';
import type { Pool } from 'pg';

import { verifyPassword } from '../auth/hashing';
import { createUser, findUserByEmail, insertUser } from '../auth/service';
import { revokeAllSessions } from '../auth/sessions';
import { runTransaction, type Database } from '../db/client';
import { users, type UserRow } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { isAccountDeleted } from './deletion';

// A restore from a backup loses each later account and password reset. A recovery token is an
// encrypted copy of an account's identity and password hash, from which a device can have the server
// recover both. The token grants no access without that password.

const KEY_BYTES = 32;

/** Tokens never expire, so a field that is added here is missing from the older ones. */
type RecoveryClaims = {
  user: Pick<
    UserRow,
    'id' | 'email' | 'passwordHash' | 'displayName' | 'friendId' | 'tokenVersion'
  >;
  /** ISO 8601. Missing if the password was never reset. */
  passwordResetAt?: string;
};

type RecoveredUser = RecoveryClaims['user'] & Pick<UserRow, 'passwordResetAt'>;

function deriveKey(tokenSecret: string): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', tokenSecret, '', 'recovery-token', KEY_BYTES));
}

export function createRecoveryToken(tokenSecret: string, user: UserRow): Promise<string> {
  const { id, email, passwordHash, displayName, friendId, tokenVersion } = user;
  const claims: RecoveryClaims = {
    user: { id, email, passwordHash, displayName, friendId, tokenVersion },
    passwordResetAt: user.passwordResetAt?.toISOString(),
  };
  return new EncryptJWT(claims)
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(tokenSecret));
}

/** Returns null if `token` is malformed, forged or encrypted with another `tokenSecret`. */
async function decryptUser(tokenSecret: string, token: string): Promise<RecoveredUser | null> {
  try {
    const { payload } = await jwtDecrypt<RecoveryClaims>(token, deriveKey(tokenSecret), {
      keyManagementAlgorithms: ['dir'],
      contentEncryptionAlgorithms: ['A256GCM'],
    });
    const { user, passwordResetAt } = payload;
    return { ...user, passwordResetAt: passwordResetAt ? new Date(passwordResetAt) : null };
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return null;
    }
    throw error;
  }
}

/** Returns null if `user.email` has an account, or if `user` was deleted. */
async function insertLostUser(db: Database, user: RecoveredUser): Promise<UserRow | null> {
  // In this order, a deletion that commits between the two queries cannot be missed by both.
  if ((await findUserByEmail(db, user.email)) || (await isAccountDeleted(db, user))) {
    return null;
  }
  try {
    return await insertUser(db, user);
  } catch (error) {
    // A concurrent request has inserted an account with `user.email`.
    if (error instanceof ApiError && error.code === 'email_taken') {
      return null;
    }
    throw error;
  }
}

/**
 * Repeats the password reset of `user` if the stored password is older. The times decide, because
 * a restored database counts `tokenVersion` up from the backup's value again.
 */
async function repeatLostReset(pool: Pool, user: RecoveredUser): Promise<void> {
  const { id, passwordHash, passwordResetAt, tokenVersion } = user;
  if (passwordResetAt === null) {
    return;
  }
  const hasOlderPassword = or(
    isNull(users.passwordResetAt),
    lt(users.passwordResetAt, passwordResetAt),
  );
  await runTransaction(pool, async (tx) => {
    const { rowCount } = await tx
      .update(users)
      .set({
        passwordHash,
        passwordResetAt,
        tokenVersion: sql`greatest(${users.tokenVersion} + 1, ${tokenVersion})`,
      })
      .where(and(eq(users.id, id), hasOlderPassword));
    if (rowCount === 1) {
      await revokeAllSessions(tx, id);
    }
  });
}

/**
 * Recovers what the database lacks of `recoveryToken`, if the token is valid for `email`: the
 * account under its old ID, or else its newer password. Returns the account if it re-created it.
 */
export async function recoverAccount(
  { db, pool, settings }: Dependencies,
  { email, recoveryToken }: { email: string; recoveryToken?: string },
): Promise<UserRow | null> {
  if (recoveryToken === undefined) {
    return null;
  }
  const user = await decryptUser(settings.tokenSecret, recoveryToken);
  if (user?.email !== email) {
    return null;
  }
  const insertedUser = await insertLostUser(db, user);
  if (insertedUser === null) {
    await repeatLostReset(pool, user);
  }
  return insertedUser;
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
