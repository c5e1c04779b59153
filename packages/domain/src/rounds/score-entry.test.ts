import { describe, expect, it } from 'vitest';
import { buildHoles, buildRound } from '../../test/builders';
import { getNextHoleNumber, getStepperValues, stepPutts, stepStrokes } from './score-entry';

const NOW = new Date('2026-06-01T10:00:00Z');
const TARGET = { holeNumber: 1, typicalScoreToPar: 1 };

it('limits the suggested putts to the recorded strokes', () => {
  expect(getStepperValues({ number: 1, par: 3, strokes: 1, putts: null }, 0).putts).toBe(1);
});

it('steps the strokes from their suggestion and leaves the putts unrecorded', () => {
  expect(stepStrokes(buildRound(), TARGET, 1, NOW).holes[0]).toMatchObject({
    strokes: 6,
    putts: null,
  });
});

it('records the suggested strokes when the putts are stepped', () => {
  expect(stepPutts(buildRound(), TARGET, -1, NOW).holes[0]).toMatchObject({ strokes: 5, putts: 1 });
});

describe('getNextHoleNumber', () => {
  it('returns the following hole even when an earlier one was skipped', () => {
    expect(getNextHoleNumber(buildHoles([{}, { strokes: 4 }, {}]), 2)).toBe(3);
  });

  it('returns the first skipped hole after the last hole', () => {
    expect(getNextHoleNumber(buildHoles([{ strokes: 4 }, {}, { strokes: 4 }]), 3)).toBe(2);
  });

  it('stays on the last hole when none was skipped', () => {
    expect(getNextHoleNumber(buildHoles([{ strokes: 4 }, { strokes: 4 }]), 2)).toBe(2);
  });
});
