import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

/** The page's width on the narrowest phone. */
const MAX_CHIP_WIDTH = 280;

type ChipProps = {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** `radio` picks one of a set, `checkbox` toggles, and `button` runs an action. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  'aria-label'?: string;
};

export function Chip({
  label,
  onPress,
  selected = false,
  role = 'radio',
  icon,
  'aria-label': accessibleName = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const contentColor = selected ? 'onPrimary' : 'text';

  return (
    <AppPressable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size="sm" color={contentColor} />}
        <AppText
          variant="chip"
          color={contentColor}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </AppPressable>
  );
}

type ChipRowProps = {
  /** Wraps onto more lines instead of scrolling. */
  wrap?: boolean;
  /** Pass false when the parent has no page gutter for the row to extend into. */
  bleed?: boolean;
  children: ReactNode;
};

/** A row of Chips that scrolls from one edge of the screen to the other. */
export function ChipRow({ wrap = false, bleed = true, children }: ChipRowProps): ReactElement {
  const styles = useStyles();

  if (wrap) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, bleed && styles.bleed]}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: {
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    justifyContent: 'center',
  },
  chip: {
    maxWidth: MAX_CHIP_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.full,
    borderWidth: SIZE.border,
    borderColor: colors.outline,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1, paddingHorizontal: SPACING.xxs },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  scrollView: { flexGrow: 0, flexShrink: 0 },
  bleed: { marginHorizontal: -SPACING.gutter },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
}));
