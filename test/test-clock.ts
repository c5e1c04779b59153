import { START_TIME_MS } from '@/jest.config';

/**
 * Sets `Date` to START_TIME_MS, from where it advances in real time. Jest's fake `Date` is no
 * substitute, because it advances only between tasks and the whole-app tests run on real timers.
 */
export function startTestClock(): void {
  const getRealTimeMs = Date.now;
  const offsetMs = START_TIME_MS - getRealTimeMs();

  Date.now = () => getRealTimeMs() + offsetMs;
  globalThis.Date = new Proxy(Date, {
    construct: (RealDate, args, newTarget) =>
      Reflect.construct(RealDate, args.length === 0 ? [Date.now()] : args, newTarget),
  });
}
