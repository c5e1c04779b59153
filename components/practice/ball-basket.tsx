import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/lib/theme';

const BALL_RADIUS = 7;
const BALL_CENTERS = [
  { x: -14, y: -54 },
  { x: 14, y: -54 },
  { x: -21, y: -44 },
  { x: -7, y: -45 },
  { x: 7, y: -45 },
  { x: 21, y: -44 },
  { x: -36, y: 8 },
];

/** A basket of range balls that stands at the origin of the enclosing Svg. */
export function BallBasket(): ReactElement {
  const { colors } = useTheme();

  return (
    <G
      transform="translate(0 10)"
      stroke={colors.brand}
      strokeWidth={1.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle cy={-57} r={BALL_RADIUS} fill={colors.onBrand} />
      {BALL_CENTERS.map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={BALL_RADIUS} fill={colors.onBrand} />
      ))}
      <Path d="M-29 -38H29L20 6Q0 11 -20 6Z" fill={colors.flag} />
      <Path d="M-15 -38L-10 8M0 -38V8M15 -38L10 8M-25 -22H25M-22 -8H22" fill="none" />
      <Path d="M-30 -42H30A3 3 0 0 1 30 -36H-30A3 3 0 0 1 -30 -42Z" fill={colors.flag} />
    </G>
  );
}
