import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { z } from 'zod';

import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { RADIUS, SIZE, SPACING } from '@/constants/theme';
import { playLightHaptic } from '@/lib/haptics';
import { createThemedStyles, useTheme } from '@/lib/theme';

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
  const styles = useStyles();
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
            color={colors.onPrimary}
            style={[styles.button, styles.progress]}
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

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  input: { flex: 1 },
  button: { width: SIZE.input, height: SIZE.input },
  progress: { borderRadius: RADIUS.md, backgroundColor: colors.primary },
}));
