import type { Thread } from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProfileAvatar } from '@/components/social/profile/profile-avatar';
import { AppText } from '@/components/ui/app-text';
import { CountBadge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { type ColorName, SPACING } from '@/constants/theme';
import { useDraft } from '@/lib/data/drafts';
import { useUnsentMessages } from '@/lib/data/unsent-messages';
import type { UnsentMessage } from '@/lib/data/unsent-text-store';
import { collapseWhitespace, formatActivityTime, formatMessagePreview } from '@/lib/format/social';
import { joinDetails } from '@/lib/format/text';
import { useStackNavigation } from '@/lib/navigation/routes';

type Preview = { text: string; color: ColorName };

/** Returns the line that most needs the user's attention. */
function getPreview(thread: Thread, unsentMessages: UnsentMessage[], draft: string): Preview {
  const { profile, lastMessage, unreadCount } = thread;
  const newestUnsentMessage = unsentMessages.at(-1);
  const lastMessageText = lastMessage
    ? formatMessagePreview(lastMessage, lastMessage.senderId !== profile.id)
    : '';

  if (unsentMessages.some(({ status }) => status === 'failed')) {
    return { text: 'Your message wasn’t sent', color: 'error' };
  }
  if (unreadCount > 0) return { text: lastMessageText, color: 'text' };
  if (draft.trim() !== '')
    return { text: `Draft: ${collapseWhitespace(draft)}`, color: 'highlight' };
  if (newestUnsentMessage) {
    return {
      text: `Waiting to send: ${collapseWhitespace(newestUnsentMessage.text)}`,
      color: 'highlight',
    };
  }
  return { text: lastMessageText, color: 'secondaryText' };
}

export function ThreadRow({ thread, now }: { thread: Thread; now: Date }): ReactElement {
  const navigation = useStackNavigation();
  const [draft] = useDraft(thread.id);
  const preview = getPreview(thread, useUnsentMessages(thread.id), draft);
  const { profile, lastMessage, unreadCount } = thread;
  const isUnread = unreadCount > 0;
  const time = lastMessage && formatActivityTime(lastMessage.sentAt, now);

  return (
    <ListRow
      aria-label={joinDetails(
        profile.displayName,
        isUnread && `${unreadCount} unread`,
        preview.text,
        time,
      )}
      title={profile.displayName}
      subtitle={
        <AppText
          variant={isUnread ? 'detailStrong' : 'detail'}
          color={preview.color}
          numberOfLines={1}
        >
          {preview.text}
        </AppText>
      }
      leading={<ProfileAvatar profile={profile} />}
      trailing={
        <View style={styles.trailing}>
          <AppText variant="detail" color="secondaryText">
            {time}
          </AppText>
          {isUnread && <CountBadge count={unreadCount} />}
        </View>
      }
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
    />
  );
}

const styles = StyleSheet.create({
  trailing: {
    alignSelf: 'flex-start',
    alignItems: 'flex-end',
    gap: SPACING.xxs,
    paddingTop: SPACING.xxs,
  },
});
