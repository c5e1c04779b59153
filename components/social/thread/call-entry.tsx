import type { CallMessage } from '@niblick/domain';
import type { ReactElement } from 'react';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { RADIUS, SIZE, SPACING } from '@/constants/theme';
import { describeCall } from '@/lib/format/social';
import { createThemedStyles } from '@/lib/theme';

type CallEntryProps = { message: CallMessage; isOwn: boolean; onMenuPress: () => void };

/** A finished call, on the caller's side of the thread. Only a received one has a menu. */
export function CallEntry({ message, isOwn, onMenuPress }: CallEntryProps): ReactElement {
  const styles = useStyles();
  const isMissed = message.outcome === 'missed' && !isOwn;

  return (
    <AppPressable
      disabled={isOwn}
      onPress={onMenuPress}
      style={[styles.entry, isOwn && styles.own]}
    >
      <Icon
        name={message.outcome === 'ended' ? 'video' : 'video-off'}
        size="md"
        color={isMissed ? 'error' : 'primary'}
      />
      <AppText variant="chip" color={isMissed ? 'error' : 'text'} style={styles.label}>
        {describeCall(message, isOwn)}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  entry: {
    alignSelf: 'flex-start',
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.md + SPACING.xxs,
    borderRadius: RADIUS.lg,
    borderWidth: SIZE.border,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  own: { alignSelf: 'flex-end' },
  label: { flexShrink: 1 },
}));
