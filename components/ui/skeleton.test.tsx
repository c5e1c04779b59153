import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { SkeletonList } from '@/components/ui/skeleton';
import { BackgroundPause, ScreenActivity } from '@/lib/navigation/screen-activity';

const PULSE_TROUGH_TIME_MS = 800;
const Stack = createNativeStackNavigator();

function CoveredSkeleton({ isPaused }: { isPaused: boolean }) {
  return (
    <NavigationContainer initialState={{ routes: [{ name: 'Covered' }, { name: 'Top' }] }}>
      <BackgroundPause isPaused={isPaused}>
        <Stack.Navigator
          screenLayout={({ children }) => <ScreenActivity>{children}</ScreenActivity>}
        >
          <Stack.Screen name="Covered">{() => <SkeletonList />}</Stack.Screen>
          <Stack.Screen name="Top">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </BackgroundPause>
    </NavigationContainer>
  );
}

function getSkeleton() {
  return screen.getByLabelText('Loading', { includeHiddenElements: true });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('pulses on an active screen', () => {
  render(<CoveredSkeleton isPaused={false} />);

  act(() => jest.advanceTimersByTime(PULSE_TROUGH_TIME_MS));

  expect(getAnimatedStyle(getSkeleton()).opacity).toBeCloseTo(0.55, 1);
});

it('stops pulsing when its screen becomes inactive', () => {
  render(<CoveredSkeleton isPaused={false} />);

  screen.rerender(<CoveredSkeleton isPaused />);
  act(() => jest.advanceTimersByTime(PULSE_TROUGH_TIME_MS));

  expect(getAnimatedStyle(getSkeleton()).opacity).toBe(1);
});
