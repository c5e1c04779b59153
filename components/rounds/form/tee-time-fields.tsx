import { getDeviceTimeZone } from '@niblick/domain';
import { endOfToday } from 'date-fns/endOfToday';
import { startOfToday } from 'date-fns/startOfToday';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { BookingForm, RoundFormMode } from '@/components/rounds/form/booking-form';
import { DateTimeField } from '@/components/ui/date-time-field';
import { SPACING } from '@/constants/theme';
import { transposeToDeviceZone } from '@/lib/format/dates';

export function TeeTimeFields({
  form,
  mode,
}: {
  form: BookingForm;
  mode: RoundFormMode;
}): ReactElement {
  const [teeTime, timeZone] = useWatch({ control: form.control, name: ['teeTime', 'timeZone'] });
  // The picker works in the device's zone, which can differ from the zone of the booking.
  const pickerValue = transposeToDeviceZone(teeTime, timeZone);
  const { errors } = useFormState({ control: form.control, name: 'teeTime' });

  function handleChange(value: Date): void {
    form.setValue('teeTime', value.toISOString(), { shouldDirty: true, shouldValidate: true });
    form.setValue('timeZone', getDeviceTimeZone());
  }

  return (
    <View style={styles.row}>
      <DateTimeField
        label="Date"
        mode="date"
        value={pickerValue}
        minimumDate={mode === 'book' ? startOfToday() : undefined}
        maximumDate={mode === 'past' ? endOfToday() : undefined}
        error={errors.teeTime?.message}
        onChange={handleChange}
        style={styles.field}
      />
      <DateTimeField
        label="Tee time"
        mode="time"
        value={pickerValue}
        onChange={handleChange}
        style={styles.field}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  field: { flexGrow: 1 },
});
