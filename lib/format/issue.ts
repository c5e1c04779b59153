import type { IssueCategory, IssueStage } from '@niblick/domain';

export const ISSUE_CATEGORY_LABELS: Record<IssueCategory, string> = {
  putting: 'Putting',
  tee: 'Tee',
  approach: 'Approach',
  short_game: 'Short game',
  other: 'Other',
};

export const ISSUE_STAGE_LABELS: Record<IssueStage, string> = {
  found: 'Found',
  in_practice: 'In practice',
  overcome: 'Overcome',
};
