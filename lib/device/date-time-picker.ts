import type { ComponentType } from 'react';

export type DateTimePickerProps = {
  /** The accessible name of the picker. */
  label: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Receives `value` with its date or its time replaced, depending on `mode`. */
  onChange: (value: Date) => void;
  /** Called when the Android dialog closes without a selection. */
  onDismiss: () => void;
};

/** On Android, mounting it opens the system dialog. Elsewhere it renders inline. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
