import { getDeviceDate, getDeviceTimeZone } from '@niblick/domain';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { RADIUS, SIZE, SPACING } from '@/constants/theme';
import type { DateTimePickerProps } from '@/lib/device/date-time-picker';
import { useDeviceServices } from '@/lib/device/device-services';
import { formatInstant, formatRecordDate } from '@/lib/format/dates';
import { createThemedStyles } from '@/lib/theme';

type DateTimeFieldProps = Omit<DateTimePickerProps, 'onDismiss'> & {
  error?: string;
  style?: StyleProp<ViewStyle>;
};

/** A labelled field that edits the date or the time of `value` with the system picker. */
export function DateTimeField({ error, style, ...pickerProps }: DateTimeFieldProps): ReactElement {
  const { label, mode, value, onChange } = pickerProps;
  const styles = useStyles();
  const { DateTimePicker } = useDeviceServices();
  const [isOpen, setIsOpen] = useState(false);
  const valueText =
    mode === 'date'
      ? formatRecordDate(getDeviceDate(value), 'shortDate')
      : formatInstant(value, 'time', getDeviceTimeZone());

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function closePicker(): void {
    setIsOpen(false);
  }

  function handleDialogChange(selectedValue: Date): void {
    closePicker();
    onChange(selectedValue);
  }

  return (
    <Field label={label} error={error} style={style}>
      <AppPressable
        aria-label={`${label}: ${valueText}`}
        aria-expanded={isOpen}
        onPress={openPicker}
        style={[styles.box, error !== undefined && styles.invalid]}
      >
        <Icon name={mode === 'date' ? 'calendar' : 'clock'} size="md" color="secondaryText" />
        <AppText style={styles.value}>{valueText}</AppText>
      </AppPressable>
      {Platform.OS === 'android' ? (
        isOpen && (
          <DateTimePicker {...pickerProps} onChange={handleDialogChange} onDismiss={closePicker} />
        )
      ) : (
        <Sheet visible={isOpen} title={label} onClose={closePicker}>
          <View style={styles.picker}>
            <DateTimePicker {...pickerProps} onDismiss={closePicker} />
          </View>
          <Button label="Done" onPress={closePicker} />
        </Sheet>
      )}
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: SIZE.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    borderWidth: SIZE.border,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.error },
  value: { flexShrink: 1 },
  picker: { alignItems: 'center' },
}));
