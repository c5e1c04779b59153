import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { ErrorState } from '@/components/ui/error-state';
import { Notice } from '@/components/ui/notice';
import { OfflineState } from '@/components/ui/offline-state';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/stack-header';
import { UnavailableState } from '@/components/ui/unavailable-state';
import { SPACING } from '@/constants/theme';
import { useIsOffline } from '@/lib/data/connectivity';
import { useRefreshSocial } from '@/lib/data/social-requests';

type QueryStatus = Pick<UseQueryResult, 'isError' | 'isFetching'>;

function hasFailed({ isError, isFetching }: QueryStatus): boolean {
  return isError && !isFetching;
}

type SocialFallbackProps = { query: QueryStatus; skeleton: ReactNode };

/** Shown until a social query has data. */
export function SocialFallback({ query, skeleton }: SocialFallbackProps): ReactNode {
  const isOffline = useIsOffline();
  const refreshSocial = useRefreshSocial();

  if (isOffline) return <OfflineState />;
  return hasFailed(query) ? <ErrorState onRetry={refreshSocial} /> : skeleton;
}

type SocialFallbackScreenProps = {
  title: string;
  /** The user's word for the item, such as "conversation". */
  subject: string;
  query: UseQueryResult;
  skeleton: ReactNode;
};

/** Replaces the screen of a profile, record or thread that is not loaded, or is hidden. */
export function SocialFallbackScreen({
  title,
  subject,
  query,
  skeleton,
}: SocialFallbackScreenProps): ReactElement {
  // An item that was hidden on an earlier visit may be visible again.
  const isFirstFetch = query.isFetching && !query.isFetchedAfterMount;

  return (
    <Screen header={<StackHeader title={title} />}>
      {query.data === null && !isFirstFetch ? (
        <UnavailableState subject={subject} />
      ) : (
        <SocialFallback query={query} skeleton={skeleton} />
      )}
    </Screen>
  );
}

/** Says why the data beside it may be out of date, and renders nothing when it is current. */
export function StaleDataNotice({ query }: { query: QueryStatus }): ReactElement | null {
  const isOffline = useIsOffline();
  const refreshSocial = useRefreshSocial();

  if (isOffline) {
    return (
      <Notice
        icon="wifi-off"
        message="You're offline. This may be out of date."
        style={styles.notice}
      />
    );
  }
  if (!hasFailed(query)) return null;
  return (
    <Notice
      tone="error"
      message="The latest didn’t load."
      action={<Button label="Try again" variant="text" onPress={refreshSocial} />}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginVertical: SPACING.sm } });
