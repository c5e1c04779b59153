import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FeedRow, FeedSkeleton } from '@/components/social/feed/feed-row';
import { PagedList } from '@/components/social/paged-list';
import { ProfileHeader } from '@/components/social/profile/profile-header';
import { ProfileMenuButton } from '@/components/social/profile/profile-menu-button';
import { SocialFallbackScreen } from '@/components/social/query-states';
import { NoticeBoardEmblem } from '@/components/ui/emblems';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { StackHeader } from '@/components/ui/stack-header';
import { SIZE, SPACING } from '@/constants/theme';
import { useFeed } from '@/lib/data/shared-records';
import { useSocialProfile } from '@/lib/data/social-profiles';
import type { StackScreenProps } from '@/lib/navigation/routes';

const PANEL_SKELETON_HEIGHT = 222;

export function ProfileScreen({ route }: StackScreenProps<'Profile'>): ReactElement {
  const { profileId } = route.params;
  const profileQuery = useSocialProfile(profileId);
  const feedQuery = useFeed({ scope: 'everyone', ownerId: profileId });
  const profile = profileQuery.data;

  if (!profile) {
    return (
      <SocialFallbackScreen
        title="Profile"
        subject="profile"
        query={profileQuery}
        skeleton={<ProfileSkeleton />}
      />
    );
  }
  return (
    <Screen
      key={profileId}
      header={<StackHeader title="Profile" action={<ProfileMenuButton profile={profile} />} />}
      scroll={false}
      padded={false}
    >
      <PagedList
        query={feedQuery}
        header={
          <>
            <ProfileHeader profile={profile} />
            <SectionHeader title="Shared rounds and practice" />
          </>
        }
        renderItem={(record) => <FeedRow record={record} showsOwner={false} />}
        emptyState={
          <EmptyState
            emblem={<NoticeBoardEmblem />}
            title="Nothing shared yet"
            message="Published golf will appear here."
          />
        }
        skeleton={<FeedSkeleton />}
      />
    </Screen>
  );
}

function ProfileSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={PANEL_SKELETON_HEIGHT} radius="lg" />
      <Skeleton height={SIZE.button} radius="md" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: SPACING.md, paddingTop: SPACING.xs } });
