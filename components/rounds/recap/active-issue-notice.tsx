import { isActiveIssue, type IssueFields } from '@niblick/domain';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { IssueSummary } from '@/lib/db/issue-queries';

type ActiveIssueNoticeProps = {
  control: Control<IssueFields>;
  issueSummaries: IssueSummary[];
  onKeepIssue: (issueId: string) => void;
};

/** Offers the active issue of the selected category, if there is one, in place of a new issue. */
export function ActiveIssueNotice({
  control,
  issueSummaries,
  onKeepIssue,
}: ActiveIssueNoticeProps): ReactElement | null {
  const category = useWatch({ control, name: 'category' });
  const issues = issueSummaries.map(({ issue }) => issue);
  const activeIssue = issues.find((issue) => isActiveIssue(issue) && issue.category === category);
  if (!activeIssue) return null;

  return (
    <Notice
      tone="primary"
      icon="target"
      message={`You’re already working on “${activeIssue.title}”.`}
      action={
        <Button label="Keep at it" variant="text" onPress={() => onKeepIssue(activeIssue.id)} />
      }
    />
  );
}
