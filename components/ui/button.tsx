import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { MAX_FONT_SCALE, OPACITY, RADIUS, SIZE, SPACING, type ColorName } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/lib/theme';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text' | 'onBrand';

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  destructive: 'error',
  text: 'primary',
  onBrand: 'brand',
};

export type ButtonProps = {
  label: string;
  /** When this returns a promise, the button shows progress and ignores presses until it settles. */
  onPress: () => unknown;
  /** Awaited before `onPress`, which is skipped on false. The button shows no progress meanwhile. */
  confirmPress?: () => Promise<boolean>;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  maxFontScale?: number;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  confirmPress,
  variant = 'primary',
  icon,
  trailingIcon,
  loading = false,
  disabled = false,
  maxFontScale = MAX_FONT_SCALE.default,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isPending, setIsPending] = useState(false);
  // State is stale until the next render, so the ref rejects a second press within the same frame.
  const isHandlingPressRef = useRef(false);
  const isBusy = loading || isPending;
  const contentColor = CONTENT_COLORS[variant];

  async function handlePress(): Promise<void> {
    if (loading || isHandlingPressRef.current) return;
    isHandlingPressRef.current = true;
    try {
      if (confirmPress && !(await confirmPress())) return;
      const result = onPress();
      if (result instanceof Promise) {
        setIsPending(true);
        await result;
      }
    } finally {
      isHandlingPressRef.current = false;
      setIsPending(false);
    }
  }

  return (
    <AppPressable
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => void handlePress()}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!isBusy && icon && <Icon name={icon} size="md" color={contentColor} />}
      <AppText
        variant="listTitle"
        color={contentColor}
        align="center"
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size="md" color={contentColor} />}
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: SIZE.button,
    minWidth: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: SIZE.border, borderColor: colors.outline },
  destructive: { borderWidth: SIZE.border, borderColor: colors.error },
  text: { minHeight: SIZE.touchTarget, paddingHorizontal: 0 },
  onBrand: { paddingHorizontal: SPACING.gutter, backgroundColor: colors.onBrand },
  disabled: { opacity: OPACITY.disabled },
  label: { flexShrink: 1 },
}));
