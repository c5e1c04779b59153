import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { type ColorName, MAX_FONT_SCALE, OPACITY, RADIUS, SIZE, SPACING } from '@/constants/theme';
import { playLightHaptic } from '@/lib/haptics';
import { useTheme } from '@/lib/theme';

const TONES = {
  neutral: { background: 'mediaControl', icon: 'onMedia' },
  primary: { background: 'onMedia', icon: 'brand' },
  destructive: { background: 'mediaDestructive', icon: 'onMedia' },
} satisfies Record<string, { background: ColorName; icon: ColorName }>;

type CallControlProps = {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  tone?: keyof typeof TONES;
  /** Makes the control a switch. */
  checked?: boolean;
  disabled?: boolean;
  isLarge?: boolean;
};

/** A round, labelled button for a dark surface. */
export function CallControl({
  icon,
  label,
  onPress,
  checked,
  tone = checked ? 'primary' : 'neutral',
  disabled = false,
  isLarge = false,
}: CallControlProps): ReactElement {
  const { colors } = useTheme();
  const diameter = isLarge ? SIZE.stepperButton : SIZE.button;
  const backgroundColor = colors[TONES[tone].background];

  function handlePress(): void {
    playLightHaptic();
    onPress();
  }

  return (
    <AppPressable
      role={checked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.control, disabled && styles.disabled]}
    >
      <View style={[styles.disc, { width: diameter, height: diameter, backgroundColor }]}>
        <Icon name={icon} size={isLarge ? 'xl' : 'lg'} color={TONES[tone].icon} />
      </View>
      <AppText
        variant={isLarge ? 'listTitle' : 'chip'}
        color="onMedia"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

export function CallControlRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  control: { flex: 1, alignItems: 'center', gap: SPACING.sm },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  disabled: { opacity: OPACITY.disabled },
});
