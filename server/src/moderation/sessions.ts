import { and, eq, isNull } from 'drizzle-orm';
import type { Context, MiddlewareHandler } from 'hono';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import type { CookieOptions } from 'hono/utils/cookie';

import { insertSession } from '../auth/sessions';
import { runTransaction } from '../db/client';
import { sessions, users, type UserRow } from '../db/schema';
import type { Dependencies } from '../dependencies';

const SESSION_AUDIENCE = 'moderation';
const SESSION_TTL_SECONDS = 12 * 60 * 60;
const COOKIE_NAME = 'moderation_session';
const COOKIE_OPTIONS: CookieOptions = {
  path: '/moderation',
  httpOnly: true,
  secure: true,
  sameSite: 'Strict',
};

interface Moderator {
  id: string;
  displayName: string;
  sessionId: string;
}

/** The Hono environment of every route behind `requireModerator`. */
export interface ModeratorEnv {
  Variables: { moderator: Moderator };
}

/** The cookie names a row in `sessions`, so that a sign-out or a password reset revokes it. */
export async function startSession(
  c: Context,
  { pool, tokenSigner }: Dependencies,
  user: UserRow,
): Promise<void> {
  const sessionId = await runTransaction(pool, (tx) => insertSession(tx, user));
  const token = await tokenSigner.sign({
    audience: SESSION_AUDIENCE,
    subject: sessionId,
    ttlSeconds: SESSION_TTL_SECONDS,
  });
  setCookie(c, COOKIE_NAME, token, { ...COOKIE_OPTIONS, maxAge: SESSION_TTL_SECONDS });
}

export async function endSession(c: Context<ModeratorEnv>, { db }: Dependencies): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, c.var.moderator.sessionId));
  deleteCookie(c, COOKIE_NAME, COOKIE_OPTIONS);
}

async function findModerator(
  { db, tokenSigner }: Dependencies,
  token: string,
): Promise<Moderator | undefined> {
  const verified = await tokenSigner.verify(token, SESSION_AUDIENCE);
  if (!verified) {
    return undefined;
  }
  const [moderator] = await db
    .select({ id: users.id, displayName: users.displayName, sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.id, verified.subject),
        eq(users.role, 'moderator'),
        isNull(users.suspendedAt),
      ),
    );
  return moderator;
}

/** Sets `c.var.moderator` from the session cookie, or redirects to the sign-in page. */
export function requireModerator(dependencies: Dependencies): MiddlewareHandler<ModeratorEnv> {
  return async (c, next) => {
    const moderator = await findModerator(dependencies, getCookie(c, COOKIE_NAME) ?? '');
    if (!moderator) {
      return c.redirect('/moderation/sign-in', 303);
    }
    c.set('moderator', moderator);
    return next();
  };
}
