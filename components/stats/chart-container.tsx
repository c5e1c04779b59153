import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

type ChartContainerProps = {
  height: number;
  style?: StyleProp<ViewStyle>;
  children: (width: number) => ReactNode;
};

/** Reserves `height`, and renders the chart in the background once its width has been measured. */
export function ChartContainer({ height, style, children }: ChartContainerProps): ReactElement {
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = useDeferredValue(measuredWidth);

  return (
    <View
      testID="chart-container"
      style={[{ height }, style]}
      onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && children(width)}
    </View>
  );
}
