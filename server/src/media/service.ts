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
/** Bounds the memory of a decoded image, which the size of its file does not. */
const MAX_MEGAPIXELS = 64;

// Uploads are untrusted, so only the decoders for photo formats are enabled.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Heif', 'Nsgif'].map((name) => `VipsForeignLoad${name}Buffer`),
});

function throwInvalidImageError(): never {
  throw new ApiError(400, 'invalid_image', 'We can’t read that file. Choose a JPEG or PNG photo.');
}

/** Returns `file` upright, cropped square and without metadata, or throws a 400 or 413 ApiError. */
export async function createAvatarImage(file: File): Promise<Buffer> {
  // sharp's constructor throws for an empty buffer.
  if (file.size === 0) {
    throwInvalidImageError();
  }
  const image = sharp(await file.arrayBuffer(), { failOn: 'error', autoOrient: true });
  const { width, height } = await image.metadata().catch(throwInvalidImageError);
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    const message = `That photo is too large. Choose one under ${MAX_MEGAPIXELS} megapixels.`;
    throw new ApiError(413, 'payload_too_large', message);
  }
  return image
    .resize(AVATAR_SIZE_PX, AVATAR_SIZE_PX)
    .webp()
    .toBuffer()
    .catch(throwInvalidImageError);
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
