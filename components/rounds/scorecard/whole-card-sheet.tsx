import { areAllHolesScored, calculateRoundTotals, isPlayed } from '@niblick/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScoreHeadline } from '@/components/rounds/score-headline';
import { ScorecardTable } from '@/components/rounds/scorecard-table';
import { useDeferredRound } from '@/components/rounds/scorecard/scorecard-round-context';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { formatScoredHoles } from '@/lib/format/round';
import { formatCount } from '@/lib/format/text';

type WholeCardProps = {
  onSelectHole: (holeNumber: number) => void;
  onFinish: () => Promise<void>;
  onClose: () => void;
};

export function WholeCardSheet({
  visible,
  ...cardProps
}: WholeCardProps & { visible: boolean }): ReactElement {
  return (
    <Sheet visible={visible} title="Whole card" onClose={cardProps.onClose}>
      <WholeCard {...cardProps} />
    </Sheet>
  );
}

function WholeCard({ onSelectHole, onFinish, onClose }: WholeCardProps): ReactElement {
  const round = useDeferredRound();
  const { scoredHoleCount, totalPutts } = calculateRoundTotals(round.holes);
  const isComplete = areAllHolesScored(round.holes);

  function handleHolePress(holeNumber: number): void {
    onClose();
    onSelectHole(holeNumber);
  }

  function handleFinish(): Promise<void> {
    onClose();
    return onFinish();
  }

  return (
    <>
      <View>
        {scoredHoleCount > 0 && (
          <ScoreHeadline
            kicker={formatScoredHoles(scoredHoleCount, round.holeCount)}
            holes={round.holes}
          >
            {totalPutts !== null && (
              <AppText variant="detail" color="secondaryText">
                {formatCount(totalPutts, 'putt')}
              </AppText>
            )}
          </ScoreHeadline>
        )}
        <ScorecardTable
          holes={round.holes}
          firstHoleNumber={round.firstHoleNumber}
          onHolePress={handleHolePress}
        />
      </View>
      {!isPlayed(round) && (
        <>
          <Button label="Finish" disabled={!isComplete} onPress={handleFinish} />
          {!isComplete && (
            <AppText variant="detail" color="secondaryText" align="center">
              Score every hole, or end early in Round options.
            </AppText>
          )}
        </>
      )}
    </>
  );
}
