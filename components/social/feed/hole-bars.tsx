import { FULL_ROUND_HOLE_COUNT, type HoleResult } from '@niblick/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

const PAR_BAR_HEIGHT = 8;
const HEIGHT_PER_STROKE = 6;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 26;

/** The shape of a round: each hole's strokes under a bar that grows with its score to par. */
export function HoleBars({ holes }: { holes: HoleResult[] }): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.row}>
      {holes.map(({ number, par, strokes }) => (
        <View key={number} style={styles.column}>
          {strokes !== null && (
            <View
              style={[
                styles.bar,
                strokes < par && styles.underPar,
                strokes > par && styles.overPar,
                {
                  height: Math.max(
                    MIN_BAR_HEIGHT,
                    PAR_BAR_HEIGHT + (strokes - par) * HEIGHT_PER_STROKE,
                  ),
                },
              ]}
            />
          )}
          <AppText variant="tabLabel" color="tertiaryText" align="center" allowFontScaling={false}>
            {strokes ?? '·'}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { width: `${100 / FULL_ROUND_HOLE_COUNT}%`, gap: SPACING.xxs },
  bar: {
    maxHeight: MAX_BAR_HEIGHT,
    marginHorizontal: SPACING.xxs,
    borderRadius: SPACING.xxs,
    backgroundColor: colors.primary,
  },
  underPar: { backgroundColor: colors.bestBarFront },
  overPar: { backgroundColor: colors.primaryMuted },
}));
