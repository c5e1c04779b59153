import { formatFriendId } from '@niblick/domain';
import type { ReactElement, ReactNode } from 'react';

import { NewRoundButtons } from '@/components/rounds/new-round-buttons';
import { EmptyState } from '@/components/ui/empty-state';
import { Metric, MetricRow } from '@/components/ui/metric';
import { SectionHeader } from '@/components/ui/section-header';
import { useProfile } from '@/lib/data/profile';

/** Home before the first round. `children` go between the invitation and the account figures. */
export function Welcome({ children }: { children: ReactNode }): ReactElement {
  const profile = useProfile();

  return (
    <>
      <EmptyState
        title="Your log starts on the first tee"
        message="Book a round and we’ll count down the days, help you pack and keep your card."
      >
        <NewRoundButtons />
      </EmptyState>
      {children}
      <SectionHeader title="Your account" />
      <MetricRow>
        <Metric value={profile.points} label="Points" size="small" />
        <Metric value={formatFriendId(profile.friendId)} label="Friend ID" size="small" />
      </MetricRow>
    </>
  );
}
