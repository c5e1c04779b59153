import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { MAX_FONT_SCALE, SIZE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

type TabStripProps<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Underlined tabs for a Screen's header, below the TabHeader. It includes the page gutter. */
export function TabStrip<Value extends string>({
  options,
  value,
  onChange,
}: TabStripProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View>
      <View style={styles.rule} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" style={styles.tabs}>
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <AppPressable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                style={[styles.tab, isSelected && styles.selected]}
              >
                <AppText
                  variant="listTitle"
                  align="center"
                  color={isSelected ? 'text' : 'tertiaryText'}
                  maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
                >
                  {option.label}
                </AppText>
              </AppPressable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rule: {
    position: 'absolute',
    bottom: 0,
    left: SPACING.gutter,
    right: SPACING.gutter,
    height: SIZE.border,
    backgroundColor: colors.divider,
  },
  tabs: { flexDirection: 'row', gap: SPACING.lg, paddingHorizontal: SPACING.gutter },
  tab: {
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    justifyContent: 'center',
    borderBottomWidth: 2 * SIZE.border,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.primary },
}));
