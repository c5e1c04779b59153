import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { z } from 'zod';

import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { SIZE, SPACING } from '@/constants/theme';
import { playLightHaptic } from '@/lib/haptics';
import { useTheme } from '@/lib/theme';

type ComposerProps = {
  /** The input's placeholder and accessible name. */
  label: string;
  submitLabel: string;
  schema: z.ZodString;
  text: string;
  onChangeText: (text: string) => void;
  /** Receives the text as `schema` parsed it. */
  onSubmit: (text: string) => void;
  isSubmitting?: boolean;
  submitError?: string;
};

/** A growing text input with a send button. Pasted text over the limit is kept, with an error. */
export function Composer({
  label,
  submitLabel,
  schema,
  text,
  onChangeText,
  onSubmit,
  isSubmitting = false,
  submitError,
}: ComposerProps): ReactElement {
  const { colors } = useTheme();
  const result = schema.safeParse(text);
  const validationError = text.trim() === '' ? undefined : result.error?.issues[0]?.message;

  function handleSubmit(): void {
    if (!result.success) return;
    playLightHaptic();
    onSubmit(result.data);
  }

  return (
    <Field error={validationError ?? submitError}>
      <View style={styles.row}>
        <TextField
          label={label}
          hideLabel
          placeholder={label}
          multiline
          readOnly={isSubmitting}
          value={text}
          onChangeText={onChangeText}
          containerStyle={styles.input}
        />
        {isSubmitting ? (
          <ActivityIndicator
            accessible
            accessibilityLabel="Sending"
            color={colors.primary}
            style={styles.button}
          />
        ) : (
          <IconButton
            icon="arrow-up"
            label={submitLabel}
            variant="filled"
            disabled={!result.success}
            onPress={handleSubmit}
            style={styles.button}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  input: { flex: 1 },
  button: { width: SIZE.input, height: SIZE.input },
});
