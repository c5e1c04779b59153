import { formatIssueMeasure } from '@/lib/format/issue-progress';

it.each([
  ['putting', 3.75, '3.8'],
  ['tee', 0.5, '0.50'],
  ['approach', 33.33, '33%'],
  ['short_game', 0, '0%'],
  ['other', 18, '+18.0'],
  ['other', -1.5, '−1.5'],
] as const)('formats a %s measure of %d as %s', (category, value, expectedText) => {
  expect(formatIssueMeasure(category, value)).toBe(expectedText);
});
