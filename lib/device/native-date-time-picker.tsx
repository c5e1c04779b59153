import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DateTimePicker, DateTimePickerProps } from '@/lib/device/date-time-picker';
import { useTheme } from '@/lib/theme';

function IosPicker({ label, onChange, ...pickerProps }: DateTimePickerProps): ReactElement {
  const { colors } = useTheme();

  return (
    <SystemPicker
      {...pickerProps}
      accessibilityLabel={label}
      display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
      accentColor={colors.primary}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Uses the imperative API, because the library's component resets the selection on each render. */
function AndroidPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onDismiss,
}: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onDismiss,
      onValueChange: (_event, date) => onChange(date),
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const NativeDateTimePicker: DateTimePicker =
  Platform.OS === 'android' ? AndroidPicker : IosPicker;
