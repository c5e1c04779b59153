import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { RADIUS, SIZE, SPACING } from '@/constants/theme';
import { playLightHaptic } from '@/lib/haptics';
import { createThemedStyles } from '@/lib/theme';

const BOX_SIZE = 22;

type CheckboxProps = {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  style?: StyleProp<ViewStyle>;
};

export function Checkbox({ label, checked, onChange, style }: CheckboxProps): ReactElement {
  const styles = useStyles();

  function handlePress(): void {
    playLightHaptic();
    onChange(!checked);
  }

  return (
    <AppPressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={handlePress}
      style={[styles.row, style]}
    >
      <View style={[styles.box, checked && styles.checked]}>
        {checked && <Icon name="check" size="sm" color="onPrimary" />}
      </View>
      <AppText style={styles.label}>{label}</AppText>
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { minHeight: SIZE.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    borderWidth: SIZE.border,
    borderColor: colors.outline,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flex: 1 },
}));
