import { isActiveIssue, type IssueFields } from '@niblick/domain';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { RADIUS, SPACING } from '@/constants/theme';
import type { IssueSummary } from '@/lib/db/issue-queries';
import { createThemedStyles } from '@/lib/theme';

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
  const styles = useStyles();
  const category = useWatch({ control, name: 'category' });
  const issues = issueSummaries.map(({ issue }) => issue);
  const activeIssue = issues.find((issue) => isActiveIssue(issue) && issue.category === category);
  if (!activeIssue) return null;

  // The title keeps to one line, because the footer stays above the keyboard.
  return (
    <AppPressable onPress={() => onKeepIssue(activeIssue.id)} style={styles.notice}>
      <View style={styles.text}>
        <AppText variant="detail" numberOfLines={1}>{`Already open: ${activeIssue.title}`}</AppText>
        <AppText variant="listTitle" color="primary">
          Keep working on it
        </AppText>
      </View>
      <Icon name="arrow-right" size="md" color="primary" />
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1 },
}));
