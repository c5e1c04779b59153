import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { useProfile } from '@/lib/data/profile';
import { formatCount, formatInteger } from '@/lib/format/text';

export function PointsBalance(): ReactElement {
  const { points } = useProfile();

  return (
    <View
      accessible
      role="group"
      aria-label={`You have ${formatCount(points, 'point')}`}
      style={styles.balance}
    >
      <Icon name="coins" size="md" color="highlight" />
      <AppText variant="heading" color="highlight" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {formatInteger(points)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  balance: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginRight: SPACING.md },
});
