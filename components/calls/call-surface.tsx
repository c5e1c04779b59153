import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

type CallSurfaceProps = {
  /** Fills the whole screen behind `children`, which stay inside the safe area. */
  background?: ReactNode;
  children: ReactNode;
};

/** The full-screen surface of a call, which is dark in both themes. */
export function CallSurface({ background, children }: CallSurfaceProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View style={styles.surface}>
      {isFocused && <StatusBar style="light" />}
      <View style={StyleSheet.absoluteFill}>{background}</View>
      <View style={[styles.content, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: { flex: 1, overflow: 'hidden', backgroundColor: colors.brand },
  content: { flex: 1, gap: SPACING.md, padding: SPACING.lg },
}));
