import {
  formatFriendId,
  FRIEND_ID_LENGTH,
  friendIdSchema,
  normalizeFriendId,
} from '@niblick/domain';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FriendIdCard } from '@/components/settings/friend-id-card';
import { PagedList } from '@/components/social/paged-list';
import { ProfileRow } from '@/components/social/profile/profile-row';
import { MagnifierEmblem } from '@/components/ui/emblems';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { SkeletonList } from '@/components/ui/skeleton';
import { StackHeader } from '@/components/ui/stack-header';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import { useProfile } from '@/lib/data/profile';
import { useProfileSearch } from '@/lib/data/social-profiles';
import { stripInvitation } from '@/lib/format/invitation';

/** Searches as soon as the text is a whole friend ID. */
export function ProfileSearchScreen(): ReactElement {
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const friendId = friendIdSchema.safeParse(text);
  const shouldShowError = isSubmitted || normalizeFriendId(text).length >= FRIEND_ID_LENGTH;

  function handleChangeText(newText: string): void {
    setText(stripInvitation(newText));
    setIsSubmitted(false);
  }

  return (
    <Screen header={<StackHeader title="Find a friend" />} scroll={false} padded={false}>
      <TextField
        label="Friend ID"
        icon="search"
        placeholder="ABCD 2345"
        hint="They’ll find it at the top of their Fairway tab."
        error={shouldShowError ? friendId.error?.issues[0]?.message : undefined}
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={() => setIsSubmitted(true)}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        enterKeyHint="search"
        containerStyle={styles.section}
      />
      {friendId.success ? <SearchResult friendId={friendId.data} /> : <OwnFriendId />}
    </Screen>
  );
}

function SearchResult({ friendId }: { friendId: string }): ReactElement {
  const query = useProfileSearch(friendId);

  return (
    <PagedList
      query={query}
      renderItem={(profile) => <ProfileRow profile={profile} />}
      emptyState={
        <EmptyState
          emblem={<MagnifierEmblem />}
          title="No golfer with that ID"
          message={`Check ${formatFriendId(friendId)} with your friend, then try again.`}
        />
      }
      skeleton={<SkeletonList rowCount={1} hasAvatar />}
    />
  );
}

function OwnFriendId(): ReactElement {
  const { friendId } = useProfile();

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.section}>
      <FriendIdCard friendId={friendId} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
});
