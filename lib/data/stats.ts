import {
  calculateHandicapEstimate,
  calculateParAverages,
  calculateWeeklyPracticeTotals,
  type HandicapEstimate,
  type ParAverages,
  type Round,
  type Week,
  type WeeklyPracticeTotals,
} from '@niblick/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { useLiveQuery } from '@/lib/data/local-queries';
import { listPracticeSessionsBetween } from '@/lib/db/practice-queries';
import {
  getPracticeDateRange,
  listHandicapRounds,
  listPracticeWeeks,
  listUnratedRounds,
  type PracticeDateRange,
  type PracticeWeek,
  sumParTotals,
} from '@/lib/db/stats-queries';

const UNRATED_ROUND_COUNT = 5;

export function useParAverages(): UseQueryResult<ParAverages> {
  return useLiveQuery({
    key: ['par-averages'],
    sources: ['played_round'],
    read: async (db) => calculateParAverages(await sumParTotals(db)),
  });
}

export function useHandicapEstimate(): UseQueryResult<HandicapEstimate<Round>> {
  return useLiveQuery({
    key: ['handicap-estimate'],
    sources: ['played_round'],
    read: async (db) => calculateHandicapEstimate(await listHandicapRounds(db)),
  });
}

export function useUnratedRounds(): UseQueryResult<Round[]> {
  return useLiveQuery({
    key: ['unrated-rounds'],
    sources: ['played_round'],
    read: (db) => listUnratedRounds(db, UNRATED_ROUND_COUNT),
  });
}

export function usePracticeDateRange(): UseQueryResult<PracticeDateRange> {
  return useLiveQuery({
    key: ['practice-date-range'],
    sources: ['practice'],
    read: getPracticeDateRange,
  });
}

export function usePracticeWeeks(): UseQueryResult<PracticeWeek[]> {
  return useLiveQuery({ key: ['practice-weeks'], sources: ['practice'], read: listPracticeWeeks });
}

export function useWeeklyPracticeTotals(week: Week): UseQueryResult<WeeklyPracticeTotals> {
  return useLiveQuery({
    key: ['weekly-practice-totals', week.startDate],
    sources: ['practice'],
    read: async (db) => {
      const sessions = await listPracticeSessionsBetween(db, week.startDate, week.endDate);
      return calculateWeeklyPracticeTotals(sessions, week);
    },
    keepsPreviousData: true,
  });
}
