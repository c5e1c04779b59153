import type { Club } from '@niblick/domain';
import type { ReactElement } from 'react';

import { ClubHead } from '@/components/clubs/club-artwork';
import { RecordPanel } from '@/components/log/record-panel';
import { Metric, MetricRow } from '@/components/ui/metric';
import { SectionHeader } from '@/components/ui/section-header';
import type { ClubUsage } from '@/lib/db/club-queries';
import { describeClub } from '@/lib/format/club';
import { formatLastRounds, formatPercentage, formatSignedDecimal } from '@/lib/format/stats';
import { formatCount, joinDetails } from '@/lib/format/text';

export function ClubSummary({ club, usage }: { club: Club; usage: ClubUsage }): ReactElement {
  const { roundCount, recentRoundCount, recentTeeStats } = usage;

  return (
    <>
      <RecordPanel
        kicker={joinDetails(describeClub(club), club.active ? 'In the bag' : 'Retired')}
        title={club.name}
        emblem={<ClubHead type={club.type} color="onBrand" faceColor="brand" />}
      >
        <Metric value={formatCount(roundCount, 'round')} label="Used off the tee" color="onBrand" />
      </RecordPanel>
      {recentTeeStats && (
        <>
          <SectionHeader title="Holes it started" detail={formatLastRounds(recentRoundCount)} />
          <MetricRow>
            <Metric value={recentTeeStats.holeCount} label="Holes" />
            <Metric
              value={formatSignedDecimal(recentTeeStats.averageScoreToPar)}
              label="Avg to par"
            />
            <Metric
              value={formatPercentage(recentTeeStats.parOrBetterPercentage)}
              label="Par or less"
            />
          </MetricRow>
        </>
      )}
    </>
  );
}
