import {
  createDeletion,
  createIssue,
  type Issue,
  type NewIssue,
  toIssueChange,
  toPracticeChange,
  updateFields,
} from '@niblick/domain';

import { findIssue } from '@/lib/db/issue-queries';
import { assertRecordExists } from '@/lib/db/missing-record-error';
import { listIssuePracticeSessions } from '@/lib/db/practice-queries';
import type { RecordEdit } from '@/lib/db/record-store';

export function addIssue(issueId: string, fields: NewIssue): RecordEdit {
  return async (_db, now) => [toIssueChange(createIssue(issueId, fields, now))];
}

export function updateIssue(
  issueId: string,
  update: (issue: Issue, now: Date) => Issue,
): RecordEdit {
  return async (db, now) => {
    const issue = await findIssue(db, issueId);
    assertRecordExists(issue, issueId);
    return [toIssueChange(update(issue, now))];
  };
}

/** The issue's practice sessions stay, without their link. */
export function deleteIssue(issueId: string): RecordEdit {
  return async (db, now) => {
    const issue = await findIssue(db, issueId);
    assertRecordExists(issue, issueId);
    const sessions = await listIssuePracticeSessions(db, issueId);
    const sessionChanges = sessions.map((session) =>
      toPracticeChange(updateFields(session, { issueId: null }, now)),
    );
    return [createDeletion(toIssueChange(issue), now), ...sessionChanges];
  };
}
