import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/button';
import { pressButton } from '@/test/interactions';

it('ignores a second press in the same frame while onPress is pending', () => {
  const onPress = jest.fn(() => new Promise(() => undefined));
  render(<Button label="Save" onPress={onPress} />);
  const button = screen.getByRole('button', { name: 'Save' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('is busy while onPress is pending', async () => {
  render(<Button label="Save" onPress={() => new Promise(() => undefined)} />);

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});

it('accepts another press after onPress settles', async () => {
  const onPress = jest.fn().mockResolvedValue(undefined);
  render(<Button label="Save" onPress={onPress} />);

  await pressButton('Save');
  await pressButton('Save');

  expect(onPress).toHaveBeenCalledTimes(2);
});

describe('with confirmPress', () => {
  it('is not busy while confirmPress is pending', async () => {
    const confirmPress = () => new Promise<boolean>(() => undefined);
    render(<Button label="Save" confirmPress={confirmPress} onPress={jest.fn()} />);

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Save' })).not.toBeBusy();
  });

  it('ignores a second press while confirmPress is pending', async () => {
    const confirmPress = jest.fn(() => new Promise<boolean>(() => undefined));
    render(<Button label="Save" confirmPress={confirmPress} onPress={jest.fn()} />);

    await pressButton('Save');
    await pressButton('Save');

    expect(confirmPress).toHaveBeenCalledTimes(1);
  });

  it('is busy once confirmed, while onPress is pending', async () => {
    const onPress = () => new Promise(() => undefined);
    render(<Button label="Save" confirmPress={async () => true} onPress={onPress} />);

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
  });

  it('does not call onPress when confirmPress resolves to false', async () => {
    const onPress = jest.fn();
    render(<Button label="Save" confirmPress={async () => false} onPress={onPress} />);

    await pressButton('Save');

    expect(onPress).not.toHaveBeenCalled();
  });
});
