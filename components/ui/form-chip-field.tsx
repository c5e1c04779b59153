import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { Chip, ChipRow } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';

type FormChipFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> = {
  control: Control<Values, unknown, Output>;
  name: Name;
  label: string;
  hint?: string;
  options: { value: FieldPathValue<Values, Name>; label: string }[];
};

/** A choice of one of `options`, bound to a field of a react-hook-form form. */
export function FormChipField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  label,
  hint,
  options,
}: FormChipFieldProps<Values, Name, Output>): ReactElement {
  const { field } = useController({ control, name });

  return (
    <Field label={label} hint={hint}>
      <ChipRow wrap>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            selected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
