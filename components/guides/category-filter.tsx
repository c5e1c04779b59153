import { GUIDE_CATEGORIES, type GuideCategory } from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/chip';
import { SPACING } from '@/constants/theme';
import { GUIDE_CATEGORY_LABELS } from '@/lib/format/guide';

type CategoryFilterProps = {
  /** null selects every category. */
  value: GuideCategory | null;
  onChange: (category: GuideCategory | null) => void;
};

export function CategoryFilter({ value, onChange }: CategoryFilterProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Category" style={styles.filter}>
      <ChipRow bleed={false}>
        <Chip label="All" selected={value === null} onPress={() => onChange(null)} />
        {GUIDE_CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={GUIDE_CATEGORY_LABELS[category]}
            selected={value === category}
            onPress={() => onChange(category)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ filter: { paddingBottom: SPACING.xs } });
