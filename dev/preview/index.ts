import { registerRootComponent } from 'expo';
import { createElement, Fragment } from 'react';

import { Root } from '@/app/root';
import { parseApiUrl } from '@/lib/device/api-url';
import type { DeviceServices } from '@/lib/device/device-services';
import { nativeDatabaseFiles } from '@/lib/device/native-database-files';

import { browserCallAudio } from './browser-call-audio';
import { BrowserDateTimePicker } from './browser-date-time-picker';
import { BrowserDialogHost, browserDialogs } from './browser-dialogs';
import { browserNotifications } from './browser-notifications';
import { browserSecureStore } from './browser-secure-store';
import { browserSharing } from './browser-sharing';
import { createBrowserJpegUpload } from './browser-upload-file';
import { browserWebRtc } from './browser-webrtc';
import { API_URL_STORAGE_KEY } from './storage-keys';

const services: DeviceServices = {
  apiUrl: parseApiUrl(localStorage.getItem(API_URL_STORAGE_KEY) ?? process.env.EXPO_PUBLIC_API_URL),
  secureStore: browserSecureStore,
  databaseFiles: nativeDatabaseFiles,
  dialogs: browserDialogs,
  DateTimePicker: BrowserDateTimePicker,
  notifications: browserNotifications,
  sharing: browserSharing,
  createJpegUpload: createBrowserJpegUpload,
  // The preview writes no files.
  deleteCachedFiles: async () => undefined,
  webRtc: browserWebRtc,
  callAudio: browserCallAudio,
};

registerRootComponent(() =>
  createElement(
    Fragment,
    null,
    createElement(Root, { services }),
    createElement(BrowserDialogHost),
  ),
);
