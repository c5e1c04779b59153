import type { SharedRecordType } from '@niblick/domain';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { CallAboutButton } from '@/components/calls/call-about-button';
import { RoundSkeleton } from '@/components/rounds/round-skeleton';
import { Board } from '@/components/social/board/board';
import { PostComposer } from '@/components/social/board/post-composer';
import { ProfileMenuButton } from '@/components/social/profile/profile-menu-button';
import { ProfileRow } from '@/components/social/profile/profile-row';
import { SocialFallbackScreen } from '@/components/social/query-states';
import { SharedContentView } from '@/components/social/shared-content-view';
import { Screen } from '@/components/ui/screen';
import { SkeletonList } from '@/components/ui/skeleton';
import { StackHeader } from '@/components/ui/stack-header';
import { SPACING } from '@/constants/theme';
import { useSharedRecord } from '@/lib/data/shared-records';
import { useRefreshSocial } from '@/lib/data/social-requests';
import { SHARED_RECORD_NOUNS } from '@/lib/format/social';
import type { StackScreenProps } from '@/lib/navigation/routes';

const TITLES: Record<SharedRecordType, string> = {
  round: 'Shared round',
  practice: 'Shared practice',
};

export function SharedRecordScreen({ route }: StackScreenProps<'SharedRecord'>): ReactElement {
  const recordKey = route.params;
  const query = useSharedRecord(recordKey);
  const refreshSocial = useRefreshSocial();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const title = TITLES[recordKey.type];
  const record = query.data;

  if (!record) {
    return (
      <SocialFallbackScreen
        title={title}
        subject={SHARED_RECORD_NOUNS[recordKey.type]}
        query={query}
        skeleton={<SharedRecordSkeleton />}
      />
    );
  }
  return (
    <Screen
      key={record.id}
      header={<StackHeader title={title} action={<ProfileMenuButton profile={record.owner} />} />}
      footer={
        <PostComposer recordKey={recordKey} onPosted={() => scrollViewRef.current?.scrollToEnd()} />
      }
      scrollViewRef={scrollViewRef}
      onRefresh={refreshSocial}
    >
      <View style={styles.record}>
        <ProfileRow profile={record.owner} />
        <SharedContentView shared={record} />
        <CallAboutButton record={record} />
      </View>
      <Board recordKey={recordKey} emptyMessage="No posts yet. Be the first to say something." />
    </Screen>
  );
}

function SharedRecordSkeleton(): ReactElement {
  return (
    <View style={styles.record}>
      <SkeletonList rowCount={1} hasAvatar />
      <RoundSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({ record: { gap: SPACING.lg } });
