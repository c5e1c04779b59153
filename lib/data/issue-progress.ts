import {
  calculateIssueProgress,
  calculateIssueRoundResult,
  type Issue,
  type IssueProgress,
  type IssueRoundResult,
} from '@niblick/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { useLiveQuery } from '@/lib/data/local-queries';
import { readIssueHistory } from '@/lib/db/issue-progress-queries';
import { listActiveIssueSummaries } from '@/lib/db/issue-queries';
import { findRound } from '@/lib/db/round-queries';

export type ActiveIssueResult = IssueRoundResult & { issue: Issue };

export function useIssueProgress(issue: Issue): UseQueryResult<IssueProgress> {
  return useLiveQuery({
    key: ['issue-progress', issue],
    sources: ['played_round', 'practice', 'club'],
    read: async (db) => calculateIssueProgress(await readIssueHistory(db, issue)),
    keepsPreviousData: true,
  });
}

/** How each active issue went in the round, apart from the issues that came from it. */
export function useActiveIssueResults(roundId: string): UseQueryResult<ActiveIssueResult[]> {
  return useLiveQuery({
    key: ['active-issue-results', roundId],
    sources: ['round', 'practice', 'club', 'issue'],
    read: async (db) => {
      const round = await findRound(db, roundId);
      if (round === null) {
        return [];
      }
      const results: ActiveIssueResult[] = [];
      for (const { issue } of await listActiveIssueSummaries(db)) {
        if (issue.sourceRoundId !== roundId) {
          const history = await readIssueHistory(db, issue, round.teeTime);
          results.push({ issue, ...calculateIssueRoundResult(history, round) });
        }
      }
      return results;
    },
  });
}
