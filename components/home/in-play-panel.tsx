import type { ReactElement } from 'react';

import { RoundPanel } from '@/components/home/round-panel';
import { Button } from '@/components/ui/button';
import type { RoundSummary } from '@/lib/db/round-summary';
import { formatScoreToPar } from '@/lib/format/hole';
import { formatScoredHoles, ROUND_STAGE_LABELS } from '@/lib/format/round';
import { formatCount, joinDetails } from '@/lib/format/text';
import { useStackNavigation } from '@/lib/navigation/routes';

export function InPlayPanel({ round }: { round: RoundSummary }): ReactElement {
  const navigation = useStackNavigation();

  return (
    <RoundPanel
      round={round}
      kicker={ROUND_STAGE_LABELS.in_play}
      headline={formatScoreToPar(round.scoreToPar)}
      detail={joinDetails(
        formatScoredHoles(round.scoredHoleCount, round.holeCount),
        formatCount(round.totalStrokes, 'stroke'),
      )}
      action={
        <Button
          label="Resume round"
          variant="onBrand"
          onPress={() => navigation.navigate('Scorecard', { roundId: round.id })}
        />
      }
    />
  );
}
