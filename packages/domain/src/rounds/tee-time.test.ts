import { afterEach, describe, expect, it, vi } from 'vitest';
import { getDeviceTeeTime, getRoundClockTime, getRoundDate } from './tee-time';

afterEach(() => vi.unstubAllEnvs());

describe('getRoundDate', () => {
  it.each([
    ['2027-06-14T00:30:00.000Z', 'America/Chicago', '2027-06-13'],
    ['2026-12-31T19:00:00.000Z', 'Pacific/Auckland', '2027-01-01'],
    ['2027-03-28T23:30:00.000Z', 'Europe/London', '2027-03-29'],
  ])('puts %s in %s on %s', (teeTime, timeZone, expected) => {
    expect(getRoundDate({ teeTime, timeZone })).toBe(expected);
  });

  it('uses the zone of the device for a name that the device does not know', () => {
    vi.stubEnv('TZ', 'America/Chicago');

    expect(getRoundDate({ teeTime: '2027-06-14T00:30:00.000Z', timeZone: 'Europe/Unknown' })).toBe(
      '2027-06-13',
    );
  });
});

describe('getRoundClockTime', () => {
  afterEach(() => vi.restoreAllMocks());

  it.each([
    ['America/Chicago', '19:30'],
    ['Asia/Kolkata', '06:00'],
    ['UTC', '00:30'],
  ])('reads 00:30 UTC in %s as %s', (timeZone, expected) => {
    expect(getRoundClockTime({ teeTime: '2027-06-14T00:30:00.000Z', timeZone })).toBe(expected);
  });

  it.each([
    ['09:05', '09:05'],
    ['12:30', '12:30'],
    ['24:30', '00:30'],
    ['12:30 am', '00:30'],
    ['9:05 AM', '09:05'],
    ['12:30 pm', '12:30'],
    ['07:30\u202Fpm', '19:30'],
  ])('converts the formatter output %s to %s', (formatterOutput, expected) => {
    // `format` is an accessor that returns the formatting function.
    const formatterPrototype: { format: unknown } = Intl.DateTimeFormat.prototype;
    vi.spyOn(formatterPrototype, 'format', 'get').mockReturnValue(() => formatterOutput);
    const round = { teeTime: '2027-06-13T08:00:00.000Z', timeZone: 'UTC' };

    expect(getRoundClockTime(round)).toBe(expected);
  });
});

describe('getDeviceTeeTime', () => {
  it.each([
    ['Europe/London', '2027-06-13T09:00+01:00'],
    ['Europe/Madrid', '2027-06-13T09:00+02:00'],
    ['America/New_York', '2027-06-13T09:00-04:00'],
    ['Asia/Kolkata', '2027-06-13T09:00+05:30'],
    ['Pacific/Auckland', '2027-06-13T09:00+12:00'],
  ])('keeps a 09:00 booked in London at 09:00 in %s', (deviceTimeZone, expected) => {
    vi.stubEnv('TZ', deviceTimeZone);
    const round = { teeTime: '2027-06-13T08:00:00.000Z', timeZone: 'Europe/London' };

    expect(getDeviceTeeTime(round)).toEqual(new Date(expected));
  });

  it.each([
    ['starts', '2027-03-14T06:30:00.000Z', '2027-03-14T06:30-04:00'],
    ['ends', '2027-11-07T05:30:00.000Z', '2027-11-07T05:30-05:00'],
  ])('keeps the clock time on the day that daylight saving %s', (_title, teeTime, expected) => {
    vi.stubEnv('TZ', 'America/New_York');

    expect(getDeviceTeeTime({ teeTime, timeZone: 'Europe/London' })).toEqual(new Date(expected));
  });
});
