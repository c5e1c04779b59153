import {
  createDeletion,
  createPracticeSession,
  type Issue,
  type PracticeFields,
  type PracticeSession,
  revertIssuePractice,
  startIssuePractice,
  type SyncChange,
  toIssueChange,
  toPracticeChange,
} from '@niblick/domain';

import { findIssue } from '@/lib/db/issue-queries';
import type { Database } from '@/lib/db/local-database';
import { assertRecordExists } from '@/lib/db/missing-record-error';
import { findPracticeSession, listIssuePracticeSessions } from '@/lib/db/practice-queries';
import type { RecordEdit } from '@/lib/db/record-store';

/** Returns the change that `update` makes to the issue, or none when it is missing or unchanged. */
async function getIssueChanges(
  db: Database,
  issueId: string | null,
  update: (issue: Issue) => Issue,
): Promise<SyncChange[]> {
  const issue = issueId === null ? null : await findIssue(db, issueId);
  if (issue === null) return [];
  const updatedIssue = update(issue);
  return updatedIssue === issue ? [] : [toIssueChange(updatedIssue)];
}

/** Returns the change of `session`, and that of its issue when the session moves it to in practice. */
async function getSaveChanges(
  db: Database,
  session: PracticeSession,
  now: Date,
): Promise<SyncChange[]> {
  const issueChanges = await getIssueChanges(db, session.issueId, (issue) =>
    startIssuePractice(issue, now),
  );
  return [toPracticeChange(session), ...issueChanges];
}

/** Returns the change that moves the issue of `session` back to found, if it has no other session. */
async function getUnlinkChanges(
  db: Database,
  session: PracticeSession,
  now: Date,
): Promise<SyncChange[]> {
  if (session.issueId === null) return [];
  const linkedSessions = await listIssuePracticeSessions(db, session.issueId);
  if (linkedSessions.some(({ id }) => id !== session.id)) return [];
  return getIssueChanges(db, session.issueId, (issue) => revertIssuePractice(issue, now));
}

export function addPracticeSession(sessionId: string, fields: PracticeFields): RecordEdit {
  return (db, now) => getSaveChanges(db, createPracticeSession(sessionId, fields, now), now);
}

export function updatePracticeSession(
  sessionId: string,
  update: (session: PracticeSession, now: Date) => PracticeSession,
): RecordEdit {
  return async (db, now) => {
    const session = await findPracticeSession(db, sessionId);
    assertRecordExists(session, sessionId);
    const updatedSession = update(session, now);
    const changes = await getSaveChanges(db, updatedSession, now);
    if (updatedSession.issueId !== session.issueId) {
      changes.push(...(await getUnlinkChanges(db, session, now)));
    }
    return changes;
  };
}

export function deletePracticeSession(sessionId: string): RecordEdit {
  return async (db, now) => {
    const session = await findPracticeSession(db, sessionId);
    assertRecordExists(session, sessionId);
    const issueChanges = await getUnlinkChanges(db, session, now);
    return [createDeletion(toPracticeChange(session), now), ...issueChanges];
  };
}
