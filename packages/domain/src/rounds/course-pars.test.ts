import { expect, it } from 'vitest';
import { buildHoles, buildRound, repeatValue } from '../../test/builders';
import { getCoursePars } from './course-pars';

it.each([
  { firstHoleNumber: 10, expected: '333333333444444444' },
  { firstHoleNumber: 1, expected: '444444444333333333' },
] as const)(
  'orders the pars of a back nine from hole $firstHoleNumber',
  ({ firstHoleNumber, expected }) => {
    const round = buildRound({
      firstHoleNumber: 10,
      holes: buildHoles(repeatValue({ par: 3 }, 9)),
    });

    expect(getCoursePars(round, firstHoleNumber).join('')).toBe(expected);
  },
);
