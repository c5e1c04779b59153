import {
  isDeletion,
  isPublishableChange,
  isReviewedRoundChange,
  REVIEWED_ROUND_POINTS,
} from '@niblick/domain';
import type { Pool } from 'pg';

import type { StoredRecord } from './protocol';
import type { SyncSnapshot } from './record-queries';

// One statement, so one round trip and one transaction. Every step depends on `account`, which
// locks the user's row and is empty if another write has taken a version since the snapshot.
// An upsert leaves `xmax` at 0 only in a row that it inserted.
const COMMIT_PUSH_SQL = `
  with account as (
    select id from users where id = $1 and sync_version = $2 for no key update
  ),
  saved as (
    insert into records
      (id, owner_id, type, version, change, review_status, review_reason, submitted_at)
    select pushed.id, account.id, type, version, change, review_status, review_reason,
      case when review_status = 'pending' then now() end
    from account, json_to_recordset($3) as pushed(
      id uuid, type record_type, version bigint, change json,
      review_status review_status, review_reason text
    )
    on conflict (id) do update set
      version = excluded.version,
      change = excluded.change,
      review_status = excluded.review_status,
      review_reason = excluded.review_reason,
      submitted_at = case when excluded.review_status = records.review_status
        then records.submitted_at else excluded.submitted_at end,
      approved_at = case when excluded.review_status = 'approved' then records.approved_at end
    where records.owner_id = excluded.owner_id
    returning id, owner_id, version, xmax = 0 as is_inserted
  ),
  erased_posts as (
    delete from board_posts where record_id in (select id from saved where id = any($5))
  ),
  awarded as (
    insert into point_awards (user_id, round_id)
    select owner_id, id from saved where id = any($4)
    on conflict do nothing
    returning round_id
  )
  update users set
    sync_version = coalesce((select max(version) from saved), sync_version),
    skipped_versions = skipped_versions + multirange(int8range($2, $6, '(]')),
    record_count = record_count + (select count(*) from saved where is_inserted),
    points = points + ${REVIEWED_ROUND_POINTS} * (select count(*) from awarded)
  where id = (select id from account)
  returning points, (select count(*)::integer from saved) as saved_count`;

function toPushedRow({ version, change }: StoredRecord): object {
  const publication = isPublishableChange(change) ? change.record : null;
  return {
    id: change.id,
    type: change.type,
    version,
    change,
    review_status: publication?.reviewStatus ?? 'none',
    review_reason: publication?.reviewReason ?? null,
  };
}

/**
 * Stores `writes`, awards points for rounds that are reviewed for the first time, and returns the
 * balance. Returns null if the snapshot behind `writes` was stale: the user is no longer at
 * `snapshot.version`, or another user has since taken one of the IDs.
 */
export async function commitPush(
  pool: Pool,
  userId: string,
  snapshot: SyncSnapshot,
  writes: StoredRecord[],
): Promise<number | null> {
  const reviewedRoundIds = writes
    .filter((write) => isReviewedRoundChange(write.change))
    .map((write) => write.change.id);
  const deletedRecordIds = writes
    .filter((write) => isDeletion(write.change))
    .map((write) => write.change.id);
  const { rows } = await pool.query<{ points: number; saved_count: number }>({
    name: 'commit_push',
    text: COMMIT_PUSH_SQL,
    values: [
      userId,
      snapshot.version,
      JSON.stringify(writes.map(toPushedRow)),
      reviewedRoundIds,
      deletedRecordIds,
      snapshot.baseVersion,
    ],
  });
  const [result] = rows;
  return result?.saved_count === writes.length ? result.points : null;
}
