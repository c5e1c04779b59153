import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button, type ButtonProps } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { MAX_FONT_SCALE, SIZE, SPACING } from '@/constants/theme';

type StackHeaderProps = {
  title: string;
  leading?: 'back' | 'close';
  /** IconButtons or a HeaderTextButton. */
  action?: ReactNode;
};

export function StackHeader({ title, leading = 'back', action }: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  const isBack = leading === 'back';
  // Both sides have the same minimum width, which centres the title.
  const sideStyle = [styles.side, { minWidth: (action ? 2 : 1) * SIZE.touchTarget }];

  return (
    <View style={styles.header}>
      <View style={sideStyle}>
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
      <View style={[sideStyle, styles.trailing]}>{action}</View>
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
  side: { flexDirection: 'row', alignItems: 'center' },
  trailing: { justifyContent: 'flex-end' },
  title: { flex: 1 },
  textButton: { paddingHorizontal: SPACING.md },
});
