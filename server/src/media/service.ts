import { randomUUID } from 'node:crypto';

import { and, eq, isNull } from 'drizzle-orm';
import type { Pool } from 'pg';
import sharp from 'sharp';

import { requireUserRow } from '../account/service';
import { runTransaction, type Database } from '../db/client';
import { avatars, users } from '../db/schema';
import { ApiError } from '../http/errors';

export const AVATAR_CONTENT_TYPE = 'image/webp';
const AVATAR_SIZE_PX = 512;

// Uploads are untrusted, so only the decoders for photo formats are enabled.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Heif', 'Nsgif'].map((name) => `VipsForeignLoad${name}Buffer`),
});

/** Returns `file` upright, cropped square and without metadata, or throws a 400 ApiError. */
export async function createAvatarImage(file: File): Promise<Buffer> {
  const bytes = await file.arrayBuffer();
  try {
    return await sharp(bytes, { failOn: 'error', autoOrient: true })
      .resize(AVATAR_SIZE_PX, AVATAR_SIZE_PX)
      .webp()
      .toBuffer();
  } catch {
    throw new ApiError(
      400,
      'invalid_image',
      'We can’t read that file. Choose a JPEG or PNG photo.',
    );
  }
}

/** Replaces the user's avatar, and returns its new ID. */
export function saveAvatar(pool: Pool, userId: string, image: Buffer): Promise<string> {
  return runTransaction(pool, async (tx) => {
    const avatarId = randomUUID();
    requireUserRow(
      await tx.update(users).set({ avatarId }).where(eq(users.id, userId)).returning(),
    );
    await tx
      .insert(avatars)
      .values({ userId, image })
      .onConflictDoUpdate({ target: avatars.userId, set: { image } });
    return avatarId;
  });
}

export async function findAvatarImage(db: Database, avatarId: string): Promise<Buffer | undefined> {
  const [avatar] = await db
    .select({ image: avatars.image })
    .from(users)
    .innerJoin(avatars, eq(avatars.userId, users.id))
    .where(and(eq(users.avatarId, avatarId), isNull(users.suspendedAt)));
  return avatar?.image;
}
