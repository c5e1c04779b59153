import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { runTransaction, type Database } from '../../src/db/client';
import { listFollows } from '../../src/social/follows';
import { getBoard, listPosts } from '../../src/social/posts';
import { createSharedRound, startTestServer } from '../support';

/** PostgreSQL prefers to scan a much smaller table whole. */
const USER_COUNT = 10_000;
const LIST_LENGTH = 1000;
const PAGE_QUERY = { limit: 30 };

const server = await startTestServer();

/** Creates an account that LIST_LENGTH users follow, are followed by and have posted to. */
async function createPopularAccount() {
  const { owner, round } = await createSharedRound(server);
  await server.db.execute(sql`
    with new_users as (
      insert into users (email, friend_id, password_hash, display_name, points)
      select index, index, '', 'Golfer', 0 from generate_series(1, ${USER_COUNT}) as index
      returning id
    ), followers as (
      select id from new_users limit ${LIST_LENGTH}
    ), posts as (
      insert into board_posts (record_id, author_id, text)
      select ${round.id}, id, 'Well played' from followers
    )
    insert into follows (follower_id, followee_id)
    select id, ${owner.id}::uuid from followers union all select ${owner.id}, id from followers`);
  await server.db.execute(sql`vacuum analyze`);
  return { owner, round };
}

async function getReadRowTotal(tx: Database): Promise<number> {
  const { rows } = await tx.execute<{ total: string }>(sql`
    select sum(pg_stat_get_xact_tuples_returned(oid)) as total
    from pg_class where relnamespace = 'public'::regnamespace`);
  return Number(rows[0]?.total);
}

/** Returns the number of rows and index entries that PostgreSQL scans for `operation`. */
function countReadRows(operation: (tx: Database) => Promise<unknown>): Promise<number> {
  return runTransaction(server.pool, async (tx) => {
    const totalBefore = await getReadRowTotal(tx);
    await operation(tx);
    return (await getReadRowTotal(tx)) - totalBefore;
  });
}

describe('a page of 30 from a list of 1,000', async () => {
  const { owner, round } = await createPopularAccount();

  it.each(['following', 'followers'] as const)('of %s reads under 300 rows', async (direction) => {
    const rowCount = await countReadRows((tx) =>
      listFollows(tx, owner.id, { direction, ...PAGE_QUERY }),
    );

    expect(rowCount).toBeLessThan(300);
  });

  it('of posts reads under 300 rows', async () => {
    const board = await getBoard(server.db, owner.id, { type: 'round', id: round.id });

    const rowCount = await countReadRows((tx) => listPosts(tx, board, PAGE_QUERY));

    expect(rowCount).toBeLessThan(300);
  });
});
