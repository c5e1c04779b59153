import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';

/** The opening of a record's detail screen. */
export function RecordTitle({ kicker, title }: { kicker: string; title: string }): ReactElement {
  return (
    <View style={styles.container}>
      <AppText variant="label" color="tertiaryText">
        {kicker}
      </AppText>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.xxs, paddingVertical: SPACING.xs } });
