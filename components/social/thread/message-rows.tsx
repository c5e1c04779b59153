import { isMutualFollow, type Thread } from '@niblick/domain';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ContentMenuState } from '@/components/social/safety/content-menu';
import { CallEntry } from '@/components/social/thread/call-entry';
import { HiddenMessageBubble, MessageBubble } from '@/components/social/thread/message-bubble';
import type { SentItem } from '@/components/social/thread/timeline';
import type { SheetAction } from '@/components/ui/action-sheet';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SIZE, SPACING } from '@/constants/theme';
import { useStartCall } from '@/lib/calls/call-context';
import { useProfile } from '@/lib/data/profile';
import {
  type UnsentMessage,
  useDiscardUnsentMessage,
  useSendMessage,
} from '@/lib/data/unsent-messages';
import { formatInstant } from '@/lib/format/dates';
import { describeCall, formatDayLabel } from '@/lib/format/social';
import { joinDetails } from '@/lib/format/text';
import { createThemedStyles } from '@/lib/theme';
import { showToast } from '@/lib/toast';

type RowProps = { thread: Thread; onMenuOpen: ContentMenuState['open'] };

function createCopyAction(text: string): SheetAction {
  async function copyText(): Promise<void> {
    await setStringAsync(text);
    showToast('Copied', { tone: 'success' });
  }
  return { label: 'Copy text', icon: 'copy', onPress: () => void copyText() };
}

export function SentMessageRow({
  item,
  now,
  thread,
  onMenuOpen,
}: RowProps & { item: SentItem; now: Date }): ReactElement {
  const styles = useStyles();
  const ownProfile = useProfile();
  const startCall = useStartCall();
  const { message, isFirstOfDay, isLastOfGroup } = item;
  const isOwn = message.senderId === ownProfile.id;
  const author = isOwn ? ownProfile : thread.profile;
  const isText = message.kind === 'text';
  const readMark = message.readAt === null ? 'Sent' : 'Read';

  function getActions(): SheetAction[] {
    if (isText) return [createCopyAction(message.text)];
    if (!isMutualFollow(thread.profile)) return [];
    return [{ label: 'Call back', icon: 'video', onPress: () => startCall(thread.profile) }];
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
      {isFirstOfDay && (
        <View style={styles.daySeparator}>
          <View style={styles.rule} />
          <AppText
            role="heading"
            variant="label"
            color="tertiaryText"
            align="center"
            style={styles.dayLabel}
          >
            {formatDayLabel(message.sentAt, now)}
          </AppText>
          <View style={styles.rule} />
        </View>
      )}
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
        <AppText
          variant="caption"
          color="tertiaryText"
          align={isOwn ? 'right' : 'left'}
          style={styles.status}
        >
          {joinDetails(formatInstant(message.sentAt, 'time'), isOwn && isText && readMark)}
        </AppText>
      )}
    </View>
  );
}

export function UnsentMessageRow({
  message,
  thread,
  onMenuOpen,
}: RowProps & { message: UnsentMessage }): ReactElement {
  const styles = useStyles();
  const ownProfile = useProfile();
  const sendMessage = useSendMessage(thread.id);
  const discardMessage = useDiscardUnsentMessage(thread.id);
  const { id, text } = message;
  const hasFailed = message.status === 'failed';
  const canRetry = isMutualFollow(thread.profile);

  function openMenu(): void {
    const actions = [createCopyAction(text)];
    if (hasFailed) {
      actions.push({
        label: 'Delete message',
        icon: 'trash',
        destructive: true,
        onPress: () => discardMessage(id),
      });
    }
    onMenuOpen({
      title: 'Your message',
      target: { type: 'message', id, author: ownProfile, text },
      actions,
    });
  }

  return (
    <View>
      <MessageBubble
        senderName="You"
        text={text}
        variant={hasFailed ? 'failed' : 'own'}
        onMenuPress={openMenu}
      />
      {hasFailed ? (
        <AppPressable
          disabled={!canRetry}
          onPress={() => sendMessage({ id, text })}
          style={styles.retryButton}
        >
          <Icon name={canRetry ? 'rotate-cw' : 'circle-alert'} size="sm" color="error" />
          <AppText variant="detailStrong" color="error">
            {canRetry ? 'Not sent. Try again' : 'Not sent'}
          </AppText>
        </AppPressable>
      ) : (
        <AppText variant="caption" color="tertiaryText" align="right" style={styles.status}>
          Sending…
        </AppText>
      )}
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
  status: { padding: SPACING.xs, marginBottom: SPACING.xs },
  retryButton: {
    alignSelf: 'flex-end',
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.md,
  },
}));
