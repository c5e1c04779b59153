import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimeField } from '@/components/ui/date-time-field';
import { DeviceServicesContext } from '@/lib/device/device-services';
import { NativeDateTimePicker } from '@/lib/device/native-date-time-picker';
import { createFakeServices } from '@/test/fake-services';

// On Android the library requires these native modules when it is imported.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

const openAndroidDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);

async function openPicker(onChange = jest.fn()) {
  render(
    <DeviceServicesContext
      value={{ ...createFakeServices(), DateTimePicker: NativeDateTimePicker }}
    >
      <DateTimeField
        label="Tee time"
        mode="time"
        value={new Date(2027, 5, 13, 8, 40)}
        onChange={onChange}
      />
    </DeviceServicesContext>,
  );
  await userEvent.press(screen.getByRole('button', { name: /^Tee time: 8:40/ }));
}

function getSystemPickerProps() {
  return Platform.OS === 'android'
    ? openAndroidDialog.mock.lastCall?.[0]
    : screen.UNSAFE_getByType(SystemPicker).props;
}

it('opens the system picker at the current value', async () => {
  await openPicker();

  expect(getSystemPickerProps()).toMatchObject({
    mode: 'time',
    value: new Date(2027, 5, 13, 8, 40),
  });
});

it('reports the selected value', async () => {
  const onChange = jest.fn();
  await openPicker(onChange);

  act(() => getSystemPickerProps().onValueChange({}, new Date(2027, 5, 13, 19, 30)));

  expect(onChange.mock.calls).toEqual([[new Date(2027, 5, 13, 19, 30)]]);
});

it('closes when the system picker is dismissed', async () => {
  await openPicker();

  act(() => getSystemPickerProps().onDismiss());

  expect(screen.getByRole('button', { name: /^Tee time/ })).toBeCollapsed();
});
