import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryFallback } from '@/components/ui/query-fallback';
import { SPACING } from '@/constants/theme';

/** A QueryFallback with the page gutter, in place of a SectionedList. */
export function ListFallback(props: ComponentProps<typeof QueryFallback>): ReactElement {
  return (
    <View style={styles.container}>
      <QueryFallback {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, paddingHorizontal: SPACING.gutter } });
