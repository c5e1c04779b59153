import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

/** A tinted disc around a decorative icon or drawing. */
export function Medallion({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.disc}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.full,
    backgroundColor: colors.primaryContainer,
  },
}));
