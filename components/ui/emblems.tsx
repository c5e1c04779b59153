import type { ReactElement, ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/lib/theme';

// An emblem is SVG content that stands on the origin of a GreenIllustration, at most 76 units high.

const DOTTED_DASH_ARRAY = '0.1 4.5';
const SCORE_DIGITS_PATH =
  'M-27 -29V-39L-33 -32H-25M-8 -39H-2L-5.5 -35C0 -35 -1 -26 -8 -30M22 -39H17L16 -35C24 -37 24 -26 16 -30';

/** Gives its shapes an ink outline and a paper fill, unless they set their own. */
function OutlinedGroup({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();

  return (
    <G
      fill={colors.onBrand}
      stroke={colors.brand}
      strokeWidth={1.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {children}
    </G>
  );
}

export function FlagEmblem({ hasBall = true }: { hasBall?: boolean }): ReactElement {
  const { colors } = useTheme();

  return (
    <OutlinedGroup>
      <Ellipse rx={5} ry={2} fill={colors.brandShadow} stroke="none" />
      <Path d="M0 -73L33 -62.5L0 -52Z" fill={colors.flag} />
      <Path d="M0 0V-75" stroke={colors.primary} strokeWidth={2} />
      {hasBall && <Circle cx={-24} cy={8} r={4.5} />}
    </OutlinedGroup>
  );
}

export function ScorecardEmblem(): ReactElement {
  const { colors } = useTheme();

  return (
    <OutlinedGroup>
      <G transform="rotate(-6)">
        <Rect x={-41} y={-62} width={72} height={74} rx={4} />
        <Path d="M-41 -48V-58Q-41 -62 -37 -62H27Q31 -62 31 -58V-48Z" fill={colors.barFront} />
        <Path d="M-41 -20H31M-41 -4H31M-17 -48V12M7 -48V12" strokeWidth={0.75} />
        <Circle cx={-5} cy={-34} r={9} fill={colors.flag} strokeWidth={1} />
        <Path d={SCORE_DIGITS_PATH} fill="none" />
      </G>
      <G transform="translate(36 20) rotate(16)">
        <Path d="M-4 -12V-56Q0 -59 4 -56V-12Z" fill={colors.flag} />
        <Path d="M-4 -12H4L0 0ZM-1 -3H1" />
      </G>
    </OutlinedGroup>
  );
}

export function GolfBagEmblem(): ReactElement {
  const { colors } = useTheme();

  return (
    <OutlinedGroup>
      <Path d="M14 -24L36 14M14 -24L27 19" stroke={colors.primary} strokeWidth={2} />
      <G transform="translate(-8 18) rotate(11)">
        <Path d="M-7 -58L-10 -75M0 -58V-86M7 -58L10 -74" stroke={colors.primary} strokeWidth={2} />
        <Path d="M1 -82V-88Q0 -94 -9 -94Q-19 -94 -19 -88Q-18 -82 1 -82Z" fill={colors.flag} />
        <Path d="M-9 -71L-10 -77L-23 -76Q-27 -72 -23 -67ZM9 -72L10 -79L23 -82Q28 -78 24 -72Z" />
        <Path d="M-13 -50C-36 -50 -34 -26 -20 -22" fill="none" stroke={colors.primary} />
        <Path d="M-12 -33Q-22 -32 -22 -24V-11Q-22 -6 -12 -6Z" fill={colors.flag} />
        <Path d="M-14 -54H14L12 -2Q0 3 -12 -2Z" fill={colors.barFront} />
        <Path d="M-15 -60Q0 -57 15 -60V-53Q0 -50 -15 -53ZM-12.3 -9Q0 -5 12.3 -9L12 -2Q0 3 -12 -2Z" />
        <Circle cy={-35} r={5.5} />
      </G>
    </OutlinedGroup>
  );
}

export function MagnifierEmblem(): ReactElement {
  const { colors } = useTheme();

  return (
    <OutlinedGroup>
      <G transform="translate(-10 -36) rotate(-42)">
        <Rect x={-2.5} y={30} width={5} height={12} />
        <Rect x={-5} y={40} width={10} height={34} rx={5} fill={colors.flag} />
        <Circle r={32} fill={colors.flag} />
        <Circle r={26} fill={colors.barFront} />
        <Circle r={17} />
        <Path
          d="M0 11h0.1M-6.5 9h0.1M6.5 9h0.1M-3.5 4h0.1M3.5 4h0.1M-11 3h0.1M11 3h0.1"
          strokeWidth={2.2}
        />
      </G>
    </OutlinedGroup>
  );
}

export function BarChartEmblem(): ReactElement {
  const { colors } = useTheme();

  return (
    <OutlinedGroup>
      <Path d="M-44 -10h20v22h-20ZM-15 -24h20v39h-20Z" fill={colors.barFront} />
      <Path d="M-24 -10l7 -6v22l-7 6ZM5 -24l7 -6v39l-7 6Z" fill={colors.barSide} />
      <Path d="M14 -38h20v56h-20ZM27 -74l20 6.5l-20 6.5Z" fill={colors.flag} />
      <Path d="M34 -38l7 -6v56l-7 6Z" fill={colors.bestBarSide} />
      <Path d="M-44 -10l7 -6h20l-7 6ZM-15 -24l7 -6h20l-7 6ZM14 -38l7 -6h20l-7 6Z" />
      <Path d="M27 -41V-75" stroke={colors.primary} />
    </OutlinedGroup>
  );
}

export function SpeechBubblesEmblem(): ReactElement {
  const { colors } = useTheme();

  return (
    <OutlinedGroup>
      <Path
        d="M-38 -68H6Q18 -68 18 -56V-40Q18 -28 6 -28H-26L-40 -15V-28Q-50 -30 -50 -40V-56Q-50 -68 -38 -68Z"
        fill={colors.barFront}
      />
      <Path d="M-31 -49h0.1M-16 -49h0.1M-1 -49h0.1" stroke={colors.onBrand} strokeWidth={9} />
      <Path
        d="M2 -36H38Q50 -36 50 -24V-12Q50 -2 40 0V13L26 0H2Q-10 0 -10 -12V-24Q-10 -36 2 -36Z"
        fill={colors.flag}
      />
      <Path d="M14 -8V-29L30 -23.5L14 -18" />
    </OutlinedGroup>
  );
}

export function GolfCartEmblem(): ReactElement {
  const { colors } = useTheme();

  return (
    <OutlinedGroup>
      <Path d="M-38 -18L-35 -60M29 -16L20 -60" stroke={colors.primary} strokeWidth={2} />
      <Path d="M-30 -14V-26Q-30 -35 -20 -35T-10 -26V-14Z" />
      <Path d="M-7 -14V-26Q-7 -35 3 -35T13 -26V-14Z" fill={colors.flag} />
      <Circle cx={-20} cy={-44} r={6.5} />
      <Circle cx={3} cy={-44} r={6.5} fill={colors.flag} />
      <Path d="M-43 -59Q-43 -67 -34 -67H17Q27 -67 30 -59Z" fill={colors.flag} />
      <Path d="M-46 6V-13Q-46 -19 -40 -19H30Q47 -17 49 -2V6Z" fill={colors.barFront} />
      <Circle cx={-27} cy={8} r={7.5} stroke={colors.barSide} strokeWidth={7} />
      <Circle cx={29} cy={8} r={7.5} stroke={colors.barSide} strokeWidth={7} />
    </OutlinedGroup>
  );
}

export function NoticeBoardEmblem(): ReactElement {
  const { colors } = useTheme();

  return (
    <OutlinedGroup>
      <Path d="M-32 -10V15M32 -10V15" stroke={colors.primary} strokeWidth={3} />
      <Rect x={-44} y={-62} width={88} height={54} rx={3} fill={colors.barFront} />
      <Path d="M-50 -60L-43 -70H43L50 -60Z" fill={colors.flag} />
      <Path d="M-36 -50L-6 -53L-3 -19L-33 -16ZM6 -52L37 -49L35 -21L4 -24Z" />
      <Path d="M-29 -41L-12 -42.7M-28.3 -34L-11.3 -35.7M-27.6 -27L-18 -28" />
      <Path d="M10 -41L17 -34L23 -38L30 -28" fill="none" />
      <Path d="M-21 -51.5h0.1M21.5 -50.5h0.1" stroke={colors.flag} strokeWidth={5} />
    </OutlinedGroup>
  );
}

export function UmbrellaEmblem(): ReactElement {
  const { colors } = useTheme();

  return (
    <OutlinedGroup>
      <G transform="translate(8 14) rotate(-12)">
        <Path d="M0 -12V-89" stroke={colors.primary} strokeWidth={2} />
        <Rect x={-2.5} y={-16} width={5} height={17} rx={2.5} fill={colors.flag} />
        <Path
          d="M-46 -48C-44 -70 -24 -83 0 -83S44 -70 46 -48Q38 -55 30 -48H-30Q-38 -55 -46 -48Z"
          fill={colors.barFront}
        />
        <Path d="M-30 -47Q-26 -76 0 -83Q26 -76 30 -47Q20 -52 11 -46H-11Q-20 -52 -30 -47Z" />
        <Path d="M-11 -45Q-11 -70 0 -83Q11 -70 11 -45Q0 -49 -11 -45Z" fill={colors.flag} />
      </G>
      <Circle cx={-18} cy={6} r={7} />
    </OutlinedGroup>
  );
}

export function BunkerEmblem(): ReactElement {
  const { colors } = useTheme();

  return (
    <OutlinedGroup>
      <Path
        d="M-52 0C-54 -16 -28 -20 -10 -14C6 -9 14 -20 34 -17C58 -13 58 8 38 14C22 19 8 12 -8 18C-28 24 -50 16 -52 0Z"
        fill={colors.flag}
      />
      <Path d="M-31 3A9 9 0 1 1 -15 3Z" />
      <Path d="M-38 4Q-23 1 -8 4" fill="none" />
      <Path d="M22 -5L44 -70" stroke={colors.barFront} strokeWidth={3} />
      <Path d="M8 -7L36 -3M8 -7l-2 7M15 -6l-2 7M22 -5l-2 7M29 -4l-2 7M36 -3l-2 7" strokeWidth={2} />
    </OutlinedGroup>
  );
}

export function EmptyTeeEmblem(): ReactElement {
  const { colors } = useTheme();

  return (
    <OutlinedGroup>
      <Path
        d="M-11 -30Q0 -26 11 -30Q10 -24 4 -19L3 3H-3L-4 -19Q-10 -24 -11 -30Z"
        fill={colors.flag}
      />
      <Circle
        cy={-52}
        r={21.2}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeDasharray={DOTTED_DASH_ARRAY}
      />
      <Path
        d="M-9 4Q-10 -2 -15 -6M-6 4Q-6 -3 -8 -9M8 4Q9 -3 14 -7"
        fill="none"
        stroke={colors.primary}
      />
    </OutlinedGroup>
  );
}

export function VideoCameraEmblem({ isOff = false }: { isOff?: boolean }): ReactElement {
  const { colors } = useTheme();

  return (
    <OutlinedGroup>
      <Path d="M0 -32L-22 12M0 -32L22 12M0 -32V20" stroke={colors.primary} strokeWidth={2} />
      <Rect x={-7} y={-38} width={14} height={8} rx={2} />
      <Path d="M22 -60L42 -70V-40L22 -50Z" fill={colors.flag} />
      <Rect x={-32} y={-73} width={56} height={36} rx={7} fill={colors.barFront} />
      <Circle cx={-4} cy={-55} r={11} />
      {isOff ? (
        <Path d="M-8.5 -59.5l9 9M0.5 -59.5l-9 9" strokeWidth={2} />
      ) : (
        <Circle cx={-4} cy={-55} r={5} fill={colors.flag} />
      )}
    </OutlinedGroup>
  );
}

/** A fence with an out-of-bounds sign. */
export function BoundaryFenceEmblem(): ReactElement {
  const { colors } = useTheme();

  return (
    <OutlinedGroup>
      <Path d="M-56 -24H56V-17H-56ZM-56 -8H56V-1H-56Z" />
      <Path d="M-49 12V-32H-40V12ZM-4.5 12V-40H4.5V12ZM40 12V-32H49V12Z" />
      <Rect x={-24} y={-68} width={48} height={32} rx={5} fill={colors.flag} />
      <Ellipse cx={-8} cy={-52} rx={6} ry={8} fill="none" strokeWidth={2.2} />
      <Path
        d="M4 -52H9C15 -52 15 -60 9 -60H4V-44H10C16 -44 16 -52 9 -52"
        fill="none"
        strokeWidth={2.2}
      />
    </OutlinedGroup>
  );
}
