import {
  type Club,
  findFirstUnscoredHoleNumber,
  isPlayed,
  markRoundPlayed,
  type Round,
} from '@niblick/domain';
import { use, memo, useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { RoundSkeleton } from '@/components/rounds/round-skeleton';
import { HoleHeading } from '@/components/rounds/scorecard/hole-heading';
import { HoleSteppers } from '@/components/rounds/scorecard/hole-steppers';
import { HoleStrip } from '@/components/rounds/scorecard/hole-strip';
import { HoleSwipeArea } from '@/components/rounds/scorecard/hole-swipe-area';
import { ScorecardFooter } from '@/components/rounds/scorecard/scorecard-footer';
import {
  ScorecardHeader,
  type ScorecardSheetName,
} from '@/components/rounds/scorecard/scorecard-header';
import { ScorecardMenu } from '@/components/rounds/scorecard/scorecard-menu';
import {
  DeferredRoundContext,
  LatestRoundContext,
} from '@/components/rounds/scorecard/scorecard-round-context';
import { TeeClubPicker } from '@/components/rounds/scorecard/tee-club-picker';
import { WholeCardSheet } from '@/components/rounds/scorecard/whole-card-sheet';
import { RecordFallbackScreen } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import { BottomInsetContext } from '@/lib/bottom-inset';
import { useClubs } from '@/lib/data/clubs';
import { type EditRound, useEditableRound } from '@/lib/data/editable-round';
import { useTypicalScoreToPar } from '@/lib/data/rounds';
import { useApplyEdit } from '@/lib/data/use-apply-edit';
import { updateRound } from '@/lib/db/round-edits';
import { playSuccessHaptic } from '@/lib/haptics';
import { type StackScreenProps, useStackNavigation } from '@/lib/navigation/routes';
import { useScorecardSettings } from '@/lib/scorecard-settings';

/** Below this window height the layout is compact, so that both steppers fit without scrolling. */
const MIN_REGULAR_WINDOW_HEIGHT = 780;

export function ScorecardScreen({ route }: StackScreenProps<'Scorecard'>): ReactElement {
  const { query: roundQuery, round, editRound } = useEditableRound(route.params.roundId);
  const deferredRound = useDeferredValue(round) ?? round;
  const clubsQuery = useClubs();
  const typicalScoreQuery = useTypicalScoreToPar();
  const { data: clubs } = clubsQuery;
  const { data: typicalScoreToPar } = typicalScoreQuery;

  if (!round || !deferredRound || !clubs || typicalScoreToPar === undefined) {
    return (
      <RecordFallbackScreen
        title="Scorecard"
        subject="round"
        queries={[roundQuery, clubsQuery, typicalScoreQuery]}
        Skeleton={RoundSkeleton}
      />
    );
  }
  // After a change between 9 and 18 holes, the selected hole must exist in both rounds.
  const holeCount = Math.min(round.holeCount, deferredRound.holeCount);

  return (
    <LatestRoundContext value={round}>
      <DeferredRoundContext value={deferredRound}>
        <Scorecard
          roundId={round.id}
          course={round.course}
          holeCount={holeCount}
          clubs={clubs}
          typicalScoreToPar={typicalScoreToPar}
          initialHoleNumber={route.params.holeNumber ?? getResumeHoleNumber(round)}
          editRound={editRound}
        />
      </DeferredRoundContext>
    </LatestRoundContext>
  );
}

function getResumeHoleNumber(round: Round): number {
  if (isPlayed(round)) return 1;
  return findFirstUnscoredHoleNumber(round) ?? round.holeCount;
}

type ScorecardProps = {
  roundId: string;
  course: string;
  holeCount: number;
  clubs: Club[];
  typicalScoreToPar: number;
  initialHoleNumber: number;
  editRound: EditRound;
};

const Scorecard = memo(function Scorecard({
  roundId,
  course,
  holeCount,
  clubs,
  typicalScoreToPar,
  initialHoleNumber,
  editRound,
}: ScorecardProps): ReactElement {
  const navigation = useStackNavigation();
  const applyEdit = useApplyEdit();
  const availableHeight = useWindowDimensions().height - use(BottomInsetContext);
  const isCompact = availableHeight < MIN_REGULAR_WINDOW_HEIGHT;
  const isCountingPutts = useScorecardSettings((settings) => settings.isCountingPutts);
  const [visibleSheet, setVisibleSheet] = useState<ScorecardSheetName | null>(null);
  const [selectedHoleNumber, selectHole] = useState(initialHoleNumber);
  // The round can shrink to nine holes while a later hole is selected.
  const holeNumber = Math.min(selectedHoleNumber, holeCount);
  const swipeProps = { holeNumber, holeCount, onSelect: selectHole };
  const entryProps = { holeNumber, typicalScoreToPar, isCountingPutts, editRound };

  async function finishRound(): Promise<void> {
    if (await applyEdit(updateRound(roundId, markRoundPlayed))) {
      playSuccessHaptic();
      navigation.replace('Recap', { roundId });
    }
  }

  return (
    <Screen
      header={<ScorecardHeader course={course} onOpenSheet={setVisibleSheet} />}
      footer={
        <ScorecardFooter
          {...entryProps}
          onSelectHole={selectHole}
          onFinish={finishRound}
          onDone={navigation.goBack}
        />
      }
      contentStyle={styles.content}
    >
      <HoleSwipeArea {...swipeProps}>
        <HoleHeading holeNumber={holeNumber} isCompact={isCompact} editRound={editRound} />
      </HoleSwipeArea>
      <HoleStrip selectedHoleNumber={holeNumber} onSelect={selectHole} />
      <TeeClubPicker
        clubs={clubs}
        holeNumber={holeNumber}
        isCompact={isCompact}
        editRound={editRound}
      />
      <HoleSwipeArea {...swipeProps} style={styles.steppers}>
        <HoleSteppers {...entryProps} isCompact={isCompact} />
      </HoleSwipeArea>
      <WholeCardSheet
        visible={visibleSheet === 'card'}
        onSelectHole={selectHole}
        onFinish={finishRound}
        onClose={() => setVisibleSheet(null)}
      />
      <ScorecardMenu
        visible={visibleSheet === 'menu'}
        isCountingPutts={isCountingPutts}
        onEditBooking={() => navigation.navigate('RoundForm', { mode: 'edit', roundId })}
        onFinish={finishRound}
        onClose={() => setVisibleSheet(null)}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, paddingBottom: 0 },
  steppers: { flexGrow: 1, justifyContent: 'space-evenly' },
});
