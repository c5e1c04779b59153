import { RESET_CODE_LENGTH, type PasswordResetConfirmation } from '@niblick/domain';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { requireUserRow } from '../account/service';
import { runTransaction, type Database } from '../db/client';
import { passwordResets, users, type UserRow } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import type { Mail } from '../mail/mailer';
import { hashPassword, verifyPassword } from './hashing';
import { findUserByEmail, generateRandomCode } from './service';
import { revokeAllSessions } from './sessions';

const CODE_TTL_MINUTES = 15;
const MAX_ATTEMPT_COUNT = 5;

function createResetMail(email: string, code: string): Mail {
  const paragraphs = [
    `Enter this code in Niblick to choose a new password: ${code}`,
    `It works once, for the next ${CODE_TTL_MINUTES} minutes.`,
    'If you didn’t ask for it, ignore this email. Your password stays the same.',
  ];
  return { to: email, subject: 'Your Niblick password reset code', text: paragraphs.join('\n\n') };
}

function createInvalidCodeError(): ApiError {
  const message = 'That code is wrong or has expired. Check it, or ask for a new one.';
  return new ApiError(400, 'invalid_reset_code', message);
}

/** Mails a code that replaces any earlier one. Does nothing if `email` has no account. */
export async function sendResetCode(
  { db, mailer, logger }: Dependencies,
  email: string,
): Promise<void> {
  const user = await findUserByEmail(db, email);
  if (!user) {
    return;
  }
  const code = generateRandomCode('0123456789', RESET_CODE_LENGTH);
  const reset = {
    codeHash: await hashPassword(code),
    attemptCount: 0,
    expiresAt: new Date(Date.now() + CODE_TTL_MINUTES * 60_000),
  };
  await db
    .insert(passwordResets)
    .values({ userId: user.id, ...reset })
    .onConflictDoUpdate({ target: passwordResets.userId, set: reset });

  try {
    await mailer.send(createResetMail(email, code));
  } catch (error) {
    // An SMTP server's refusal usually quotes the recipient.
    const reason = String(error).replaceAll(email, '[recipient]');
    logger.error({ reason }, 'password reset mail failed');
    throw new ApiError(503, 'unavailable', 'We couldn’t send the email. Try again in a moment.');
  }
}

/** Counts one attempt. Returns the code's hash, unless it has expired or has no attempts left. */
async function claimAttempt(db: Database, userId: string): Promise<string | undefined> {
  const [reset] = await db
    .update(passwordResets)
    .set({ attemptCount: sql`${passwordResets.attemptCount} + 1` })
    .where(
      and(
        eq(passwordResets.userId, userId),
        lt(passwordResets.attemptCount, MAX_ATTEMPT_COUNT),
        gt(passwordResets.expiresAt, new Date()),
      ),
    )
    .returning();
  return reset?.codeHash;
}

/** Consumes the code, sets the new password and revokes every session, token and socket. */
export async function resetPassword(
  { db, pool }: Dependencies,
  { email, code, password }: PasswordResetConfirmation,
): Promise<UserRow> {
  const user = await findUserByEmail(db, email);
  const codeHash = user && (await claimAttempt(db, user.id));
  if (!user || !codeHash || !(await verifyPassword(codeHash, code))) {
    throw createInvalidCodeError();
  }
  const passwordHash = await hashPassword(password);

  return runTransaction(pool, async (tx) => {
    const updatedUsers = await tx
      .update(users)
      .set({
        passwordHash,
        // The time must increase on any clock, or an older recovery token would undo this reset.
        passwordResetAt: sql`greatest(now(), ${users.passwordResetAt} + interval '1 millisecond')`,
        tokenVersion: sql`${users.tokenVersion} + 1`,
      })
      .where(eq(users.id, user.id))
      .returning();
    const { rowCount } = await tx
      .delete(passwordResets)
      .where(and(eq(passwordResets.userId, user.id), eq(passwordResets.codeHash, codeHash)));
    if (rowCount === 0) {
      // A parallel request consumed the code first.
      throw createInvalidCodeError();
    }
    await revokeAllSessions(tx, user.id);
    return requireUserRow(updatedUsers);
  });
}
