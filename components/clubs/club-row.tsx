import type { ReactElement } from 'react';

import { ClubMedallion } from '@/components/clubs/club-artwork';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import type { ClubWithRoundCount } from '@/lib/db/club-queries';
import { describeClub } from '@/lib/format/club';
import { formatCount } from '@/lib/format/text';
import { useStackNavigation } from '@/lib/navigation/routes';

export function ClubRow({ club }: { club: ClubWithRoundCount }): ReactElement {
  const navigation = useStackNavigation();

  return (
    <ListRow
      leading={<ClubMedallion type={club.type} />}
      title={club.name}
      titleColor={club.active ? 'text' : 'secondaryText'}
      subtitle={describeClub(club)}
      trailing={
        <>
          {club.roundCount > 0 && (
            <AppText variant="detail" color="secondaryText">
              {formatCount(club.roundCount, 'round')}
            </AppText>
          )}
          <Icon name="chevron-right" size="md" color="secondaryText" />
        </>
      }
      onPress={() => navigation.navigate('ClubDetail', { clubId: club.id })}
    />
  );
}
