import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { AppText } from '@/components/ui/app-text';
import { useTheme } from '@/lib/theme';

const RING_WIDTH = 5;
const REGULAR_SIZE = 76;
const COMPACT_SIZE = 60;

type ProgressRingProps = { scoredHoleCount: number; holeCount: number; isCompact: boolean };

export const ProgressRing = memo(function ProgressRing({
  scoredHoleCount,
  holeCount,
  isCompact,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Holes scored"
      aria-valuemin={0}
      aria-valuemax={holeCount}
      aria-valuenow={scoredHoleCount}
      aria-valuetext={`${scoredHoleCount} of ${holeCount}`}
    >
      <CircularProgress
        size={isCompact ? COMPACT_SIZE : REGULAR_SIZE}
        width={RING_WIDTH}
        fill={(100 * scoredHoleCount) / holeCount}
        rotation={0}
        lineCap="round"
        tintColor={colors.primary}
        backgroundColor={colors.divider}
      >
        {() => (
          <AppText
            variant={isCompact ? 'numeral' : 'listTitle'}
            allowFontScaling={false}
          >{`${scoredHoleCount}/${holeCount}`}</AppText>
        )}
      </CircularProgress>
    </View>
  );
});
