import { REPORT_REASON_LABELS, REPORT_REASONS, type ReportReason } from '@niblick/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { RADIUS, SIZE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

const RADIO_SIZE = 22;
const CHECKED_BORDER_WIDTH = 7;

type ReportReasonPickerProps = {
  value: ReportReason | undefined;
  onChange: (reason: ReportReason) => void;
};

export function ReportReasonPicker({ value, onChange }: ReportReasonPickerProps): ReactElement {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label="Reason">
      {REPORT_REASONS.map((reason) => (
        <AppPressable
          key={reason}
          role="radio"
          aria-checked={reason === value}
          onPress={() => onChange(reason)}
          style={styles.row}
        >
          <View style={[styles.radio, reason === value && styles.checked]} />
          <AppText style={styles.label}>{REPORT_REASON_LABELS[reason]}</AppText>
        </AppPressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { minHeight: SIZE.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  radio: {
    width: RADIO_SIZE,
    height: RADIO_SIZE,
    borderRadius: RADIUS.full,
    borderWidth: SIZE.border,
    borderColor: colors.outline,
  },
  checked: { borderWidth: CHECKED_BORDER_WIDTH, borderColor: colors.primary },
  label: { flex: 1 },
}));
