import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { MAX_FONT_SCALE, SPACING, type ColorName } from '@/constants/theme';
import { useTheme } from '@/lib/theme';

const DEFAULT_MAX_BAR_HEIGHT = 56;
/** Keeps the lowest value visible. */
const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 4;

export type MiniBar = {
  key: string;
  value: number;
  color: ColorName;
  valueLabel?: string;
  axisLabel?: string;
};

type MiniBarChartProps = {
  bars: MiniBar[];
  maxBarHeight?: number;
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
};

/** A row of bars that rise from zero, or from the lowest value when that is negative. */
export function MiniBarChart({
  bars,
  maxBarHeight = DEFAULT_MAX_BAR_HEIGHT,
  'aria-label': accessibleName,
  style,
}: MiniBarChartProps): ReactElement {
  const { colors } = useTheme();
  const values = bars.map((bar) => bar.value);
  const minValue = Math.min(0, ...values);
  const valueRange = Math.max(...values) - minValue;
  const heightPerUnit = valueRange === 0 ? 0 : maxBarHeight / valueRange;

  return (
    <View accessible role="img" aria-label={accessibleName} style={[styles.chart, style]}>
      {bars.map(({ key, value, color, valueLabel, axisLabel }) => {
        const height = Math.max(MIN_BAR_HEIGHT, (value - minValue) * heightPerUnit);
        return (
          <View key={key} style={styles.column}>
            {valueLabel !== undefined && <BarLabel text={valueLabel} color="text" />}
            <View style={[styles.bar, { height, backgroundColor: colors[color] }]} />
            {axisLabel !== undefined && <BarLabel text={axisLabel} color="tertiaryText" />}
          </View>
        );
      })}
    </View>
  );
}

function BarLabel({ text, color }: { text: string; color: ColorName }): ReactElement {
  return (
    <AppText
      variant="tabLabel"
      color={color}
      align="center"
      maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
      style={styles.label}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  column: { flex: 1, gap: SPACING.xs },
  // A label may be wider than its bar.
  label: { marginHorizontal: -SPACING.sm },
  bar: { borderTopLeftRadius: BAR_RADIUS, borderTopRightRadius: BAR_RADIUS },
});
