import { isMutualFollow, type SocialProfile } from '@niblick/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ContentMenuState } from '@/components/social/safety/content-menu';
import { CallEntry } from '@/components/social/thread/call-entry';
import { createCopyAction } from '@/components/social/thread/copy-action';
import {
  HiddenMessageBubble,
  MessageBubble,
  MessageCaption,
} from '@/components/social/thread/message-bubble';
import type { SentItem } from '@/components/social/thread/timeline';
import type { SheetAction } from '@/components/ui/action-sheet';
import { AppText } from '@/components/ui/app-text';
import { SIZE, SPACING } from '@/constants/theme';
import { useStartCall } from '@/lib/calls/call-context';
import { useProfile } from '@/lib/data/profile';
import { formatInstant } from '@/lib/format/dates';
import { describeCall, formatDayLabel } from '@/lib/format/social';
import { joinDetails } from '@/lib/format/text';
import { createThemedStyles } from '@/lib/theme';

type SentMessageRowProps = SentItem & {
  now: Date;
  /** The other member of the thread. */
  profile: SocialProfile;
  onMenuOpen: ContentMenuState['open'];
};

export const SentMessageRow = memo(function SentMessageRow({
  message,
  isFirstOfDay,
  isLastOfGroup,
  now,
  profile,
  onMenuOpen,
}: SentMessageRowProps): ReactElement {
  const ownProfile = useProfile();
  const startCall = useStartCall();
  const isOwn = message.senderId === ownProfile.id;
  const author = isOwn ? ownProfile : profile;
  const isText = message.kind === 'text';
  const readMark = message.readAt === null ? 'Sent' : 'Read';

  function getActions(): SheetAction[] {
    if (isText) return [createCopyAction(message.text)];
    if (!isMutualFollow(profile)) return [];
    return [{ label: 'Call back', icon: 'video', onPress: () => startCall(profile) }];
  }

  function openMenu(): void {
    const text = isText ? message.text : describeCall(message, isOwn);
    onMenuOpen({
      title: isOwn ? 'Your message' : `From ${author.displayName}`,
      target: { type: 'message', id: message.id, author, text },
      actions: getActions(),
    });
  }

  return (
    <View>
      {isFirstOfDay && <DaySeparator label={formatDayLabel(message.sentAt, now)} />}
      {!isText && <CallEntry message={message} isOwn={isOwn} onMenuPress={openMenu} />}
      {isText && message.hidden && <HiddenMessageBubble isOwn={isOwn} />}
      {isText && !message.hidden && (
        <MessageBubble
          senderName={isOwn ? 'You' : author.displayName}
          text={message.text}
          variant={isOwn ? 'own' : 'received'}
          onMenuPress={openMenu}
        />
      )}
      {isLastOfGroup && (
        <MessageCaption
          isOwn={isOwn}
          text={joinDetails(formatInstant(message.sentAt, 'time'), isOwn && isText && readMark)}
        />
      )}
    </View>
  );
});

function DaySeparator({ label }: { label: string }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.daySeparator}>
      <View style={styles.rule} />
      <AppText
        role="heading"
        variant="label"
        color="tertiaryText"
        align="center"
        style={styles.dayLabel}
      >
        {label}
      </AppText>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  daySeparator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  dayLabel: { flexShrink: 1 },
  rule: { flex: 1, height: SIZE.border, backgroundColor: colors.divider },
}));
