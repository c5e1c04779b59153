import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { Field } from '@/components/ui/field';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/lib/theme';

const MAX_MULTILINE_HEIGHT = 160;

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Uses `label` as the accessible name only. */
  hideLabel?: boolean;
  labelAction?: ReactNode;
  hint?: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

/** A labelled text input. With `secureTextEntry` it has a button that reveals the text. */
export function TextField({
  label,
  hideLabel = false,
  labelAction,
  hint,
  error,
  icon,
  trailing,
  containerStyle,
  secureTextEntry = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field
      label={hideLabel ? undefined : label}
      labelAction={labelAction}
      hint={hint}
      error={error}
      style={containerStyle}
    >
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size="md" color="secondaryText" />
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE.default}
          placeholderTextColor={colors.tertiaryText}
          cursorColor={colors.primary}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            color="secondaryText"
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
        {trailing !== undefined && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.md,
    borderWidth: SIZE.border,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: SIZE.border,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.input - 2 * SIZE.border,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md + SPACING.xxs,
    // A line height would push single-line text off centre on iOS.
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { maxHeight: MAX_MULTILINE_HEIGHT, textAlignVertical: 'top' },
  icon: { marginLeft: SPACING.lg, marginRight: -SPACING.sm },
  revealButton: { marginRight: SPACING.xs },
  trailing: { marginRight: SPACING.md },
}));
