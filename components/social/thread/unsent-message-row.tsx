import { isMutualFollow, type Thread } from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ContentMenuState } from '@/components/social/safety/content-menu';
import { createCopyAction } from '@/components/social/thread/copy-action';
import { MessageBubble, MessageCaption } from '@/components/social/thread/message-bubble';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SIZE, SPACING } from '@/constants/theme';
import { useIsOffline } from '@/lib/data/connectivity';
import { useProfile } from '@/lib/data/profile';
import { useUnsentMessageActions } from '@/lib/data/unsent-messages';
import type { UnsentMessage } from '@/lib/data/unsent-text-store';

type UnsentMessageRowProps = {
  message: UnsentMessage;
  thread: Thread;
  onMenuOpen: ContentMenuState['open'];
};

export function UnsentMessageRow({
  message,
  thread,
  onMenuOpen,
}: UnsentMessageRowProps): ReactElement {
  const { id, text } = message;
  const ownProfile = useProfile();
  const isOffline = useIsOffline();
  const { retryMessage, discardMessage } = useUnsentMessageActions(id);
  const hasFailed = message.status === 'failed';
  const canRetry = isMutualFollow(thread.profile);

  function openMenu(): void {
    const actions = [createCopyAction(text)];
    if (hasFailed || isOffline) {
      actions.push({
        label: 'Delete message',
        icon: 'trash',
        destructive: true,
        onPress: discardMessage,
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
        <AppPressable disabled={!canRetry} onPress={retryMessage} style={styles.retryButton}>
          <Icon name={canRetry ? 'rotate-cw' : 'circle-alert'} size="sm" color="error" />
          <AppText variant="detailStrong" color="error">
            {canRetry ? 'Not sent. Try again' : 'Not sent'}
          </AppText>
        </AppPressable>
      ) : (
        <MessageCaption isOwn text={isOffline ? 'Sends when you have a signal' : 'Sending…'} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  retryButton: {
    alignSelf: 'flex-end',
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
