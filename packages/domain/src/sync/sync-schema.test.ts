import { expect, it } from 'vitest';
import { buildHoles, buildRound, repeatValue } from '../../test/builders';
import { toRoundChange } from './record-changes';
import { parseSyncChange } from './sync-schema';

it('normalizes a timestamp with an offset to UTC', () => {
  const result = parseSyncChange(
    toRoundChange(buildRound({ teeTime: '2027-06-13T19:30:00-05:00' })),
  );

  expect(result).toMatchObject({ change: { record: { teeTime: '2027-06-14T00:30:00.000Z' } } });
});

it.each([
  [
    'more putts than strokes',
    { holes: buildHoles(repeatValue({ strokes: 3, putts: 4 }, 18)) },
    'record.holes.0.putts',
  ],
  ['too few holes', { holes: buildHoles(repeatValue({}, 17)) }, 'record.holes'],
  ['a repeated hole number', { holes: buildHoles(repeatValue({ number: 1 }, 18)) }, 'record.holes'],
  ['an unknown time zone', { timeZone: 'Mars/Olympus' }, 'record.timeZone'],
  ['a blank course', { course: '  ' }, 'record.course'],
])('rejects a round with %s', (_title, overrides, path) => {
  expect(parseSyncChange(toRoundChange(buildRound(overrides)))).toMatchObject({
    rejection: { path },
  });
});

it('rejects a time zone that only lower-cases to a known one', () => {
  parseSyncChange(toRoundChange(buildRound({ timeZone: 'Asia/Kolkata' })));
  const timeZoneWithKelvinSign = 'Asia/\u212Aolkata';

  const result = parseSyncChange(toRoundChange(buildRound({ timeZone: timeZoneWithKelvinSign })));

  expect(result).toMatchObject({ rejection: { path: 'record.timeZone' } });
});
