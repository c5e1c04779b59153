import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { TONE_COLORS, type BadgeTone } from '@/components/ui/badge';
import { Icon, type IconName } from '@/components/ui/icon';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/lib/theme';
import { useAnnouncement } from '@/lib/use-announcement';

type NoticeProps = {
  message: string;
  tone?: BadgeTone;
  icon?: IconName;
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** An inline message, such as a failed submission or a warning. */
export function Notice({
  message,
  tone = 'neutral',
  icon,
  action,
  style,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { background, content } = TONE_COLORS[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <View>
        <Icon name={icon ?? (isError ? 'circle-alert' : 'info')} size="md" color={content} />
      </View>
      <AppText role={isError ? 'alert' : undefined} variant="detail" style={styles.message}>
        {message}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
});
