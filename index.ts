import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { Root } from '@/app/root';
import { parseApiUrl } from '@/lib/device/api-url';
import type { DeviceServices } from '@/lib/device/device-services';
import { deleteNativeCachedFiles } from '@/lib/device/native-cached-files';
import { createNativeCallAudio } from '@/lib/device/native-call-audio';
import { nativeDatabaseFiles } from '@/lib/device/native-database-files';
import { NativeDateTimePicker } from '@/lib/device/native-date-time-picker';
import { nativeDialogs } from '@/lib/device/native-dialogs';
import { createNativeNotifications } from '@/lib/device/native-notifications';
import { nativeSecureStore } from '@/lib/device/native-secure-store';
import { nativeSharing } from '@/lib/device/native-sharing';
import { createNativeJpegUpload } from '@/lib/device/native-upload-file';
import { nativeWebRtc } from '@/lib/device/native-webrtc';

// Root hides the splash screen once the fonts and the session have loaded.
void preventAutoHideAsync();

const services: DeviceServices = {
  apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL),
  secureStore: nativeSecureStore,
  databaseFiles: nativeDatabaseFiles,
  dialogs: nativeDialogs,
  DateTimePicker: NativeDateTimePicker,
  notifications: createNativeNotifications(),
  sharing: nativeSharing,
  createJpegUpload: createNativeJpegUpload,
  deleteCachedFiles: deleteNativeCachedFiles,
  webRtc: nativeWebRtc,
  callAudio: createNativeCallAudio(),
};

registerRootComponent(() => createElement(Root, { services }));
