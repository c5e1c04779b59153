import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Flagstick } from '@/components/ui/contour-motif';
import { useTheme } from '@/lib/theme';

/** A scene is SVG content that stands on the origin of an AuthHero, between these y values. */
export const SCENE_BOUNDS = { top: -148, bottom: 30 };

/** On a ball of radius 40. Only the shaded side shows its dimples. */
const DIMPLES_PATH =
  'M32 -6h.1M31 6h.1M26 18h.1M17 27h.1M5 32h.1M-7 31h.1M21 -1h.1M17 10h.1M9 18h.1M-2 21h.1M5 6h.1';

function Ball({ x, y, radius }: { x: number; y: number; radius: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <G transform={`translate(${x} ${y}) scale(${radius / 40})`}>
      <Circle r={40} fill={colors.onBrand} />
      <Path
        d="M28 -28.5A40 40 0 1 1 -28.5 28A45 45 0 0 0 28 -28.5Z"
        fill={colors.onBrandSecondary}
      />
      <Path
        d={DIMPLES_PATH}
        stroke={colors.brand}
        strokeOpacity={0.25}
        strokeWidth={6}
        strokeLinecap="round"
      />
    </G>
  );
}

function Trajectory({ path, color }: { path: string; color: string }): ReactElement {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={2}
      strokeDasharray="0.5 7"
      strokeLinecap="round"
    />
  );
}

export function TeeScene(): ReactElement {
  const { colors } = useTheme();

  return (
    <G>
      <Ellipse rx={16} ry={5} fill={colors.brandShadow} />
      <Path
        d="M-15 -62H15Q15 -56 8 -52Q4.5 -49 4.5 -42L3.5 0Q0 2 -3.5 0L-4.5 -42Q-4.5 -49 -8 -52Q-15 -56 -15 -62Z"
        fill={colors.flag}
      />
      <Ball x={0} y={-99} radius={40} />
      <Path
        d="M-38 4q-2 -12 -9 -18M-34 4q0 -16 4 -25M-30 4q3 -8 9 -12M34 0q-1 -9 -6 -14M38 0q2 -12 8 -18"
        fill="none"
        stroke={colors.onBrandSecondary}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </G>
  );
}

/** One shot lands in the water, and the next beside the flag. */
export function MulliganScene(): ReactElement {
  const { colors } = useTheme();

  return (
    <G>
      <Path
        d="M-146 8C-146 -6 -116 -9 -100 -6S-62 -6 -62 6S-90 20 -108 19S-146 20 -146 8Z"
        fill={colors.brandShadow}
      />
      <G fill="none" stroke={colors.onBrandSecondary} strokeWidth={1.5} strokeLinecap="round">
        <Ellipse cx={-104} cy={7} rx={16} ry={4.5} />
        <Path d="M-109 5q-3 -11 -11 -14M-99 5q3 -11 11 -14" />
      </G>
      <Trajectory path="M-260 20Q-150 -130 -104 2" color={colors.onBrandSecondary} />
      <Trajectory path="M-260 20Q-110 -260 -18 0" color={colors.flag} />
      <Circle cx={-17} cy={2} r={4.5} fill={colors.onBrand} />
      <Flagstick height={96} />
    </G>
  );
}

export function EnvelopeScene(): ReactElement {
  const { colors } = useTheme();

  return (
    <G>
      <Ellipse rx={44} ry={7} fill={colors.brandShadow} />
      <Trajectory path="M-260 -10Q-170 -150 -72 -78" color={colors.onBrand} />
      <G transform="translate(0 -22) rotate(6)">
        <Path d="M-58 -70L0 -116L58 -70V-10H-58Z" fill={colors.flag} />
        <Rect x={-46} y={-104} width={92} height={84} rx={4} fill={colors.onBrand} />
        <Path
          d="M-31 -80h.1M-20 -80h.1M-9 -80h.1M9 -80h.1M20 -80h.1M31 -80h.1"
          stroke={colors.brand}
          strokeWidth={7}
          strokeLinecap="round"
        />
        <Path d="M-58 -70L0 -34L58 -70V-5Q58 0 53 0H-53Q-58 0 -58 -5Z" fill={colors.flag} />
        <Path d="M-58 -70L56 -1M58 -70L-56 -1" stroke={colors.brand} strokeOpacity={0.35} />
        <Circle cy={-35} r={14.5} fill={colors.brand} />
        <Ball x={0} y={-35} radius={12} />
      </G>
    </G>
  );
}

/** A roped-off green. */
export function RopeScene(): ReactElement {
  const { colors } = useTheme();

  return (
    <G>
      <Flagstick height={112} />
      <G fill="none" strokeLinecap="round">
        <Path d="M-130 -22Q-88 2 -46 -18Q2 6 50 -22" stroke={colors.flag} strokeWidth={2.5} />
        <Path d="M-130 12V-28M-46 18V-24M50 12V-28" stroke={colors.onBrand} strokeWidth={6} />
      </G>
    </G>
  );
}
