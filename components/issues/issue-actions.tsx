import { isActiveIssue, type Issue, markIssueOvercome, reopenIssue } from '@niblick/domain';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { useApplyEdit } from '@/lib/data/use-apply-edit';
import { updateIssue } from '@/lib/db/issue-edits';
import { useStackNavigation } from '@/lib/navigation/routes';

export function IssueActions({
  issue,
  sessionCount,
}: {
  issue: Issue;
  sessionCount: number;
}): ReactElement {
  const navigation = useStackNavigation();
  const applyEdit = useApplyEdit();

  function handleReopen(): Promise<boolean> {
    return applyEdit(
      updateIssue(issue.id, (storedIssue, now) => reopenIssue(storedIssue, sessionCount, now)),
    );
  }

  if (!isActiveIssue(issue)) {
    return <Button label="Reopen" variant="secondary" icon="rotate-ccw" onPress={handleReopen} />;
  }
  return (
    <ButtonRow>
      <Button
        label="Mark overcome"
        variant="secondary"
        onPress={() => applyEdit(updateIssue(issue.id, markIssueOvercome))}
      />
      <Button
        label="Log practice"
        onPress={() => navigation.navigate('PracticeForm', { preset: { issueId: issue.id } })}
      />
    </ButtonRow>
  );
}
