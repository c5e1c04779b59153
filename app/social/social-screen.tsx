import { formatFriendId } from '@niblick/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect, useState } from 'react';

import { FeedTab } from '@/components/social/feed/feed-tab';
import { FollowsTab } from '@/components/social/profile/follows-tab';
import { ThreadsTab } from '@/components/social/thread/threads-tab';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/tab-header';
import { TabStrip } from '@/components/ui/tab-strip';
import { useProfile } from '@/lib/data/profile';
import { useRefreshSocial } from '@/lib/data/social-requests';
import { joinDetails } from '@/lib/format/text';
import { type TabParamList, useStackNavigation } from '@/lib/navigation/routes';

const TABS = [
  { value: 'threads', label: 'Conversations' },
  { value: 'feed', label: 'Shared' },
  { value: 'follows', label: 'Friends' },
] as const;

type SocialTab = (typeof TABS)[number]['value'];

export function SocialScreen({
  navigation: tabNavigation,
}: BottomTabScreenProps<TabParamList, 'Social'>): ReactElement {
  const navigation = useStackNavigation();
  const { friendId } = useProfile();
  const refreshSocial = useRefreshSocial();
  const [tab, setTab] = useState<SocialTab>('threads');

  // The screen stays mounted behind the other tabs, and no event announces a newly shared record.
  useEffect(
    () => tabNavigation.addListener('tabPress', refreshSocial),
    [tabNavigation, refreshSocial],
  );

  const header = (
    <>
      <TabHeader
        kicker={joinDetails('Your ID', formatFriendId(friendId))}
        title="Fairway"
        actions={
          <IconButton
            icon="user-search"
            label="Search by friend ID"
            onPress={() => navigation.navigate('ProfileSearch')}
          />
        }
      />
      <TabStrip options={TABS} value={tab} onChange={setTab} />
    </>
  );

  return (
    <Screen header={header} scroll={false} padded={false}>
      {tab === 'threads' && <ThreadsTab />}
      {tab === 'feed' && <FeedTab />}
      {tab === 'follows' && <FollowsTab />}
    </Screen>
  );
}
