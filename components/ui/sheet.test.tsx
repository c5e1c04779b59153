import { act, render, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { Sheet } from '@/components/ui/sheet';
import { ToastHost } from '@/components/ui/toast-host';
import { hideToast, showToast } from '@/lib/toast';

function buildScreen(isSheetVisible: boolean) {
  return (
    <>
      <Sheet visible={isSheetVisible} title="Options" onClose={jest.fn()}>
        {null}
      </Sheet>
      <ToastHost />
    </>
  );
}

function openSheet() {
  render(buildScreen(false));
  screen.rerender(buildScreen(true));
}

function showKeyboard() {
  for (const [eventName, listener] of jest.mocked(KeyboardEvents.addListener).mock.calls) {
    if (eventName === 'keyboardDidShow') listener({ height: 336 });
  }
}

beforeEach(() => {
  jest.clearAllMocks();
  hideToast();
});

it('shows a toast inside its modal while it is open', () => {
  openSheet();

  act(() => showToast('Copied'));

  expect(within(screen.getByLabelText('Options')).getByText('Copied')).toBeOnTheScreen();
});

it('does not also show the toast behind its modal', () => {
  openSheet();

  act(() => showToast('Copied'));

  expect(screen.getAllByText('Copied')).toHaveLength(1);
});

it('leaves the toast on the screen when it closes', () => {
  openSheet();
  act(() => showToast('Copied'));

  screen.rerender(buildScreen(false));

  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

it('scrolls to its end when the keyboard has opened', () => {
  openSheet();

  showKeyboard();

  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(1);
});
