import type { Round } from '@niblick/domain';
import { type ReactElement, useState } from 'react';

import { ScorecardTable } from '@/components/rounds/scorecard-table';
import { Sheet } from '@/components/ui/sheet';
import { HeaderTextButton } from '@/components/ui/stack-header';
import { useStackNavigation } from '@/lib/navigation/routes';

/** A header button that asks for a hole of a played `round` and opens it on the scorecard. */
export function CorrectScoreButton({ round }: { round: Round }): ReactElement {
  const navigation = useStackNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function handleHolePress(holeNumber: number): void {
    setIsSheetVisible(false);
    navigation.navigate('Scorecard', { roundId: round.id, holeNumber });
  }

  return (
    <>
      <HeaderTextButton label="Correct" onPress={() => setIsSheetVisible(true)} />
      <Sheet
        visible={isSheetVisible}
        title="Correct which hole?"
        onClose={() => setIsSheetVisible(false)}
      >
        <ScorecardTable
          holes={round.holes}
          firstHoleNumber={round.firstHoleNumber}
          onHolePress={handleHolePress}
        />
      </Sheet>
    </>
  );
}
