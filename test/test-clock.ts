/** Midday, so that the date cannot change while a test file runs. */
const START_TIMESTAMP = '2027-01-10T12:00:00.000Z';

/**
 * Sets `Date` to START_TIMESTAMP, from where it advances in real time. Jest's fake `Date` is no
 * substitute, because it advances only between tasks and the whole-app tests run on real timers.
 */
export function startTestClock(): void {
  const getRealTimeMs = Date.now;
  const offsetMs = Date.parse(START_TIMESTAMP) - getRealTimeMs();

  Date.now = () => getRealTimeMs() + offsetMs;
  globalThis.Date = new Proxy(Date, {
    construct: (RealDate, args, newTarget) =>
      Reflect.construct(RealDate, args.length === 0 ? [Date.now()] : args, newTarget),
  });
}
