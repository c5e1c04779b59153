import type { UpdateProfileRequest } from '@niblick/domain';
import { eq, inArray } from 'drizzle-orm';

import type { Database } from '../db/client';
import { users, type UserRow } from '../db/schema';
import { createUnauthorizedError } from '../http/errors';

/** Returns the caller's row. Throws a 401 ApiError if the account was deleted mid-request. */
export function requireUserRow<Row>([row]: Row[]): Row {
  if (row === undefined) {
    throw createUnauthorizedError();
  }
  return row;
}

export async function getUser(db: Database, userId: string): Promise<UserRow> {
  return requireUserRow(await db.select().from(users).where(eq(users.id, userId)));
}

/** Locks the users until `tx` ends. The fixed order prevents a deadlock. */
export async function lockUsers(tx: Database, userIds: string[]): Promise<void> {
  await tx
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for('no key update');
}

export async function updateProfile(
  db: Database,
  userId: string,
  fields: UpdateProfileRequest,
): Promise<UserRow> {
  return requireUserRow(await db.update(users).set(fields).where(eq(users.id, userId)).returning());
}
