import { updateFields } from '../records/update-fields';
import type { Issue, NewIssue } from './issue-schema';

export function createIssue(id: string, fields: NewIssue, now: Date): Issue {
  const timestamp = now.toISOString();
  return {
    id,
    ...fields,
    stage: 'found',
    overcomeAt: null,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

export function isActiveIssue(issue: Pick<Issue, 'stage'>): boolean {
  return issue.stage !== 'overcome';
}

/** Moves a found issue to in practice. Any other stage is unchanged. */
export function startIssuePractice(issue: Issue, now: Date): Issue {
  return issue.stage === 'found' ? updateFields(issue, { stage: 'in_practice' }, now) : issue;
}

/** Moves an issue in practice back to found. Any other stage is unchanged. */
export function revertIssuePractice(issue: Issue, now: Date): Issue {
  return issue.stage === 'in_practice' ? updateFields(issue, { stage: 'found' }, now) : issue;
}

export function markIssueOvercome(issue: Issue, now: Date): Issue {
  return updateFields(issue, { stage: 'overcome', overcomeAt: now.toISOString() }, now);
}

export function reopenIssue(issue: Issue, sessionCount: number, now: Date): Issue {
  const stage = sessionCount > 0 ? 'in_practice' : 'found';
  return updateFields(issue, { stage, overcomeAt: null }, now);
}
