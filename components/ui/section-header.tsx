import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SIZE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

type SectionHeaderProps = {
  title: string;
  detail?: string;
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** A section's label above a rule. It includes the margin from the previous section. */
export function SectionHeader({ title, detail, action, style }: SectionHeaderProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.header, style]}>
      <View style={styles.text}>
        <AppText role="heading" variant="label" style={styles.title}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="detail" color="secondaryText">
            {detail}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.md,
    marginTop: SPACING.lg,
    borderBottomWidth: SIZE.border,
    borderBottomColor: colors.text,
  },
  // A detail that does not fit beside the title moves below it.
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingVertical: SPACING.md - SPACING.xxs,
  },
  title: { paddingVertical: SPACING.xxs },
}));
