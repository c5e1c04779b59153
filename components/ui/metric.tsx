import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING, type ColorName } from '@/constants/theme';

type MetricProps = {
  /** null is shown as a dash. */
  value: string | number | null;
  label: string;
  color?: ColorName;
  size?: 'regular' | 'small';
};

/** A figure above its label. Its accessible name is "<label>: <value>". */
export function Metric({
  value,
  label,
  color = 'text',
  size = 'regular',
}: MetricProps): ReactElement {
  const mutedColor = color === 'onBrand' ? 'onBrandSecondary' : 'tertiaryText';

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value ?? 'none yet'}`}
      style={styles.metric}
    >
      <AppText
        variant={size === 'small' ? 'metricSmall' : 'metric'}
        color={value === null ? mutedColor : color}
      >
        {value ?? '–'}
      </AppText>
      <AppText variant="label" color={mutedColor}>
        {label}
      </AppText>
    </View>
  );
}

type MetricRowProps = { style?: StyleProp<ViewStyle>; children: ReactNode };

/** Spreads Metrics across the page, and wraps them when they do not fit. */
export function MetricRow({ style, children }: MetricRowProps): ReactElement {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  metric: { flexGrow: 1, minWidth: '28%' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: SPACING.md,
    paddingTop: SPACING.md,
  },
});
