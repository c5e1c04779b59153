import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { buildContourPath } from '@/lib/contour';
import { useTheme } from '@/lib/theme';

const INNER_RING_OPACITY = 0.5;
const OUTER_RING_OPACITY = 0.1;

type ContourRingsProps = { ringCount: number; spacing: number; color: string };

/** Contour lines that fade outwards from the origin of the enclosing Svg. */
export function ContourRings({ ringCount, spacing, color }: ContourRingsProps): ReactElement {
  const opacityStep = (INNER_RING_OPACITY - OUTER_RING_OPACITY) / (ringCount - 1);

  return (
    <G fill="none" stroke={color}>
      {Array.from({ length: ringCount }, (_, index) => (
        <Path
          key={index}
          d={buildContourPath((index + 1) * spacing)}
          strokeOpacity={INNER_RING_OPACITY - index * opacityStep}
        />
      ))}
    </G>
  );
}

/** A flagstick for the brand surface, which stands at the origin of the enclosing Svg. */
export function Flagstick({ height }: { height: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <>
      <Ellipse rx={6} ry={2.5} fill={colors.brandShadow} />
      <Path
        d={`M0 ${-height}L${height * 0.44} ${-height * 0.86}L0 ${-height * 0.72}Z`}
        fill={colors.flag}
      />
      <Path d={`M0 0V${-height}`} stroke={colors.onBrand} strokeWidth={2} strokeLinecap="round" />
    </>
  );
}
