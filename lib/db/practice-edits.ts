import {
  createDeletion,
  createPracticeSession,
  type PracticeFields,
  type PracticeSession,
  startIssuePractice,
  type SyncChange,
  toIssueChange,
  toPracticeChange,
} from '@niblick/domain';

import { findIssue } from '@/lib/db/issue-queries';
import type { Database } from '@/lib/db/local-database';
import { assertRecordExists } from '@/lib/db/missing-record-error';
import { findPracticeSession } from '@/lib/db/practice-queries';
import type { RecordEdit } from '@/lib/db/record-store';

/** Returns the change of `session`, and that of its issue when the session moves it to in practice. */
async function getSessionChanges(
  db: Database,
  session: PracticeSession,
  now: Date,
): Promise<SyncChange[]> {
  const changes = [toPracticeChange(session)];
  const issue = session.issueId === null ? null : await findIssue(db, session.issueId);
  if (issue !== null) {
    const updatedIssue = startIssuePractice(issue, now);
    if (updatedIssue !== issue) {
      changes.push(toIssueChange(updatedIssue));
    }
  }
  return changes;
}

export function addPracticeSession(sessionId: string, fields: PracticeFields): RecordEdit {
  return (db, now) => getSessionChanges(db, createPracticeSession(sessionId, fields, now), now);
}

export function updatePracticeSession(
  sessionId: string,
  update: (session: PracticeSession, now: Date) => PracticeSession,
): RecordEdit {
  return async (db, now) => {
    const session = await findPracticeSession(db, sessionId);
    assertRecordExists(session, sessionId);
    return getSessionChanges(db, update(session, now), now);
  };
}

export function deletePracticeSession(sessionId: string): RecordEdit {
  return async (db, now) => {
    const session = await findPracticeSession(db, sessionId);
    assertRecordExists(session, sessionId);
    return [createDeletion(toPracticeChange(session), now)];
  };
}
