import type { ReactElement, ReactNode } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Field } from '@/components/ui/field';
import { RADIUS, SIZE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

type TileContent = {
  label: string;
  /** A tile with a description takes a whole row. Other tiles share a row in threes. */
  description?: string;
  illustration: ReactNode;
};

type FormTileFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> = {
  control: Control<Values, unknown, Output>;
  name: Name;
  label: string;
  hint?: string;
  options: (TileContent & { value: FieldPathValue<Values, Name> })[];
};

/** A choice of one of the illustrated `options`, bound to a field of a react-hook-form form. */
export function FormTileField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  label,
  hint,
  options,
}: FormTileFieldProps<Values, Name, Output>): ReactElement {
  const styles = useStyles();
  const { field } = useController({ control, name });

  return (
    <Field label={label} hint={hint}>
      <View style={styles.grid}>
        {options.map(({ value, ...content }) => (
          <Tile
            key={String(value)}
            {...content}
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </View>
    </Field>
  );
}

type TileProps = TileContent & { isSelected: boolean; onPress: () => void };

function Tile({ label, description, illustration, isSelected, onPress }: TileProps): ReactElement {
  const styles = useStyles();
  const hasDescription = description !== undefined;

  return (
    <AppPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={onPress}
      style={[
        styles.tile,
        hasDescription ? styles.wide : styles.narrow,
        isSelected && styles.selected,
      ]}
    >
      {illustration}
      <View style={styles.text}>
        <AppText variant="listTitle" color={isSelected ? 'onPrimary' : 'text'}>
          {label}
        </AppText>
        {hasDescription && (
          <AppText variant="detail" color={isSelected ? 'onPrimary' : 'secondaryText'}>
            {description}
          </AppText>
        )}
      </View>
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
  },
  tile: {
    alignItems: 'center',
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: SIZE.border,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  narrow: { minWidth: '31.5%', gap: SPACING.xs, paddingHorizontal: 0 },
  wide: { width: '100%', flexDirection: 'row', gap: SPACING.md },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  text: { flexShrink: 1 },
}));
