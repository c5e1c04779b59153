import type { Round } from '@niblick/domain';
import { createContext, use } from 'react';

/** The round changes on every tap. A context lets only the parts that show it render again. */
export const ScorecardRoundContext = createContext<Round | null>(null);

export function useScorecardRound(): Round {
  const round = use(ScorecardRoundContext);
  if (round === null) {
    throw new Error('useScorecardRound must be called inside ScorecardRoundContext');
  }
  return round;
}
