import {
  calculateScoringStats,
  calculateTypicalScoreToPar,
  createPackingList,
  getTrendPoints,
  type PackItem,
  type Round,
  type ScoringStats,
  SUGGESTION_ROUND_COUNT,
  TREND_ROUND_COUNT,
  type TrendPoint,
} from '@niblick/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useSession } from '@/lib/auth/session-context';
import {
  type LiveList,
  type LiveQueryOptions,
  useLiveList,
  useLiveQuery,
  useRecordQuery,
  useSnapshotQuery,
} from '@/lib/data/local-queries';
import {
  countPlayedRounds,
  type CourseLayout,
  findLatestRound,
  findLatestRoundOnLayout,
  findRound,
  listClubRoundSummaries,
  listCourseNames,
  listLastCompleteRounds,
  listLastPlayedRounds,
  listPlayedRoundSummaries,
  listPodiumRounds,
  listRoundSummariesBetween,
  listUnfinishedRoundSummaries,
} from '@/lib/db/round-queries';
import type { RoundSummary } from '@/lib/db/round-summary';

export type BookingDefaults = { courseNames: string[]; packing: PackItem[] };

export type ScoringOverview = {
  stats: ScoringStats;
  trendPoints: TrendPoint<Round>[];
  podiumRounds: Round[];
  playedRoundCount: number;
};

export function useRound(roundId: string | null): UseQueryResult<Round | null> {
  return useRecordQuery(roundId, findRound);
}

export const UNFINISHED_ROUNDS_QUERY: LiveQueryOptions<RoundSummary[]> = {
  key: ['unfinished-rounds'],
  sources: ['round'],
  read: listUnfinishedRoundSummaries,
};

export function useUnfinishedRounds(): UseQueryResult<RoundSummary[]> {
  return useLiveQuery(UNFINISHED_ROUNDS_QUERY);
}

export function usePlayedRounds(): LiveList<RoundSummary> {
  return useLiveList({
    key: ['played-rounds'],
    sources: ['played_round'],
    read: listPlayedRoundSummaries,
  });
}

export const LAST_PLAYED_ROUND_QUERY: LiveQueryOptions<RoundSummary | null> = {
  key: ['last-played-round'],
  sources: ['played_round'],
  read: async (db) => {
    const [round] = await listPlayedRoundSummaries(db, { limit: 1, offset: 0 });
    return round ?? null;
  },
};

export function useLastPlayedRound(): UseQueryResult<RoundSummary | null> {
  return useLiveQuery(LAST_PLAYED_ROUND_QUERY);
}

export function useClubRounds(clubId: string): LiveList<RoundSummary> {
  return useLiveList({
    key: ['club-rounds', clubId],
    sources: ['round'],
    read: (db, range) => listClubRoundSummaries(db, clubId, range),
  });
}

export function useRoundsBetween(
  firstDate: string,
  lastDate: string,
): UseQueryResult<RoundSummary[]> {
  return useLiveQuery({
    key: ['rounds-between', firstDate, lastDate],
    sources: ['round'],
    read: (db) => listRoundSummariesBetween(db, firstDate, lastDate),
  });
}

export const SCORING_OVERVIEW_QUERY: LiveQueryOptions<ScoringOverview> = {
  key: ['scoring-overview'],
  sources: ['played_round'],
  read: async (db) => {
    const [recentRounds, podiumRounds, playedRoundCount] = await Promise.all([
      listLastCompleteRounds(db, TREND_ROUND_COUNT),
      listPodiumRounds(db),
      countPlayedRounds(db),
    ]);
    const olderPodiumRounds = podiumRounds.filter(
      ({ id }) => !recentRounds.some((round) => round.id === id),
    );
    return {
      stats: calculateScoringStats([...olderPodiumRounds, ...recentRounds]),
      trendPoints: getTrendPoints(recentRounds),
      podiumRounds,
      playedRoundCount,
    };
  },
};

export function useScoringOverview(): UseQueryResult<ScoringOverview> {
  return useLiveQuery(SCORING_OVERVIEW_QUERY);
}

export function useBookingDefaults(): UseQueryResult<BookingDefaults> {
  return useSnapshotQuery(['booking-defaults'], async (db) => {
    const [latestRound, courseNames] = await Promise.all([
      findLatestRound(db),
      listCourseNames(db),
    ]);
    return { courseNames, packing: createPackingList(latestRound?.packing ?? null) };
  });
}

/** Returns a function that finds the round whose pars, rating and slope a new booking reuses. */
export function useFindLatestRoundOnLayout(): (layout: CourseLayout) => Promise<Round | null> {
  const { records } = useSession();
  return useCallback(
    (layout) => records.read((db) => findLatestRoundOnLayout(db, layout)),
    [records],
  );
}

/** The offset from par that the scorecard suggests. */
export function useTypicalScoreToPar(): UseQueryResult<number> {
  return useSnapshotQuery(['typical-score-to-par'], async (db) =>
    calculateTypicalScoreToPar(await listLastPlayedRounds(db, SUGGESTION_ROUND_COUNT)),
  );
}
