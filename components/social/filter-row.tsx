import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/chip';
import { SPACING } from '@/constants/theme';

type FilterRowProps<Value> = {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onPress: (value: Value) => void;
  /** `checkbox` is for a filter that a second press clears. */
  chipRole?: 'radio' | 'checkbox';
};

/** The Chips between the tab strip and a PagedList. */
export function FilterRow<Value extends string>({
  options,
  selectedValue,
  onPress,
  chipRole = 'radio',
}: FilterRowProps<Value>): ReactElement {
  return (
    <View style={styles.row}>
      <ChipRow bleed={false}>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role={chipRole}
            label={label}
            selected={value === selectedValue}
            onPress={() => onPress(value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs } });
