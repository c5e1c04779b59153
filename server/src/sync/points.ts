import { REVIEWED_ROUND_POINTS } from '@niblick/domain';
import { eq, sql } from 'drizzle-orm';

import { requireUserRow } from '../account/service';
import { defineStatement, type Database } from '../db/client';
import { pointAwards, users } from '../db/schema';

const insertAwards = defineStatement((db) => {
  const userId = sql.placeholder('userId');
  const newAwards = db.$with('new_awards').as(
    db
      .insert(pointAwards)
      .select(sql`select ${userId}, unnest(${sql.placeholder('roundIds')}::uuid[])`)
      .onConflictDoNothing()
      .returning(),
  );
  const awardCount = sql`(select count(*) from ${newAwards})`;
  return db
    .with(newAwards)
    .update(users)
    .set({ points: sql`${users.points} + ${REVIEWED_ROUND_POINTS} * ${awardCount}` })
    .where(eq(users.id, userId))
    .returning({ points: users.points })
    .prepare('insert_point_awards');
});

/** Awards points for each of `roundIds` that has never earned any. Returns the new balance. */
export async function awardPoints(
  tx: Database,
  userId: string,
  roundIds: string[],
): Promise<number> {
  return requireUserRow(await insertAwards(tx).execute({ userId, roundIds })).points;
}
