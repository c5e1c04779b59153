import type { ReactElement } from 'react';
import {
  LineChart,
  type LineChartDotRenderProps,
  type LineChartProps,
} from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';

import { useChartTheme } from '@/components/stats/use-chart-theme';
import { useTheme } from '@/lib/theme';

const LINE_WIDTH = 2;
const DOT_RADIUS = 3;
const AREA_FILL = { fromOpacity: 0.16, toOpacity: 0.02 };

type TrendValue = { value: number; isNineHoleRound: boolean };

type TrendDatum = TrendValue & { index: number };

type TrendLineChartProps = Omit<LineChartProps<TrendDatum>, 'data' | 'xKey'> & {
  /** One per round, oldest first. */
  values: TrendValue[];
};

/** A line with a filled dot on the latest round and a hollow dot on each doubled nine. */
export function TrendLineChart({ values, ...chartProps }: TrendLineChartProps): ReactElement {
  const { colors } = useTheme();
  const theme = useChartTheme();

  function renderDot({ x, y, dataIndex }: LineChartDotRenderProps): ReactElement | null {
    const isNineHoleRound = values[dataIndex]?.isNineHoleRound;
    if (!isNineHoleRound && dataIndex < values.length - 1) {
      return null;
    }
    const fill = isNineHoleRound ? colors.background : colors.primary;
    return (
      <Circle
        cx={x}
        cy={y}
        r={DOT_RADIUS}
        fill={fill}
        stroke={colors.primary}
        strokeWidth={LINE_WIDTH}
      />
    );
  }

  return (
    <LineChart
      data={values.map((value, index) => ({ ...value, index }))}
      xKey="index"
      series={[{ yKey: 'value', strokeWidth: LINE_WIDTH }]}
      theme={theme}
      area
      areaFill={AREA_FILL}
      renderDot={renderDot}
      {...chartProps}
    />
  );
}
