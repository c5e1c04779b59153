import type { ReactElement } from 'react';

import { HandicapMethod } from '@/components/stats/handicap-method';
import { HandicapPanel } from '@/components/stats/handicap-panel';
import { HandicapRounds } from '@/components/stats/handicap-rounds';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/stack-header';
import { useHandicapEstimate, useUnratedRounds } from '@/lib/data/stats';

export function HandicapScreen(): ReactElement {
  const estimate = useHandicapEstimate();
  const unratedRounds = useUnratedRounds();

  return (
    <Screen header={<StackHeader title="Handicap" />}>
      {estimate.data && unratedRounds.data ? (
        <>
          <HandicapPanel estimate={estimate.data} />
          <HandicapMethod estimate={estimate.data} />
          <HandicapRounds estimate={estimate.data} unratedRounds={unratedRounds.data} />
        </>
      ) : (
        <QueryFallback queries={[estimate, unratedRounds]} />
      )}
    </Screen>
  );
}
