import { randomBytes, randomUUID } from 'node:crypto';

import { and, eq, gt, inArray, lte, notExists } from 'drizzle-orm';
import type { Pool } from 'pg';

import { requireUserRow } from '../account/service';
import { runTransaction, type Database } from '../db/client';
import { refreshTokens, sessions, users, type UserRow } from '../db/schema';
import { disconnectUser } from '../realtime/publish';
import { computeSha256 } from './hashing';

/** Long enough that a golfer is still signed in after the off-season. */
const REFRESH_TOKEN_TTL_MS = 365 * 24 * 60 * 60 * 1000;
const REFRESH_TOKEN_BYTES = 32;

export interface SessionGrant {
  user: UserRow;
  refreshToken: string;
}

async function issueRefreshToken(
  db: Database,
  sessionId: string,
  parentHash: string | null,
): Promise<string> {
  const token = randomBytes(REFRESH_TOKEN_BYTES).toString('base64url');
  const expiresAt = new Date(Date.now() + REFRESH_TOKEN_TTL_MS);
  await db
    .insert(refreshTokens)
    .values({ hash: computeSha256(token), sessionId, parentHash, expiresAt });
  return token;
}

/** A moderation session has no refresh token, so the age condition protects a current one. */
async function deleteExpiredSessions(db: Database, userId: string): Promise<void> {
  const validTokens = db
    .select()
    .from(refreshTokens)
    .where(and(eq(refreshTokens.sessionId, sessions.id), gt(refreshTokens.expiresAt, new Date())));
  await db
    .delete(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        lte(sessions.createdAt, new Date(Date.now() - REFRESH_TOKEN_TTL_MS)),
        notExists(validTokens),
      ),
    );
}

/**
 * Stores a session and returns its ID. Throws a 401 ApiError if the password has changed since
 * `user` was read. The row lock makes a concurrent reset wait, so that it revokes this session too.
 */
export async function insertSession(tx: Database, user: UserRow): Promise<string> {
  requireUserRow(
    await tx
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash)))
      .for('share'),
  );
  await deleteExpiredSessions(tx, user.id);
  const sessionId = randomUUID();
  await tx.insert(sessions).values({ id: sessionId, userId: user.id });
  return sessionId;
}

export function createSession(pool: Pool, user: UserRow): Promise<SessionGrant> {
  return runTransaction(pool, async (tx) => {
    const sessionId = await insertSession(tx, user);
    return { user, refreshToken: await issueRefreshToken(tx, sessionId, null) };
  });
}

/**
 * Exchanges `token` for a successor, or returns null if it is refused. A token stays valid until
 * one of its successors is used, so a lost response signs nobody out. A use after that means two
 * parties hold the session's tokens, and revokes the session.
 */
export function rotateRefreshToken(pool: Pool, token: string): Promise<SessionGrant | null> {
  const hash = computeSha256(token);
  const now = new Date();

  return runTransaction(pool, async (tx) => {
    const [row] = await tx
      .select({ parentHash: refreshTokens.parentHash, session: sessions, user: users })
      .from(refreshTokens)
      .innerJoin(sessions, eq(sessions.id, refreshTokens.sessionId))
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(and(eq(refreshTokens.hash, hash), gt(refreshTokens.expiresAt, now)))
      .for('update', { of: sessions });
    if (!row || row.user.suspendedAt) {
      return null;
    }

    const { parentHash, session, user } = row;
    const isFirstUse = parentHash === session.lastUsedTokenHash;
    const isRetry = hash === session.lastUsedTokenHash;
    if (!isFirstUse && !isRetry) {
      await tx.delete(sessions).where(eq(sessions.id, session.id));
      return null;
    }

    await tx.update(sessions).set({ lastUsedTokenHash: hash }).where(eq(sessions.id, session.id));
    await tx
      .delete(refreshTokens)
      .where(and(eq(refreshTokens.sessionId, session.id), lte(refreshTokens.expiresAt, now)));
    return { user, refreshToken: await issueRefreshToken(tx, session.id, hash) };
  });
}

/** Revokes the session that `token` belongs to. An unknown token has no effect. */
export async function revokeSession(db: Database, token: string): Promise<void> {
  const sessionIds = db
    .select({ id: refreshTokens.sessionId })
    .from(refreshTokens)
    .where(eq(refreshTokens.hash, computeSha256(token)));
  await db.delete(sessions).where(inArray(sessions.id, sessionIds));
}

/** Revokes every session of `userId`, and closes their sockets when `tx` commits. */
export async function revokeAllSessions(tx: Database, userId: string): Promise<void> {
  await tx.delete(sessions).where(eq(sessions.userId, userId));
  await disconnectUser(tx, userId);
}
