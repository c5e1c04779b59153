import { formatScoreName, formatScoreToPar } from '@/lib/format/hole';

it.each([
  [4, '+4'],
  [0, 'E'],
  [-2, '−2'],
])('formats %i to par as %s', (scoreToPar, expected) => {
  expect(formatScoreToPar(scoreToPar)).toBe(expected);
});

it.each([
  [1, 3, 'Hole in one'],
  [3, 5, 'Eagle'],
  [4, 4, 'Par'],
  [6, 4, 'Double bogey'],
  [9, 4, '5 over'],
])('names %i strokes on a par %i "%s"', (strokes, par, expected) => {
  expect(formatScoreName(strokes, par)).toBe(expected);
});
