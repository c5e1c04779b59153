import { getRoundSchedule } from '@niblick/domain';

import { ACTIVE_ISSUES_QUERY } from '@/lib/data/issues';
import {
  type LocalQueryContext,
  prefetchLiveQuery,
  prefetchRecordQuery,
} from '@/lib/data/local-queries';
import {
  LAST_PLAYED_ROUND_QUERY,
  SCORING_OVERVIEW_QUERY,
  UNFINISHED_ROUNDS_QUERY,
} from '@/lib/data/rounds';
import { findRound } from '@/lib/db/round-queries';

/** After this time the app opens, and Home shows its skeleton. */
const PREFETCH_TIMEOUT_MS = 1_000;

/** Reads the unfinished rounds, then the whole next round for its packing list. */
async function prefetchSchedule(context: LocalQueryContext): Promise<void> {
  const unfinishedRounds = await prefetchLiveQuery(context, UNFINISHED_ROUNDS_QUERY);
  const { nextRound } = getRoundSchedule(unfinishedRounds ?? [], new Date());
  if (nextRound) await prefetchRecordQuery(context, nextRound.id, findRound);
}

/** Reads Home's data before the app's first render, so that Home renders once, with no skeleton. */
export async function prefetchHomeQueries(context: LocalQueryContext): Promise<void> {
  const prefetch = Promise.all([
    prefetchSchedule(context),
    prefetchLiveQuery(context, SCORING_OVERVIEW_QUERY),
    prefetchLiveQuery(context, ACTIVE_ISSUES_QUERY),
    prefetchLiveQuery(context, LAST_PLAYED_ROUND_QUERY),
  ]);
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<void>((resolve) => {
    timer = setTimeout(resolve, PREFETCH_TIMEOUT_MS);
  });
  await Promise.race([prefetch, timeout]);
  clearTimeout(timer);
}
