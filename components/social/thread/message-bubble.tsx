import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { type ColorName, RADIUS, SIZE, SPACING } from '@/constants/theme';
import { HIDDEN_MESSAGE_TEXT } from '@/lib/format/social';
import { createThemedStyles } from '@/lib/theme';

const TEXT_COLORS = { own: 'onBrand', received: 'text', failed: 'text' } satisfies Record<
  string,
  ColorName
>;

type MessageBubbleProps = {
  senderName: string;
  text: string;
  variant: keyof typeof TEXT_COLORS;
  onMenuPress: () => void;
};

/** A tap opens the menu as a long press does, so that a screen reader reaches it too. */
export function MessageBubble({
  senderName,
  text,
  variant,
  onMenuPress,
}: MessageBubbleProps): ReactElement {
  const styles = useStyles();

  return (
    <AppPressable
      aria-label={`${senderName}: ${text}`}
      accessibilityHint="Opens the options for this message"
      onPress={onMenuPress}
      onLongPress={onMenuPress}
      style={[styles.bubble, styles[variant]]}
    >
      <AppText color={TEXT_COLORS[variant]}>{text}</AppText>
    </AppPressable>
  );
}

export function HiddenMessageBubble({ isOwn }: { isOwn: boolean }): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.received, styles.hidden]}>
      <AppText variant="detail" color="tertiaryText">
        {HIDDEN_MESSAGE_TEXT}
      </AppText>
    </View>
  );
}

/** The time or the delivery status under a bubble. */
export function MessageCaption({ isOwn, text }: { isOwn: boolean; text: string }): ReactElement {
  const styles = useStyles();

  return (
    <AppText
      variant="caption"
      color="tertiaryText"
      align={isOwn ? 'right' : 'left'}
      style={styles.caption}
    >
      {text}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    maxWidth: '82%',
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.md + SPACING.xxs,
    paddingVertical: SPACING.sm + SPACING.xxs,
    borderRadius: RADIUS.lg,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: RADIUS.sm, backgroundColor: colors.brand },
  failed: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: RADIUS.sm,
    backgroundColor: colors.errorContainer,
  },
  received: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: RADIUS.sm,
    backgroundColor: colors.fill,
  },
  hidden: {
    borderWidth: SIZE.border,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  caption: { padding: SPACING.xs, marginBottom: SPACING.xs },
}));
