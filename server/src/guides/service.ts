import type { GuideEntry, UnlockResponse } from '@niblick/domain';
import { and, eq } from 'drizzle-orm';
import type { Pool } from 'pg';

import { requireUserRow } from '../account/service';
import { runTransaction, type Database } from '../db/client';
import { unlocks, users } from '../db/schema';
import { ApiError } from '../http/errors';
import { getGuideCost } from './catalogue';

export async function findUnlockedIds(db: Database, userId: string): Promise<string[]> {
  const rows = await db.select().from(unlocks).where(eq(unlocks.profileId, userId));
  return rows.map((row) => row.videoId);
}

/** Charges for `guide` once. The lock on the user's row serializes parallel unlocks. */
export function unlockGuide(
  pool: Pool,
  userId: string,
  guide: GuideEntry,
): Promise<UnlockResponse> {
  const videoId = guide.id;

  return runTransaction(pool, async (tx) => {
    const user = requireUserRow(
      await tx.select().from(users).where(eq(users.id, userId)).for('no key update'),
    );
    const [existing] = await tx
      .select()
      .from(unlocks)
      .where(and(eq(unlocks.profileId, userId), eq(unlocks.videoId, videoId)));
    if (existing) {
      return { videoId, unlockedAt: existing.unlockedAt.toISOString(), points: user.points };
    }

    const points = user.points - getGuideCost(guide);
    if (points < 0) {
      throw new ApiError(409, 'insufficient_points', 'Not enough points');
    }
    const unlockedAt = new Date();
    await tx.update(users).set({ points }).where(eq(users.id, userId));
    await tx.insert(unlocks).values({ profileId: userId, videoId, unlockedAt });
    return { videoId, unlockedAt: unlockedAt.toISOString(), points };
  });
}
