import { describe, expect, it } from 'vitest';
import { buildClub, buildHoles } from '../../test/builders';
import { inferClubType } from './club-name';
import { compareClubs } from './club-order';
import { STANDARD_CLUBS } from './standard-clubs';
import { calculateClubTeeStats } from './tee-stats';

describe('inferClubType', () => {
  it.each([
    [' DRIVER ', 'driver'],
    ['3-wood', 'wood'],
    ['5W', 'wood'],
    ['4h', 'hybrid'],
    ['Rescue', 'hybrid'],
    ['Utility iron', 'iron'],
    ['G425 7i', 'iron'],
    ['PW', 'wedge'],
    ['Vokey 56°', 'wedge'],
    ['Old putter', 'putter'],
    ['Big Bertha', null],
  ])('reads "%s" as %s', (name, expected) => {
    expect(inferClubType(name)).toBe(expected);
  });
});

describe('compareClubs', () => {
  it('orders the standard set from the driver to the putter', () => {
    expect([...STANDARD_CLUBS].reverse().sort(compareClubs)).toEqual(STANDARD_CLUBS);
  });

  it.each(['4 iron', 'G425 4i'])(
    'puts "%s" without a loft before a 5 iron that has one',
    (name) => {
      const fourIron = buildClub({ name, type: 'iron', loft: null });
      const fiveIron = buildClub({ name: '5 iron', type: 'iron', loft: 25 });

      expect([fiveIron, fourIron].sort(compareClubs)).toEqual([fourIron, fiveIron]);
    },
  );

  it('orders wedges by loft although one has a model number', () => {
    const pitchingWedge = buildClub({ name: 'Pitching wedge', type: 'wedge', loft: 46 });
    const lobWedge = buildClub({ name: 'RTX 6 lob wedge', type: 'wedge', loft: 60 });

    expect([lobWedge, pitchingWedge].sort(compareClubs)).toEqual([pitchingWedge, lobWedge]);
  });
});

describe('calculateClubTeeStats', () => {
  const { id: teeClubId } = buildClub();

  it('covers only the scored holes that record the club', () => {
    const holes = buildHoles([
      { strokes: 4, teeClubId },
      { strokes: 7, teeClubId },
      { strokes: 9 },
      { teeClubId },
    ]);

    expect(calculateClubTeeStats(holes, teeClubId)).toEqual({
      holeCount: 2,
      averageScoreToPar: 1.5,
      parOrBetterPercentage: 50,
    });
  });

  it('returns null without such a hole', () => {
    expect(calculateClubTeeStats(buildHoles([{ teeClubId }]), teeClubId)).toBeNull();
  });
});
