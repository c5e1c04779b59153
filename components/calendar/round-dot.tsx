import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

const DOT_DIAMETER = 9;
const RING_WIDTH = 3;

/** Green for a played round and blue for a booked one, which is also hollow for colour-blind users. */
export function RoundDot({ isPlayed }: { isPlayed: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.dot, isPlayed ? styles.played : styles.booked]} />;
}

const useStyles = createThemedStyles((colors) => ({
  dot: { width: DOT_DIAMETER, height: DOT_DIAMETER, borderRadius: RADIUS.full },
  played: { backgroundColor: colors.primary },
  booked: { borderWidth: RING_WIDTH, borderColor: colors.booked },
}));
