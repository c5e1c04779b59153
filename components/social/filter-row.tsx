import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/ui/chip';
import { SPACING } from '@/constants/theme';

/** The Chips between the tab strip and a PagedList. */
export function FilterRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <ChipRow bleed={false}>{children}</ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs } });
