import { formatElapsedTime } from '@/lib/format/call';

it.each([
  [-500, '0:00'],
  [7900, '0:07'],
  [750_000, '12:30'],
  [3_723_000, '1:02:03'],
])('formats %d ms as %s', (elapsedMs, expected) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expected);
});
