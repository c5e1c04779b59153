import { randomInt } from 'node:crypto';

import {
  FRIEND_ID_ALPHABET,
  FRIEND_ID_LENGTH,
  STARTING_POINTS,
  type SignUpRequest,
} from '@niblick/domain';
import { eq } from 'drizzle-orm';

import type { Database } from '../db/client';
import { users, type UserRow } from '../db/schema';
import { ApiError } from '../http/errors';
import { hashPassword } from './hashing';

const MAX_FRIEND_ID_ATTEMPTS = 5;

type NewUser = Pick<UserRow, 'email' | 'displayName' | 'passwordHash'> & Partial<UserRow>;

export function generateRandomCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

export async function findUserByEmail(db: Database, email: string): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

function generateFriendId(): string {
  return generateRandomCode(FRIEND_ID_ALPHABET, FRIEND_ID_LENGTH);
}

/** Inserts a user with the starting points. A missing or taken `friendId` becomes an unused one. */
export async function insertUser(db: Database, newUser: NewUser): Promise<UserRow> {
  let friendId = newUser.friendId ?? generateFriendId();
  for (let attempt = 0; attempt < MAX_FRIEND_ID_ATTEMPTS; attempt += 1) {
    const [user] = await db
      .insert(users)
      .values({ points: STARTING_POINTS, ...newUser, friendId })
      .onConflictDoNothing()
      .returning();
    if (user) {
      return user;
    }
    if (await findUserByEmail(db, newUser.email)) {
      throw new ApiError(409, 'email_taken', 'This email already has an account. Sign in instead.');
    }
    friendId = generateFriendId();
  }
  throw new Error(`friendId collided in all ${MAX_FRIEND_ID_ATTEMPTS} attempts`);
}

export async function createUser(db: Database, request: SignUpRequest): Promise<UserRow> {
  const { email, displayName, password } = request;
  return insertUser(db, { email, displayName, passwordHash: await hashPassword(password) });
}
