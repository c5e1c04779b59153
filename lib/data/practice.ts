import type { PracticeSession } from '@niblick/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';

import {
  type LiveList,
  useLiveList,
  useLiveQuery,
  useRecordQuery,
  useSnapshotQuery,
} from '@/lib/data/local-queries';
import {
  findLastUsedCurrency,
  findPracticeSession,
  listIssuePracticeSessions,
  listPracticeSessions,
} from '@/lib/db/practice-queries';

/** Used when the device's locale has no currency. */
const DEFAULT_CURRENCY = 'USD';

export function usePracticeSession(
  sessionId: string | null,
): UseQueryResult<PracticeSession | null> {
  return useRecordQuery(sessionId, findPracticeSession);
}

export function usePracticeSessions(): LiveList<PracticeSession> {
  return useLiveList({
    key: ['practice-sessions'],
    sources: ['practice'],
    read: listPracticeSessions,
  });
}

export function useIssuePracticeSessions(issueId: string): UseQueryResult<PracticeSession[]> {
  return useLiveQuery({
    key: ['issue-practice-sessions', issueId],
    sources: ['practice'],
    read: (db) => listIssuePracticeSessions(db, issueId),
  });
}

/** The last currency used, or else the device's. */
export function useDefaultCurrency(): UseQueryResult<string> {
  return useSnapshotQuery(['default-currency'], async (db) => {
    const lastUsedCurrency = await findLastUsedCurrency(db);
    return lastUsedCurrency ?? getLocales()[0].currencyCode ?? DEFAULT_CURRENCY;
  });
}
