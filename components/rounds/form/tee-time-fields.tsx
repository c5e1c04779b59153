import {
  getDeviceDate,
  getDeviceInstant,
  getDeviceTeeTime,
  getDeviceTimeZone,
} from '@niblick/domain';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { BookingForm, RoundFormMode } from '@/components/rounds/form/booking-form';
import { DateTimeField } from '@/components/ui/date-time-field';
import { SPACING } from '@/constants/theme';
import { useNow } from '@/lib/use-now';

type TeeTimeFieldsProps = { form: BookingForm; mode: RoundFormMode };

export function TeeTimeFields({ form, mode }: TeeTimeFieldsProps): ReactElement {
  const today = getDeviceDate(useNow());
  const [teeTime, timeZone] = useWatch({ control: form.control, name: ['teeTime', 'timeZone'] });
  const pickerValue = getDeviceTeeTime({ teeTime, timeZone });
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
        minimumDate={mode === 'book' ? getDeviceInstant(today, '00:00') : undefined}
        maximumDate={mode === 'past' ? getDeviceInstant(today, '23:59') : undefined}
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
