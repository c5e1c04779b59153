import type { PracticeFields, PracticeFormInput } from '@niblick/domain';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/chip';
import { TextField } from '@/components/ui/text-field';
import { MAX_FONT_SCALE } from '@/constants/theme';

type PresetNumberFieldProps = {
  control: Control<PracticeFormInput, unknown, PracticeFields>;
  name: 'minutes' | 'balls';
  label: string;
  presets: string[];
};

/** A field for a whole number, with a chip for each of `presets`. */
export function PresetNumberField({
  control,
  name,
  label,
  presets,
}: PresetNumberFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  // At a large text size, the chips would leave no room to type.
  const showsPresets = useWindowDimensions().fontScale <= MAX_FONT_SCALE.compact;

  return (
    <TextField
      ref={ref}
      label={label}
      value={value}
      error={fieldState.error?.message}
      placeholder="0"
      inputMode="numeric"
      onChangeText={onChange}
      onBlur={onBlur}
      trailing={
        showsPresets && (
          <ChipRow wrap>
            {presets.map((preset) => (
              <Chip
                key={preset}
                label={preset}
                aria-label={`${preset} ${name}`}
                selected={preset === value}
                onPress={() => onChange(preset)}
              />
            ))}
          </ChipRow>
        )
      }
    />
  );
}
