import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';

/** A quiet line under a figure or chart. */
export function Footnote({ children }: { children: ReactNode }): ReactElement {
  return (
    <AppText variant="detail" color="secondaryText" style={styles.footnote}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ footnote: { marginTop: SPACING.md } });
