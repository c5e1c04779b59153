import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { BarChart3D } from '@/components/stats/bar-chart-3d/bar-chart-3d';

const ITEMS = [90, 85, 95].map((value) => ({
  id: `round-${value}`,
  value,
  valueLabel: String(value),
  axisLabel: '1 Jun',
  isHighlighted: false,
}));

function renderChart(selectedIndex = 1) {
  const onSelect = jest.fn();
  render(
    <BarChart3D
      items={ITEMS}
      width={390}
      selectedIndex={selectedIndex}
      onSelect={onSelect}
      aria-label="Scores"
    />,
  );
  return { onSelect };
}

function finishAnimation() {
  act(() => jest.advanceTimersByTime(1000));
}

function performAction(actionName: string) {
  fireEvent(screen.getByLabelText('Scores'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  finishAnimation();
}

beforeEach(() => {
  jest.useFakeTimers();
});

it.each([
  ['increment', 54],
  ['decrement', 354],
])('rotates on the %s action to %i degrees', (actionName, expectedDegrees) => {
  renderChart();

  performAction(actionName);

  expect(screen.getByLabelText('Scores')).toHaveAccessibilityValue({ now: expectedDegrees });
});

it.each([
  ['selectPrevious', 1, 0],
  ['selectNext', 1, 2],
  ['selectNext', 2, 2],
])(
  'on the %s action from index %i selects index %i',
  (actionName, selectedIndex, expectedIndex) => {
    const { onSelect } = renderChart(selectedIndex);

    performAction(actionName);

    expect(onSelect).toHaveBeenCalledWith(expectedIndex);
  },
);

it('returns to the initial angle from the reset button', () => {
  renderChart();
  performAction('increment');

  fireEvent.press(screen.getByLabelText('Turn the chart back'));
  finishAnimation();

  expect(screen.getByLabelText('Scores')).toHaveAccessibilityValue({ now: 24 });
});
