import { MAX_ACTIVE_CLUB_COUNT } from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ClubLimitNotice } from '@/components/clubs/club-limit-notice';
import { ClubRow } from '@/components/clubs/club-row';
import { ListFallback } from '@/components/log/list-fallback';
import { LogEmptyState } from '@/components/log/log-empty-state';
import { Button } from '@/components/ui/button';
import { GolfBagEmblem } from '@/components/ui/emblems';
import { SectionedList } from '@/components/ui/sectioned-list';
import { SPACING } from '@/constants/theme';
import { useAddStandardClubs, useClubsWithRoundCounts } from '@/lib/data/clubs';
import { useSyncNow } from '@/lib/data/sync-status';
import { useStackNavigation } from '@/lib/navigation/routes';

export function ClubList(): ReactElement {
  const syncNow = useSyncNow();
  const clubs = useClubsWithRoundCounts();

  if (!clubs.data) {
    return <ListFallback queries={[clubs]} />;
  }
  const activeClubs = clubs.data.filter((club) => club.active);

  return (
    <SectionedList
      sections={[
        {
          title: 'In the bag',
          detail: `${activeClubs.length} of ${MAX_ACTIVE_CLUB_COUNT}`,
          items: activeClubs,
        },
        { title: 'Retired', items: clubs.data.filter((club) => !club.active) },
      ]}
      getItemKey={(club) => club.id}
      renderItem={(club) => <ClubRow club={club} />}
      header={
        activeClubs.length === 0 ? (
          <NoActiveClubs />
        ) : (
          <ClubLimitNotice activeClubCount={activeClubs.length} style={styles.notice} />
        )
      }
      onRefresh={syncNow}
    />
  );
}

function NoActiveClubs(): ReactElement {
  const navigation = useStackNavigation();
  const addStandardClubs = useAddStandardClubs();

  return (
    <LogEmptyState
      emblem={<GolfBagEmblem />}
      title="Your bag is empty"
      message="Add your clubs to see which ones cost you strokes off the tee."
    >
      <Button label="Add a standard set" onPress={addStandardClubs} />
      <Button
        label="Add one club"
        variant="secondary"
        onPress={() => navigation.navigate('ClubForm', {})}
      />
    </LogEmptyState>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: SPACING.lg } });
