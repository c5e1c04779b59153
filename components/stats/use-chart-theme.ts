import { useMemo } from 'react';
import type { CartesianChartTheme } from 'react-native-chart-kit/v2';

import { FONT_FAMILY, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/lib/theme';

/** Returns the design tokens as a react-native-chart-kit theme. */
export function useChartTheme(): CartesianChartTheme {
  const { colors } = useTheme();

  return useMemo(
    () => ({
      background: 'transparent',
      plotBackground: 'transparent',
      grid: colors.divider,
      axis: colors.divider,
      text: colors.text,
      mutedText: colors.tertiaryText,
      series: [colors.primary],
      typography: {
        fontFamily: FONT_FAMILY.serifMedium,
        axisLabelSize: TYPOGRAPHY.caption.fontSize,
      },
    }),
    [colors],
  );
}
