import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Context, MiddlewareHandler } from 'hono';

import { defineStatement } from '../db/client';
import { users } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { createUnauthorizedError } from '../http/errors';
import type { TokenSigner, VerifiedToken } from './token-signer';

const ACCESS_TOKEN_AUDIENCE = 'access';
const ACCESS_TOKEN_TTL_SECONDS = 15 * 60;

/** The Hono environment of every route behind `requireUser`. */
export interface UserEnv {
  Variables: { userId: string };
}

const selectActiveUser = defineStatement((db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, sql.placeholder('userId')), isNull(users.suspendedAt)))
    .prepare('select_active_user'),
);

export function signAccessToken(
  tokenSigner: TokenSigner,
  userId: string,
  ttlSeconds: number = ACCESS_TOKEN_TTL_SECONDS,
): Promise<string> {
  return tokenSigner.sign({ audience: ACCESS_TOKEN_AUDIENCE, subject: userId, ttlSeconds });
}

function getBearerToken(c: Context): string {
  return c.req.header('Authorization')?.match(/^Bearer (.+)$/i)?.[1] ?? '';
}

async function verifyAccessToken(tokenSigner: TokenSigner, token: string): Promise<VerifiedToken> {
  const verified = await tokenSigner.verify(token, ACCESS_TOKEN_AUDIENCE);
  if (!verified) {
    throw createUnauthorizedError();
  }
  return verified;
}

/** Throws a 401 ApiError if `token` is invalid, or if its account is suspended or deleted. */
export async function authenticateAccessToken(
  { db, tokenSigner }: Pick<Dependencies, 'db' | 'tokenSigner'>,
  token: string,
): Promise<{ userId: string; expiresAt: Date }> {
  const { subject: userId, expiresAt } = await verifyAccessToken(tokenSigner, token);
  const [user] = await selectActiveUser(db).execute({ userId });
  if (!user) {
    throw createUnauthorizedError();
  }
  return { userId, expiresAt };
}

/** Sets `c.var.userId` from the bearer token, or responds with 401. */
export function requireUser(dependencies: Dependencies): MiddlewareHandler<UserEnv> {
  return async (c, next) => {
    const { userId } = await authenticateAccessToken(dependencies, getBearerToken(c));
    c.set('userId', userId);
    await next();
  };
}

/** `requireUser` without the account query, for a route whose own first query checks the account. */
export function requireToken({ tokenSigner }: Dependencies): MiddlewareHandler<UserEnv> {
  return async (c, next) => {
    const { subject } = await verifyAccessToken(tokenSigner, getBearerToken(c));
    c.set('userId', subject);
    await next();
  };
}
