import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SIZE, SPACING, type ColorName } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

type ListRowProps = {
  title: string;
  titleColor?: ColorName;
  /** A string takes the detail style; an element is rendered as it is. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. Pass null for nothing. */
  trailing?: ReactNode;
  divider?: boolean;
  onPress?: () => void;
  'aria-label'?: string;
};

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  divider = true,
  onPress,
  'aria-label': accessibleName,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const rowStyle = [styles.row, divider && styles.divider];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="listTitle" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {typeof subtitle === 'string' ? (
          <AppText variant="detail" color="secondaryText" numberOfLines={4}>
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <AppPressable aria-label={accessibleName} onPress={() => onPress()} style={rowStyle}>
      {content}
      {trailing === undefined && <Icon name="chevron-right" size="md" color="secondaryText" />}
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  divider: { borderBottomWidth: SIZE.border, borderBottomColor: colors.divider },
  text: { flex: 1 },
}));
