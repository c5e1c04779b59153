import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { ContourRings } from '@/components/ui/contour-motif';
import { buildContourPath } from '@/lib/contour';
import { useTheme } from '@/lib/theme';

const MAX_HEIGHT = 184;
/** Left for the headers, text and button around the illustration, which takes a share of the rest. */
const RESERVED_HEIGHT = 300;
const FREE_HEIGHT_FRACTION = 0.36;
const EMBLEM_SCALE = 1.4;
const GREEN_PATH = buildContourPath(104);

/** The contour lines of a green, with `emblem` standing at their centre. */
export function GreenIllustration({ emblem }: { emblem: ReactElement }): ReactElement {
  const { colors } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const height = Math.min(
    MAX_HEIGHT,
    Math.max(0, windowHeight - RESERVED_HEIGHT) * FREE_HEIGHT_FRACTION,
  );

  return (
    <Svg aria-hidden width="100%" height={height} viewBox="-150 -110 300 184">
      <Path d={GREEN_PATH} fill={colors.primaryContainer} />
      <ContourRings ringCount={6} spacing={22} color={colors.primary} />
      <G transform={`scale(${EMBLEM_SCALE})`}>{emblem}</G>
    </Svg>
  );
}
