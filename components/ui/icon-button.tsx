import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { Icon, type IconName } from '@/components/ui/icon';
import { OPACITY, RADIUS, SIZE, type ColorName } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

type IconButtonVariant = 'plain' | 'outlined' | 'filled';

const ICON_COLORS: Record<IconButtonVariant, ColorName> = {
  plain: 'primary',
  outlined: 'text',
  filled: 'onPrimary',
};

type IconButtonProps = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = ICON_COLORS[variant],
  disabled = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <AppPressable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
    >
      <Icon name={icon} color={color} />
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: SIZE.button,
    height: SIZE.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  plain: { width: SIZE.touchTarget, height: SIZE.touchTarget },
  outlined: { borderWidth: SIZE.border, borderColor: colors.outline },
  filled: { backgroundColor: colors.primary },
  disabled: { opacity: OPACITY.disabled },
}));
