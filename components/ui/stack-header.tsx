import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button, type ButtonProps } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { MAX_FONT_SCALE, SIZE, SPACING } from '@/constants/theme';

/** Both sides have the same minimum width, which centres the title. */
const SIDE_MIN_WIDTH = 2 * SIZE.touchTarget;

type StackHeaderProps = {
  title: string;
  leading?: 'back' | 'close';
  /** IconButtons or a HeaderTextButton. */
  action?: ReactNode;
};

export function StackHeader({ title, leading = 'back', action }: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  const isBack = leading === 'back';

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={isBack ? 'chevron-left' : 'x'}
          label={isBack ? 'Back' : 'Close'}
          color="text"
          onPress={navigation.goBack}
        />
      </View>
      <AppText
        role="heading"
        variant="listTitle"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.trailing]}>{action}</View>
    </View>
  );
}

export function HeaderTextButton(props: Omit<ButtonProps, 'variant' | 'style'>): ReactElement {
  return (
    <Button
      variant="text"
      maxFontScale={MAX_FONT_SCALE.compact}
      style={styles.textButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  side: { minWidth: SIDE_MIN_WIDTH, flexDirection: 'row', alignItems: 'center' },
  trailing: { justifyContent: 'flex-end' },
  title: { flex: 1 },
  textButton: { paddingHorizontal: SPACING.md },
});
