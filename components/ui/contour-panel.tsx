import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { ContourRings, Flagstick } from '@/components/ui/contour-motif';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/lib/theme';

/** The right margin that keeps text off the flag in a card's corner. */
export const FLAG_CLEARANCE = 64;

type ContourPanelProps = {
  /** `card` is rounded, with the green in its corner; `hero` is square, and the green fills it. */
  variant?: 'card' | 'hero';
  /** SVG content that replaces the flag of a card. */
  emblem?: ReactElement;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The brand surface. Text on it uses the `onBrand` and `onBrandSecondary` colours. */
export function ContourPanel({
  variant = 'card',
  emblem,
  style,
  children,
}: ContourPanelProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.panel, styles[variant], style]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.artwork]}>
        {variant === 'card' ? <CardArtwork emblem={emblem} /> : <HeroArtwork />}
      </View>
      {children}
    </View>
  );
}

const CardArtwork = memo(function CardArtwork({ emblem }: { emblem?: ReactElement }): ReactElement {
  const { colors } = useTheme();

  return (
    <Svg width={230} height={150} viewBox="-182 -98 230 150">
      <ContourRings ringCount={9} spacing={17} color={colors.onBrandSecondary} />
      {emblem ?? <Flagstick height={70} />}
    </Svg>
  );
});

const HeroArtwork = memo(function HeroArtwork(): ReactElement {
  const { colors } = useTheme();

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="-250 -205 390 400"
      preserveAspectRatio="xMidYMid slice"
    >
      <ContourRings ringCount={15} spacing={24} color={colors.onBrandSecondary} />
      <Path
        d="M-250 26Q-110 -190 -21 2"
        fill="none"
        stroke={colors.onBrand}
        strokeWidth={2}
        strokeDasharray="0.5 7"
        strokeLinecap="round"
      />
      <Circle cx={-21} cy={2} r={4} fill={colors.onBrand} />
      <Flagstick height={92} />
    </Svg>
  );
});

const useStyles = createThemedStyles((colors) => ({
  panel: { backgroundColor: colors.brand, overflow: 'hidden', padding: SPACING.gutter },
  card: { borderRadius: RADIUS.lg },
  hero: { justifyContent: 'flex-end' },
  artwork: { alignItems: 'flex-end', justifyContent: 'flex-end', pointerEvents: 'none' },
}));
