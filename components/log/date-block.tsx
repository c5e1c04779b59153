import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { formatCalendarDate } from '@/lib/format/dates';

const MIN_WIDTH = 38;

/** The day above its month, at the start of a list row. */
export function DateBlock({ calendarDate }: { calendarDate: string }): ReactElement {
  return (
    <View style={styles.block}>
      <AppText variant="heading">{formatCalendarDate(calendarDate, 'day')}</AppText>
      <AppText variant="label" color="tertiaryText">
        {formatCalendarDate(calendarDate, 'shortMonth')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ block: { minWidth: MIN_WIDTH, alignItems: 'center' } });
