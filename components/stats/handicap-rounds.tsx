import { getRoundDate, type HandicapEstimate, type Round } from '@niblick/domain';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { formatRecordDate } from '@/lib/format/dates';
import { formatOneDecimal, joinDetails } from '@/lib/format/text';
import { useStackNavigation } from '@/lib/navigation/routes';

type HandicapRoundsProps = { estimate: HandicapEstimate<Round>; unratedRounds: Round[] };

/** The rounds behind the estimate, then those that a rating and slope would add to it. */
export function HandicapRounds({
  estimate: { scores, countedScores },
  unratedRounds,
}: HandicapRoundsProps): ReactElement {
  const navigation = useStackNavigation();

  return (
    <>
      {scores.length > 0 && <SectionHeader title="Rated rounds" detail="Differential" />}
      {scores.map(({ round, adjustedGrossScore, courseRating, slopeRating, differential }) => {
        const isCounted = countedScores.some((score) => score.round.id === round.id);
        return (
          <ListRow
            key={round.id}
            title={round.course}
            subtitle={joinDetails(
              formatRecordDate(getRoundDate(round), 'dayMonth'),
              `${adjustedGrossScore} on ${formatOneDecimal(courseRating)}/${slopeRating}`,
            )}
            trailing={
              <>
                {isCounted && <Badge label="Counts" />}
                <AppText variant="metricSmall" color={isCounted ? 'primary' : 'secondaryText'}>
                  {formatOneDecimal(differential)}
                </AppText>
              </>
            }
            onPress={() => navigation.navigate('RoundDetail', { roundId: round.id })}
          />
        );
      })}
      {unratedRounds.length > 0 && <SectionHeader title="Not rated yet" />}
      {unratedRounds.map((round) => (
        <ListRow
          key={round.id}
          title={round.course}
          subtitle={joinDetails(
            formatRecordDate(getRoundDate(round), 'dayMonth'),
            'Add its rating and slope',
          )}
          onPress={() => navigation.navigate('RoundDetail', { roundId: round.id })}
        />
      ))}
    </>
  );
}
