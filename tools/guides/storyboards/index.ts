import type { Storyboard } from '../storyboard';
import { planForBogey } from './plan-for-bogey';
import { theLadderDrill } from './the-ladder-drill';

const STORYBOARDS = [planForBogey, theLadderDrill];

export function getStoryboard(id: string): Storyboard {
  const storyboard = STORYBOARDS.find((candidate) => candidate.id === id);
  if (!storyboard) {
    throw new RangeError(`STORYBOARDS has no storyboard with id "${id}"`);
  }
  return storyboard;
}
