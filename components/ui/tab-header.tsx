import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';

type TabHeaderProps = { kicker: string; title: string; actions?: ReactNode };

/** The large header of a tab's first screen. It includes the page gutter. */
export function TabHeader({ kicker, title, actions }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText
          variant="label"
          color="tertiaryText"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        >
          {kicker}
        </AppText>
        <AppText role="heading" variant="title" numberOfLines={1}>
          {title}
        </AppText>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.gutter,
    // An IconButton's own padding makes up the rest of the gutter.
    paddingRight: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  text: { flex: 1, marginRight: SPACING.sm },
});
