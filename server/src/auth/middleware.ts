import type { Context, MiddlewareHandler } from 'hono';

import type { Dependencies } from '../dependencies';
import { authenticateAccessToken, verifyAccessToken, type AccessClaims } from './access-token';

/** The Hono environment of every route behind `requireUser`. */
export interface UserEnv {
  Variables: { userId: string };
}

/** The Hono environment of a route behind `requireToken`. */
export interface TokenEnv {
  Variables: { claims: AccessClaims };
}

function getBearerToken(c: Context): string {
  return c.req.header('Authorization')?.match(/^Bearer (.+)$/i)?.[1] ?? '';
}

/** Sets `c.var.userId` from the bearer token, or responds with 401. */
export function requireUser(dependencies: Dependencies): MiddlewareHandler<UserEnv> {
  return async (c, next) => {
    const { userId } = await authenticateAccessToken(dependencies, getBearerToken(c));
    c.set('userId', userId);
    await next();
  };
}

/** `requireUser` without the account query, for a route whose first query has `isActiveUserSql`. */
export function requireToken({ tokenSigner }: Dependencies): MiddlewareHandler<TokenEnv> {
  return async (c, next) => {
    c.set('claims', await verifyAccessToken(tokenSigner, getBearerToken(c)));
    await next();
  };
}
