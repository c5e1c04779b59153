import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/lib/use-announcement';

type FieldProps = {
  label?: string;
  /** A control at the end of the label's line, such as a text Button. */
  labelAction?: ReactNode;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Puts a label above a form control, and its error or hint below. */
export function Field({
  label,
  labelAction,
  hint,
  error,
  style,
  children,
}: FieldProps): ReactElement {
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      {label !== undefined && (
        <View style={styles.labelRow}>
          <AppText variant="label" color="tertiaryText" style={styles.label}>
            {label}
          </AppText>
          {labelAction}
        </View>
      )}
      {children}
      {error !== undefined && (
        <AppText role="alert" variant="detail" color="error">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="detail" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACING.sm,
  },
  label: { flexGrow: 1, flexShrink: 1, paddingBottom: SPACING.xxs },
});
