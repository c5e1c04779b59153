import { RESET_CODE_LENGTH, type PasswordResetConfirmation } from '@niblick/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Field } from '@/components/ui/field';
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

type ResetCodeFieldProps = {
  control: Control<PasswordResetConfirmation>;
  labelAction: ReactNode;
  onComplete: () => void;
};

/** One cell for each digit, under an invisible input that takes typing, pasting and autofill. */
export function ResetCodeField({
  control,
  labelAction,
  onComplete,
}: ResetCodeFieldProps): ReactElement {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'code' });
  const { ref, value: code, onChange } = field;
  const [isFocused, setIsFocused] = useState(false);
  const error = fieldState.error?.message;
  const activeIndex = Math.min(code.length, RESET_CODE_LENGTH - 1);

  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, RESET_CODE_LENGTH);
    onChange(digits);
    if (digits.length === RESET_CODE_LENGTH && digits !== code) onComplete();
  }

  return (
    <Field label="Code" labelAction={labelAction} error={error}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: RESET_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                isFocused && index === activeIndex && styles.activeCell,
                error !== undefined && styles.invalidCell,
              ]}
            >
              <AppText variant="metricSmall" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
                {code[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label="Code"
          accessibilityHint={error}
          value={code}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: {
    flex: 1,
    minHeight: SIZE.input,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    borderWidth: SIZE.border,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  activeCell: { borderWidth: 2 * SIZE.border, borderColor: colors.primary },
  invalidCell: { borderColor: colors.error },
  // iOS sends no touches to a view that is fainter than this. The tiny font puts the caret after
  // the last digit wherever the tap lands.
  input: { opacity: 0.02, fontSize: 1, color: 'transparent' },
}));
