import { View } from 'react-native';

import { FakeDatabaseFiles } from '@/dev/fakes/fake-database-files';
import type { DateTimePickerProps } from '@/lib/device/date-time-picker';
import type { DeviceServices } from '@/lib/device/device-services';
import { createNativeJpegUpload } from '@/lib/device/native-upload-file';
import { FakeWebRtc } from '@/test/fake-webrtc';

function createFakeSecureStore() {
  const items = new Map<string, string>();
  return {
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    deleteItem: async (key: string) => void items.delete(key),
  };
}

/** Set its value with `fireEvent(picker, 'change', date)`. */
export function FakeDateTimePicker({ label }: DateTimePickerProps) {
  return <View aria-label={label} />;
}

/** The services of one phone. Dialogs confirm, or choose their first option, unless a test says otherwise. */
export function createFakeServices() {
  return {
    apiUrl: 'http://api.test',
    secureStore: createFakeSecureStore(),
    databaseFiles: new FakeDatabaseFiles(),
    dialogs: {
      confirm: jest.fn().mockResolvedValue(true),
      choose: jest.fn(async ({ options }) => options[0].value),
    },
    DateTimePicker: FakeDateTimePicker,
    notifications: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      replaceScheduled: jest.fn().mockResolvedValue(undefined),
      addPressListener: jest.fn().mockReturnValue(() => undefined),
    },
    createJpegUpload: createNativeJpegUpload,
    deleteCachedFiles: jest.fn().mockResolvedValue(undefined),
    sharing: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareCsvFile: jest.fn().mockResolvedValue(undefined),
    },
    webRtc: new FakeWebRtc(),
    callAudio: { setMode: jest.fn() },
  } satisfies DeviceServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
