import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { ContourRings } from '@/components/ui/contour-motif';
import { buildContourPath } from '@/lib/contour';
import { useTheme } from '@/lib/theme';

const MAX_HEIGHT = 184;
const WINDOW_HEIGHT_FRACTION = 0.22;
const EMBLEM_SCALE = 1.4;
const GREEN_PATH = buildContourPath(104);

/** The contour lines of a green, with `emblem` standing at their centre. */
export function GreenIllustration({ emblem }: { emblem: ReactElement }): ReactElement {
  const { colors } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const height = Math.min(MAX_HEIGHT, windowHeight * WINDOW_HEIGHT_FRACTION);

  return (
    <Svg aria-hidden width="100%" height={height} viewBox="-150 -110 300 184">
      <Path d={GREEN_PATH} fill={colors.primaryContainer} />
      <ContourRings ringCount={6} spacing={22} color={colors.primary} />
      <G transform={`scale(${EMBLEM_SCALE})`}>{emblem}</G>
    </Svg>
  );
}
