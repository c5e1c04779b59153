import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { useNow } from '@/lib/use-now';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-06-12T23:59:30') }));

afterEach(() => {
  jest.useRealTimers();
  focusManager.setFocused(undefined);
});

it('updates at midnight', () => {
  const { result } = renderHook(useNow);

  act(() => jest.advanceTimersByTime(30_000));

  expect(result.current).toEqual(new Date('2027-06-13T00:00:00'));
});

it('updates when the app returns to the foreground', () => {
  const { result } = renderHook(useNow);
  jest.setSystemTime(new Date('2027-06-14T07:15:00'));

  act(() => focusManager.onFocus());

  expect(result.current).toEqual(new Date('2027-06-14T07:15:00'));
});

it('does not update when the app leaves the foreground', () => {
  const { result } = renderHook(useNow);
  jest.setSystemTime(new Date('2027-06-12T23:59:45'));

  act(() => focusManager.setFocused(false));

  expect(result.current).toEqual(new Date('2027-06-12T23:59:30'));
});
