import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RADIUS, SIZE, type TextVariant } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

const SQUARE_RADIUS = 2;

const MARK_SIZES = {
  sm: { side: 26, ringGap: 2, textVariant: 'numeral' },
  lg: { side: SIZE.stepperButton + 8, ringGap: 4, textVariant: 'display' },
} satisfies Record<string, { side: number; ringGap: number; textVariant: TextVariant }>;

type ScoreMarkProps = {
  strokes: number | null;
  par: number;
  size?: keyof typeof MARK_SIZES;
  /** Shows a faint number without a mark, for a score that is not recorded. */
  isMuted?: boolean;
};

/** A score in a circle when under par and a square when over, doubled for two strokes or more. */
export function ScoreMark({
  strokes,
  par,
  size = 'sm',
  isMuted = false,
}: ScoreMarkProps): ReactElement {
  const styles = useStyles();
  const { side, ringGap, textVariant } = MARK_SIZES[size];
  const scoreToPar = strokes === null || isMuted ? 0 : strokes - par;
  const ringStyle = [StyleSheet.absoluteFill, scoreToPar < 0 ? styles.circle : styles.square];

  return (
    <View style={[styles.mark, { width: side }]}>
      {Math.abs(scoreToPar) >= 1 && <View style={[ringStyle, { margin: ringGap }]} />}
      {Math.abs(scoreToPar) >= 2 && <View style={ringStyle} />}
      <AppText variant={textVariant} color={isMuted ? 'outline' : 'text'} allowFontScaling={false}>
        {strokes ?? '·'}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: { maxWidth: '100%', aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
  circle: { borderWidth: SIZE.border, borderRadius: RADIUS.full, borderColor: colors.primary },
  square: { borderWidth: SIZE.border, borderRadius: SQUARE_RADIUS, borderColor: colors.outline },
}));
