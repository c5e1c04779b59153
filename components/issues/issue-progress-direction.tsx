import type { Issue, IssueDirection } from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { SPACING } from '@/constants/theme';
import { useIssueProgress } from '@/lib/data/issue-progress';
import { ISSUE_DIRECTION_LABELS } from '@/lib/format/issue-progress';

const DIRECTION_ICONS: Record<IssueDirection, IconName> = {
  better: 'trending-up',
  worse: 'trending-down',
  unchanged: 'minus',
};

export function DirectionLabel({ direction }: { direction: IssueDirection }): ReactElement {
  const color = direction === 'better' ? 'primary' : 'secondaryText';

  return (
    <View style={styles.label}>
      <Icon name={DIRECTION_ICONS[direction]} size="sm" color={color} />
      <AppText variant="detail" color={color}>
        {ISSUE_DIRECTION_LABELS[direction]}
      </AppText>
    </View>
  );
}

/** The direction of `issue` since its first practice session. Renders nothing until it has one. */
export function IssueProgressDirection({ issue }: { issue: Issue }): ReactElement | null {
  const direction = useIssueProgress(issue).data?.direction;
  return direction ? <DirectionLabel direction={direction} /> : null;
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
