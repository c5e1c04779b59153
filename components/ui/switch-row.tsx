import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { useTheme } from '@/lib/theme';

type SwitchRowProps = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  divider?: boolean;
};

export function SwitchRow({
  label,
  description,
  value,
  onChange,
  disabled,
  divider,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <ListRow
      title={label}
      subtitle={
        description !== undefined && (
          <AppText variant="detail" color="secondaryText">
            {description}
          </AppText>
        )
      }
      divider={divider}
      trailing={
        <Switch
          // Switch does not translate aria-label for its native view.
          accessibilityLabel={label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.outline, true: colors.primary }}
          thumbColor={colors.onBrand}
          ios_backgroundColor={colors.outline}
        />
      }
    />
  );
}
