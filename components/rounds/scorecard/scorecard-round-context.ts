import type { Round } from '@niblick/domain';
import { createContext, use, type Context } from 'react';

// The round changes on every tap. Contexts let only the parts that show it render again.
export const LatestRoundContext = createContext<Round | null>(null);
export const DeferredRoundContext = createContext<Round | null>(null);

function useRoundContext(context: Context<Round | null>): Round {
  const round = use(context);
  if (round === null) throw new Error('The round must be read inside ScorecardScreen');
  return round;
}

/** For the controls that must show a tap in the next frame. */
export function useLatestRound(): Round {
  return useRoundContext(LatestRoundContext);
}

/** Follows the latest round once those controls have rendered. */
export function useDeferredRound(): Round {
  return useRoundContext(DeferredRoundContext);
}
