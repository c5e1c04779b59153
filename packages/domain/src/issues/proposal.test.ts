import { expect, it } from 'vitest';
import { buildClub, buildHoles, buildPlayedRound } from '../../test/builders';
import { calculateStrokeLosses, proposeIssue } from './proposal';

const driver = buildClub({ type: 'driver' });
const wood = buildClub({ type: 'wood' });
const iron = buildClub({ type: 'iron' });
const CLUBS = [driver, wood, iron];

it('proposes putting for a 90 with 40 putts', () => {
  const { holes } = buildPlayedRound({ totalStrokes: 90, totalPutts: 40 });

  expect(proposeIssue(holes, CLUBS)).toEqual({
    category: 'putting',
    lostStrokeCount: 4,
    holeNumbers: [1, 2, 3, 4],
  });
});

it('does not let a one-putt cancel a three-putt', () => {
  const holes = buildHoles([
    { strokes: 4, putts: 1 },
    { strokes: 4, putts: 3 },
  ]);

  expect(proposeIssue(holes, CLUBS).lostStrokeCount).toBe(1);
});

it('counts strokes over par after a driver or a wood only', () => {
  const holes = buildHoles([
    { strokes: 6, teeClubId: driver.id },
    { strokes: 5, teeClubId: wood.id },
    { strokes: 3, teeClubId: driver.id },
    { strokes: 9, teeClubId: iron.id },
  ]);

  expect(proposeIssue(holes, CLUBS)).toEqual({
    category: 'tee',
    lostStrokeCount: 3,
    holeNumbers: [1, 2],
  });
});

it('gives a tie to putting', () => {
  const holes = buildHoles([{ strokes: 5, putts: 3, teeClubId: driver.id }]);

  expect(proposeIssue(holes, CLUBS).category).toBe('putting');
});

it('proposes other when neither putting nor the tee lost a stroke', () => {
  const holes = buildHoles([{ strokes: 7, putts: 2 }]);

  expect(proposeIssue(holes, CLUBS)).toEqual({
    category: 'other',
    lostStrokeCount: 3,
    holeNumbers: [1],
  });
});

it('ignores a tee club that has not synced yet', () => {
  const holes = buildHoles([{ strokes: 7, teeClubId: driver.id }]);

  expect(calculateStrokeLosses(holes, []).tee.lostStrokeCount).toBe(0);
});
