import { format } from 'date-fns/format';
import type { ChangeEvent, ReactElement } from 'react';

import { RADIUS, SIZE, SPACING, TYPOGRAPHY } from '@/constants/theme';
import type { DateTimePickerProps } from '@/lib/device/date-time-picker';
import { useTheme } from '@/lib/theme';

const INPUT_FORMAT_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' };
/** Without a maximum, a date input accepts six-digit years, which Date cannot parse. */
const LATEST_DATE = new Date(9999, 11, 31);

export function BrowserDateTimePicker({
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const inputFormat = INPUT_FORMAT_BY_MODE[mode];

  function formatLimit(limit: Date | undefined): string | undefined {
    return limit && mode === 'date' ? format(limit, inputFormat) : undefined;
  }

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const dateText = mode === 'date' ? target.value : format(value, INPUT_FORMAT_BY_MODE.date);
    const timeText = mode === 'time' ? target.value : format(value, INPUT_FORMAT_BY_MODE.time);
    if (target.validity.valid) onChange(new Date(`${dateText}T${timeText}`));
  }

  return (
    <input
      required
      aria-label={label}
      type={mode}
      defaultValue={format(value, inputFormat)}
      min={formatLimit(minimumDate)}
      max={formatLimit(maximumDate ?? LATEST_DATE)}
      onChange={handleChange}
      style={{
        alignSelf: 'stretch',
        padding: SPACING.lg,
        border: `${SIZE.border}px solid ${colors.outline}`,
        borderRadius: RADIUS.md,
        outlineColor: colors.primary,
        background: colors.card,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        fontFamily: TYPOGRAPHY.metricSmall.fontFamily,
        fontSize: TYPOGRAPHY.metricSmall.fontSize,
      }}
    />
  );
}
