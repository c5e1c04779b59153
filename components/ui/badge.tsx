import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { MAX_FONT_SCALE, RADIUS, SPACING, type ColorName } from '@/constants/theme';
import { useTheme } from '@/lib/theme';

const MAX_DISPLAYED_COUNT = 99;
const COUNT_BADGE_SIZE = 22;

export const TONE_COLORS = {
  primary: { background: 'primaryContainer', content: 'primary' },
  booked: { background: 'bookedContainer', content: 'booked' },
  highlight: { background: 'highlightContainer', content: 'highlight' },
  error: { background: 'errorContainer', content: 'error' },
  neutral: { background: 'fill', content: 'secondaryText' },
  solid: { background: 'primary', content: 'onPrimary' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

export type BadgeTone = keyof typeof TONE_COLORS;

type BadgeProps = {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
};

export function Badge({ label, tone = 'primary', icon, style }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { background, content } = TONE_COLORS[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size="xs" color={content} />}
      <AppText variant="caption" color={content} maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {label}
      </AppText>
    </View>
  );
}

export function CountBadge({ count }: { count: number }): ReactElement {
  const label = count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
  return <Badge label={label} tone="solid" style={styles.count} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
  count: { minWidth: COUNT_BADGE_SIZE, paddingHorizontal: SPACING.xs, borderRadius: RADIUS.full },
});
