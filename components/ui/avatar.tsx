import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { MOTION, RADIUS, type TextVariant } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

const AVATAR_SIZES = {
  sm: { diameter: 32, textVariant: 'chip' },
  md: { diameter: 44, textVariant: 'heading' },
  lg: { diameter: 72, textVariant: 'title' },
  xl: { diameter: 112, textVariant: 'display' },
} satisfies Record<string, { diameter: number; textVariant: TextVariant }>;

type AvatarProps = {
  name: string;
  /** An absolute image URL. The initial of `name` shows until it loads, and if it fails. */
  uri?: string | null;
  size?: keyof typeof AVATAR_SIZES;
  /** Keeps the disc light in both themes, for the brand surface. */
  isOnBrand?: boolean;
};

/** Prefers the first cased letter, because one code point of a flag emoji is not a character. */
function getInitial(name: string): string | undefined {
  const codePoints = Array.from(name.trim().toUpperCase());
  return codePoints.find((codePoint) => codePoint !== codePoint.toLowerCase()) ?? codePoints[0];
}

export function Avatar({ name, uri, size = 'md', isOnBrand = false }: AvatarProps): ReactElement {
  const styles = useStyles();
  const { diameter, textVariant } = AVATAR_SIZES[size];

  return (
    <View
      aria-hidden
      style={[styles.avatar, isOnBrand && styles.onBrand, { width: diameter, height: diameter }]}
    >
      <AppText
        variant={textVariant}
        color={isOnBrand ? 'brand' : 'primary'}
        allowFontScaling={false}
      >
        {getInitial(name)}
      </AppText>
      {typeof uri === 'string' && (
        <Image
          source={{ uri }}
          alt=""
          recyclingKey={uri}
          transition={MOTION.enterDurationMs}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.full,
    backgroundColor: colors.primaryContainer,
  },
  onBrand: { backgroundColor: colors.onBrandSecondary },
}));
