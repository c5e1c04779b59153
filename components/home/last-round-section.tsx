import { memo, type ReactElement } from 'react';

import { RoundRow } from '@/components/log/round-row';
import { SectionHeader } from '@/components/ui/section-header';
import { useLastPlayedRound } from '@/lib/data/rounds';

export const LastRoundSection = memo(function LastRoundSection(): ReactElement | null {
  const round = useLastPlayedRound().data;
  if (!round) {
    return null;
  }

  return (
    <>
      <SectionHeader title="Last round" />
      <RoundRow round={round} />
    </>
  );
});
