import type { BoardPost } from '@niblick/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProfileAvatar } from '@/components/social/profile/profile-avatar';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { SIZE, SPACING } from '@/constants/theme';
import { formatActivityTime } from '@/lib/format/social';
import { useStackNavigation } from '@/lib/navigation/routes';
import { createThemedStyles } from '@/lib/theme';

type PostRowProps = { post: BoardPost; now: Date; onMenuPress: () => void };

export function PostRow({ post, now, onMenuPress }: PostRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { author } = post;

  return (
    <View style={styles.row}>
      <AppPressable
        aria-label={`Profile of ${author.displayName}`}
        onPress={() => navigation.navigate('Profile', { profileId: author.id })}
        style={styles.avatar}
      >
        <ProfileAvatar profile={author} size="sm" />
      </AppPressable>
      <View style={styles.body}>
        <View style={styles.byline}>
          <AppText variant="listTitle" numberOfLines={1} style={styles.name}>
            {author.displayName}
          </AppText>
          <AppText variant="detail" color="tertiaryText">
            {formatActivityTime(post.createdAt, now)}
          </AppText>
        </View>
        <AppText color="secondaryText" selectable>
          {post.text}
        </AppText>
      </View>
      <IconButton
        icon="ellipsis"
        label={`Options for the post by ${author.displayName}`}
        color="tertiaryText"
        onPress={onMenuPress}
        style={styles.menuButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingVertical: SPACING.md,
    borderBottomWidth: SIZE.border,
    borderBottomColor: colors.divider,
  },
  avatar: { width: SIZE.touchTarget, height: SIZE.touchTarget, justifyContent: 'center' },
  body: { flex: 1 },
  byline: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  name: { flexShrink: 1 },
  menuButton: { alignItems: 'flex-end' },
}));
