import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE, TYPOGRAPHY, type ColorName, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/lib/theme';

const LARGE_FONT_SIZE = 24;

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
};

export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  // Both platforms scale their own large titles less than body text.
  const maxFontScale =
    TYPOGRAPHY[variant].fontSize >= LARGE_FONT_SIZE
      ? MAX_FONT_SCALE.compact
      : MAX_FONT_SCALE.default;

  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[styles[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
});

const styles = StyleSheet.create(TYPOGRAPHY);
