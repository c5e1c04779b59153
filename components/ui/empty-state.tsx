import { memo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { ContourRings, Flagstick } from '@/components/ui/contour-motif';
import { StateLayout } from '@/components/ui/state-layout';
import { buildContourPath } from '@/lib/contour';
import { useTheme } from '@/lib/theme';

const MAX_ILLUSTRATION_HEIGHT = 184;
const ILLUSTRATION_WINDOW_FRACTION = 0.22;
const EMBLEM_SCALE = 1.4;

type EmptyStateProps = {
  title: string;
  message?: string;
  /** SVG content that replaces the flag. */
  emblem?: ReactElement;
  /** The next actions, usually a Button. */
  children?: ReactNode;
};

export function EmptyState({ emblem, ...layoutProps }: EmptyStateProps): ReactElement {
  return <StateLayout illustration={<GreenIllustration emblem={emblem} />} {...layoutProps} />;
}

const GreenIllustration = memo(function GreenIllustration({
  emblem,
}: {
  emblem?: ReactElement;
}): ReactElement {
  const { colors } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const height = Math.min(MAX_ILLUSTRATION_HEIGHT, windowHeight * ILLUSTRATION_WINDOW_FRACTION);

  return (
    <Svg aria-hidden width="100%" height={height} viewBox="-150 -110 300 184">
      <Path d={buildContourPath(104)} fill={colors.primaryContainer} />
      <ContourRings ringCount={6} spacing={22} color={colors.primary} />
      {emblem ? (
        <G transform={`scale(${EMBLEM_SCALE})`}>{emblem}</G>
      ) : (
        <Flagstick
          height={104}
          poleColor={colors.primary}
          flagColor={colors.primary}
          cupColor={colors.brandShadow}
        />
      )}
    </Svg>
  );
});
