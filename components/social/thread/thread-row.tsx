import type { Thread } from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProfileAvatar } from '@/components/social/profile/profile-avatar';
import { AppText } from '@/components/ui/app-text';
import { CountBadge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { SPACING } from '@/constants/theme';
import { useUnsentMessages } from '@/lib/data/unsent-messages';
import { formatActivityTime, formatMessagePreview } from '@/lib/format/social';
import { joinDetails } from '@/lib/format/text';
import { useStackNavigation } from '@/lib/navigation/routes';

export function ThreadRow({ thread, now }: { thread: Thread; now: Date }): ReactElement {
  const navigation = useStackNavigation();
  const hasFailedMessage = useUnsentMessages(thread.id).some(({ status }) => status === 'failed');
  const { profile, lastMessage, unreadCount } = thread;
  const isUnread = unreadCount > 0;
  const time = lastMessage && formatActivityTime(lastMessage.sentAt, now);
  const preview =
    lastMessage && formatMessagePreview(lastMessage, lastMessage.senderId !== profile.id);
  const previewColor = isUnread ? 'text' : 'secondaryText';
  const subtitle = hasFailedMessage ? 'Your message wasn’t sent' : preview;

  return (
    <ListRow
      aria-label={joinDetails(
        profile.displayName,
        isUnread && `${unreadCount} unread`,
        subtitle,
        time,
      )}
      title={profile.displayName}
      subtitle={
        <AppText
          variant={isUnread ? 'detailStrong' : 'detail'}
          color={hasFailedMessage ? 'error' : previewColor}
          numberOfLines={1}
        >
          {subtitle}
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
