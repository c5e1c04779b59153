import type { Issue } from '@niblick/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { type LiveQueryOptions, useLiveQuery, useRecordQuery } from '@/lib/data/local-queries';
import {
  findIssue,
  findIssueSourceRound,
  type IssueSummary,
  listActiveIssueSummaries,
  listIssueSummaries,
  listRoundIssueSummaries,
} from '@/lib/db/issue-queries';
import type { RoundSummary } from '@/lib/db/round-summary';

export function useIssue(issueId: string | null): UseQueryResult<Issue | null> {
  return useRecordQuery(issueId, findIssue);
}

export function useIssueSourceRound(issueId: string): UseQueryResult<RoundSummary | null> {
  return useLiveQuery({
    key: ['issue-source-round', issueId],
    sources: ['issue', 'round'],
    read: (db) => findIssueSourceRound(db, issueId),
  });
}

export function useIssues(): UseQueryResult<IssueSummary[]> {
  return useLiveQuery({
    key: ['issues'],
    sources: ['issue', 'practice'],
    read: (db) => listIssueSummaries(db),
  });
}

export const ACTIVE_ISSUES_QUERY: LiveQueryOptions<IssueSummary[]> = {
  key: ['active-issues'],
  sources: ['issue', 'practice'],
  read: listActiveIssueSummaries,
};

export function useActiveIssues(): UseQueryResult<IssueSummary[]> {
  return useLiveQuery(ACTIVE_ISSUES_QUERY);
}

export function useRoundIssues(roundId: string): UseQueryResult<IssueSummary[]> {
  return useLiveQuery({
    key: ['round-issues', roundId],
    sources: ['issue', 'practice'],
    read: (db) => listRoundIssueSummaries(db, roundId),
  });
}
