import {
  calculateRoundTotals,
  getCountdownDays,
  getDisplayStage,
  getRoundDate,
  type Round,
} from '@niblick/domain';
import type { ReactElement } from 'react';

import { PackingList } from '@/components/rounds/packing-list';
import { RoundPanelText } from '@/components/rounds/round-panel-text';
import { ScorecardTable } from '@/components/rounds/scorecard-table';
import { ContourPanel } from '@/components/ui/contour-panel';
import { SectionHeader } from '@/components/ui/section-header';
import type { EditRound } from '@/lib/data/editable-round';
import { formatCalendarDate } from '@/lib/format/dates';
import { formatScoreToPar } from '@/lib/format/hole';
import {
  formatCountdown,
  formatScoredHoles,
  formatTeeDateTime,
  ROUND_STAGE_LABELS,
} from '@/lib/format/round';
import { formatCount, joinDetails } from '@/lib/format/text';
import { useNow } from '@/lib/use-now';

/** Returns the score so far, or else the countdown, or the date once that has passed. */
function getHeadline(round: Round, now: Date): string {
  const { scoreToPar, scoredHoleCount } = calculateRoundTotals(round.holes);
  if (scoredHoleCount > 0) return formatScoreToPar(scoreToPar);
  const dayCount = getCountdownDays(round, now);
  return dayCount < 0
    ? formatCalendarDate(getRoundDate(round), 'dayMonth')
    : formatCountdown(dayCount);
}

type UnfinishedRoundSectionProps = { round: Round; editRound: EditRound };

export function UnfinishedRoundSection({
  round,
  editRound,
}: UnfinishedRoundSectionProps): ReactElement {
  const now = useNow();
  const { scoredHoleCount } = calculateRoundTotals(round.holes);

  return (
    <>
      <ContourPanel>
        <RoundPanelText
          kicker={ROUND_STAGE_LABELS[getDisplayStage({ ...round, scoredHoleCount }, now)]}
          headline={getHeadline(round, now)}
          course={round.course}
          detail={joinDetails(formatTeeDateTime(round), formatCount(round.holeCount, 'hole'))}
        />
      </ContourPanel>
      <PackingList items={round.packing} editRound={editRound} />
      <SectionHeader
        title="Scorecard"
        detail={
          scoredHoleCount > 0 ? formatScoredHoles(scoredHoleCount, round.holeCount) : undefined
        }
      />
      <ScorecardTable holes={round.holes} firstHoleNumber={round.firstHoleNumber} />
    </>
  );
}
