import { expect, it } from 'vitest';
import { buildHoles, buildPlayedRound, buildRound, repeatValue } from '../../test/builders';
import { calculateTypicalScoreToPar, suggestScore } from './suggestion';

it('suggests par and two putts with no history', () => {
  expect(suggestScore(4, calculateTypicalScoreToPar([]))).toEqual({ strokes: 4, putts: 2 });
});

it('takes the median, which one very high score does not move', () => {
  const holes = buildHoles([...repeatValue({ strokes: 5 }, 8), { strokes: 15 }]);

  expect(calculateTypicalScoreToPar([buildRound({ stage: 'played', holes })])).toBe(1);
});

it('uses only the last five played rounds', () => {
  const recentRounds = repeatValue(buildPlayedRound({ totalStrokes: 72 }), 5);
  const olderRounds = repeatValue(
    buildPlayedRound({ totalStrokes: 126, teeTime: '2025-01-01T09:00:00.000Z' }),
    6,
  );

  expect(calculateTypicalScoreToPar([...recentRounds, ...olderRounds])).toBe(0);
});

it('keeps the suggestion within the limits of the steppers', () => {
  expect(suggestScore(3, -3)).toEqual({ strokes: 1, putts: 1 });
});
