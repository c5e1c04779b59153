import type { DerivedValue } from 'react-native-reanimated';

import type { BarLayout } from '@/lib/charts/bar-layout';
import type { Camera } from '@/lib/charts/projection';

export type BarItem = {
  id: string;
  value: number;
  valueLabel: string;
  axisLabel: string;
  isHighlighted: boolean;
};

export type SceneProps = { layout: BarLayout<BarItem>; camera: DerivedValue<Camera> };
