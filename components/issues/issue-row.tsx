import type { IssueStage } from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IssueProgressDirection } from '@/components/issues/issue-progress-direction';
import { AppText } from '@/components/ui/app-text';
import { Badge, type BadgeTone } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { SPACING } from '@/constants/theme';
import type { IssueSummary } from '@/lib/db/issue-queries';
import { ISSUE_CATEGORY_LABELS, ISSUE_STAGE_LABELS } from '@/lib/format/issue';
import { formatCount, joinDetails } from '@/lib/format/text';
import { useStackNavigation } from '@/lib/navigation/routes';

const STAGE_TONES: Record<IssueStage, BadgeTone> = {
  found: 'highlight',
  in_practice: 'primary',
  overcome: 'solid',
};

type IssueRowProps = { summary: IssueSummary; showsDirection?: boolean };

export function IssueRow({ summary, showsDirection = false }: IssueRowProps): ReactElement {
  const navigation = useStackNavigation();
  const { issue, sessionCount } = summary;
  const practiceText =
    sessionCount === 0 ? 'No practice yet' : formatCount(sessionCount, 'session');

  return (
    <ListRow
      title={issue.title}
      subtitle={
        <View style={styles.subtitle}>
          <AppText variant="detail" color="secondaryText">
            {joinDetails(ISSUE_CATEGORY_LABELS[issue.category], practiceText)}
          </AppText>
          {showsDirection && <IssueProgressDirection issue={issue} />}
        </View>
      }
      trailing={<Badge label={ISSUE_STAGE_LABELS[issue.stage]} tone={STAGE_TONES[issue.stage]} />}
      onPress={() => navigation.navigate('IssueDetail', { issueId: issue.id })}
    />
  );
}

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
