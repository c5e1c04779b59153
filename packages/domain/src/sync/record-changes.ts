import type { Club } from '../clubs/club-schema';
import type { Issue } from '../issues/issue-schema';
import type { PracticeSession } from '../practice/practice-schema';
import type { Round } from '../rounds/round-schema';
import type { RecordChange } from './sync-schema';

export function toRoundChange({ id, ...record }: Round): RecordChange {
  return { type: 'round', id, record };
}

export function toPracticeChange({ id, ...record }: PracticeSession): RecordChange {
  return { type: 'practice', id, record };
}

export function toClubChange({ id, ...record }: Club): RecordChange {
  return { type: 'club', id, record };
}

export function toIssueChange({ id, ...record }: Issue): RecordChange {
  return { type: 'issue', id, record };
}
