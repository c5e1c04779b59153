import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';

import { RecordFallbackScreen } from '@/components/ui/query-fallback';

function renderLoadingScreen() {
  const query = { data: undefined, isError: false, refetch: jest.fn() };
  render(<RecordFallbackScreen title="Round" subject="round" queries={[query]} />, {
    wrapper: NavigationContainer,
  });
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

it('shows no skeleton during a short read', () => {
  renderLoadingScreen();

  act(() => jest.advanceTimersByTime(199));

  expect(screen.queryByLabelText('Loading')).toBeNull();
});

it('shows the skeleton after 200 ms', () => {
  renderLoadingScreen();

  act(() => jest.advanceTimersByTime(200));

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});
