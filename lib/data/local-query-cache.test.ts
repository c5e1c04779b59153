import { type Round, toRoundChange } from '@niblick/domain';
import { buildPlayedRound, buildRound } from '@niblick/domain/test/builders';
import { QueryClient } from '@tanstack/react-query';

import { getRecordQueryKey, updateLocalQueries } from '@/lib/data/local-query-cache';

const BOOKED_ROUND = buildRound();
const PLAYED_ROUND = buildPlayedRound({ id: BOOKED_ROUND.id });

it.each<[string, boolean, Round | undefined, Round]>([
  ['an unfinished round is edited', false, BOOKED_ROUND, BOOKED_ROUND],
  ['a round is finished', true, BOOKED_ROUND, PLAYED_ROUND],
  ['a played round is replaced by an unfinished one', true, PLAYED_ROUND, BOOKED_ROUND],
  ['the previous stage is unknown', true, undefined, BOOKED_ROUND],
])(
  'when %s, played rounds are invalidated: %s',
  async (_change, expected, previousRound, round) => {
    const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    queryClient.setQueryDefaults(['stats'], { meta: { sources: ['played_round'] } });
    queryClient.setQueryData(['stats'], 90);
    queryClient.setQueryData(getRecordQueryKey(round.id), previousRound);

    updateLocalQueries(queryClient, [toRoundChange(round)]);

    expect(queryClient.getQueryState(['stats'])?.isInvalidated).toBe(expected);
  },
);
