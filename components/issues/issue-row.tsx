import type { IssueStage } from '@niblick/domain';
import type { ReactElement } from 'react';

import { Badge, type BadgeTone } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import type { IssueSummary } from '@/lib/db/issue-queries';
import { ISSUE_CATEGORY_LABELS, ISSUE_STAGE_LABELS } from '@/lib/format/issue';
import { formatCount, joinDetails } from '@/lib/format/text';
import { useStackNavigation } from '@/lib/navigation/routes';

const STAGE_TONES: Record<IssueStage, BadgeTone> = {
  found: 'highlight',
  in_practice: 'primary',
  overcome: 'solid',
};

export function IssueRow({ summary }: { summary: IssueSummary }): ReactElement {
  const navigation = useStackNavigation();
  const { issue, sessionCount } = summary;
  const practiceText =
    sessionCount === 0 ? 'No practice yet' : formatCount(sessionCount, 'session');

  return (
    <ListRow
      title={issue.title}
      subtitle={joinDetails(ISSUE_CATEGORY_LABELS[issue.category], practiceText)}
      trailing={<Badge label={ISSUE_STAGE_LABELS[issue.stage]} tone={STAGE_TONES[issue.stage]} />}
      onPress={() => navigation.navigate('IssueDetail', { issueId: issue.id })}
    />
  );
}
