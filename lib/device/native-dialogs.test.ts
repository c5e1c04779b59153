import { Alert } from 'react-native';

import { nativeDialogs } from '@/lib/device/native-dialogs';

const alert = jest.spyOn(Alert, 'alert');
const CONFIRM_REQUEST = { title: 'Delete?', message: 'It is final.', confirmLabel: 'Delete' };

function pressNextAlertButton(buttonText: string) {
  alert.mockImplementationOnce((_title, _message, buttons) =>
    buttons?.find(({ text }) => text === buttonText)?.onPress?.(),
  );
}

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a confirmation answered with %s to %p', async (buttonText, expected) => {
  pressNextAlertButton(buttonText);

  expect(await nativeDialogs.confirm(CONFIRM_REQUEST)).toBe(expected);
});

it('resolves a confirmation to false when it is dismissed', async () => {
  alert.mockImplementationOnce((_title, _message, _buttons, options) => options?.onDismiss?.());

  expect(await nativeDialogs.confirm(CONFIRM_REQUEST)).toBe(false);
});

it('styles a destructive confirmation', async () => {
  pressNextAlertButton('Cancel');

  await nativeDialogs.confirm({ ...CONFIRM_REQUEST, isDestructive: true });

  expect(alert.mock.lastCall?.[2]).toMatchObject([{ style: 'cancel' }, { style: 'destructive' }]);
});

it('resolves a choice to the value of the pressed option', async () => {
  pressNextAlertButton('Delete both');

  const value = await nativeDialogs.choose({
    title: 'Delete?',
    options: [
      { label: 'Keep issues', value: 'keep' },
      { label: 'Delete both', value: 'delete' },
    ],
  });

  expect(value).toBe('delete');
});
