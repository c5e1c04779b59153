import {
  type Booking,
  createDeletion,
  createRound,
  type Round,
  type SyncChange,
  toIssueChange,
  toRoundChange,
  updateFields,
} from '@niblick/domain';

import { deleteIssue } from '@/lib/db/issue-edits';
import { listRoundIssueSummaries } from '@/lib/db/issue-queries';
import { assertRecordExists } from '@/lib/db/missing-record-error';
import type { RecordEdit } from '@/lib/db/record-store';
import { findRound } from '@/lib/db/round-queries';

export function addRound(roundId: string, booking: Booking): RecordEdit {
  return async (_db, now) => [toRoundChange(createRound(roundId, booking, now))];
}

/** `update` receives the stored round, so that edits in quick succession build on each other. */
export function updateRound(
  roundId: string,
  update: (round: Round, now: Date) => Round,
): RecordEdit {
  return async (db, now) => {
    const round = await findRound(db, roundId);
    assertRecordExists(round, roundId);
    return [toRoundChange(update(round, now))];
  };
}

/** Kept issues lose their link to the round. */
export function deleteRound(roundId: string, issuePolicy: 'keep' | 'delete'): RecordEdit {
  return async (db, now) => {
    const round = await findRound(db, roundId);
    assertRecordExists(round, roundId);
    const changes: SyncChange[] = [createDeletion(toRoundChange(round), now)];
    for (const { issue } of await listRoundIssueSummaries(db, roundId)) {
      if (issuePolicy === 'keep') {
        changes.push(toIssueChange(updateFields(issue, { sourceRoundId: null }, now)));
      } else {
        const issueEdit = deleteIssue(issue.id);
        changes.push(...(await issueEdit(db, now)));
      }
    }
    return changes;
  };
}
