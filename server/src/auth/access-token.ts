import { and, eq, isNull, sql } from 'drizzle-orm';

import { requireUserRow } from '../account/service';
import { defineStatement } from '../db/client';
import { users } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { createUnauthorizedError } from '../http/errors';
import type { TokenSigner } from './token-signer';

const ACCESS_TOKEN_AUDIENCE = 'access';
const ACCESS_TOKEN_TTL_SECONDS = 15 * 60;

export type AccessClaims = { userId: string; tokenVersion: number };
type VerifiedClaims = AccessClaims & { expiresAt: Date };

/** Matches the user that a token gives access to. Its placeholders are fields of AccessClaims. */
export const isActiveUserSql = and(
  eq(users.id, sql.placeholder('userId')),
  eq(users.tokenVersion, sql.placeholder('tokenVersion')),
  isNull(users.suspendedAt),
);

const selectActiveUser = defineStatement((db) =>
  db.select({ id: users.id }).from(users).where(isActiveUserSql).prepare('select_active_user'),
);

export function signAccessToken(
  tokenSigner: TokenSigner,
  user: { id: string; tokenVersion: number },
  ttlSeconds: number = ACCESS_TOKEN_TTL_SECONDS,
): Promise<string> {
  return tokenSigner.sign({
    audience: ACCESS_TOKEN_AUDIENCE,
    subject: user.id,
    version: user.tokenVersion,
    ttlSeconds,
  });
}

/** Checks the signature and expiry of `token`, and not its account. Throws a 401 ApiError. */
export async function verifyAccessToken(
  tokenSigner: TokenSigner,
  token: string,
): Promise<VerifiedClaims> {
  const verified = await tokenSigner.verify(token, ACCESS_TOKEN_AUDIENCE);
  if (!verified) {
    throw createUnauthorizedError();
  }
  const { subject, version, expiresAt } = verified;
  return { userId: subject, tokenVersion: version, expiresAt };
}

/** Throws a 401 ApiError if `token` is invalid or revoked, or its account suspended or deleted. */
export async function authenticateAccessToken(
  { db, tokenSigner }: Pick<Dependencies, 'db' | 'tokenSigner'>,
  token: string,
): Promise<VerifiedClaims> {
  const claims = await verifyAccessToken(tokenSigner, token);
  requireUserRow(await selectActiveUser(db).execute(claims));
  return claims;
}
