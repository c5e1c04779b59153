import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SIZE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

/** A raised group, for the one part of a screen that asks for a decision. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    borderWidth: SIZE.border,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
