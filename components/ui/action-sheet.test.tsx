import { render, screen } from '@testing-library/react-native';

import { ActionSheet } from '@/components/ui/action-sheet';
import { pressButton } from '@/test/interactions';

function buildSheet(visible: boolean, onPress: () => void, immediate = false) {
  return (
    <ActionSheet
      visible={visible}
      title="Options"
      actions={[{ label: 'Report', onPress, immediate }]}
      onClose={jest.fn()}
    />
  );
}

it('does not run the chosen action while the sheet is visible', async () => {
  const onPress = jest.fn();
  render(buildSheet(true, onPress));

  await pressButton('Report');

  expect(onPress).not.toHaveBeenCalled();
});

it('runs the chosen action once when the sheet has closed', async () => {
  const onPress = jest.fn();
  render(buildSheet(true, onPress));
  await pressButton('Report');

  screen.rerender(buildSheet(false, onPress));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('runs an immediate action while the sheet is visible', async () => {
  const onPress = jest.fn();
  render(buildSheet(true, onPress, true));

  await pressButton('Report');

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('does not repeat an immediate action when the sheet has closed', async () => {
  const onPress = jest.fn();
  render(buildSheet(true, onPress, true));
  await pressButton('Report');

  screen.rerender(buildSheet(false, onPress, true));

  expect(onPress).toHaveBeenCalledTimes(1);
});
