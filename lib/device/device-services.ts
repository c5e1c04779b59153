import { createContext, use } from 'react';

import type { CallAudio } from '@/lib/device/call-audio';
import type { DatabaseFiles } from '@/lib/device/database-files';
import type { DateTimePicker } from '@/lib/device/date-time-picker';
import type { Dialogs } from '@/lib/device/dialogs';
import type { Notifications } from '@/lib/device/notifications';
import type { SecureStore } from '@/lib/device/secure-store';
import type { Sharing } from '@/lib/device/sharing';
import type { CreateJpegUpload } from '@/lib/device/upload-file';
import type { WebRtc } from '@/lib/device/webrtc';

/** The dependencies that an entry point passes to the root component. */
export type DeviceServices = {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  secureStore: SecureStore;
  databaseFiles: DatabaseFiles;
  dialogs: Dialogs;
  DateTimePicker: DateTimePicker;
  notifications: Notifications;
  sharing: Sharing;
  createJpegUpload: CreateJpegUpload;
  /** Deletes the exported files, the copies of picked photos and the downloaded images. */
  deleteCachedFiles: () => Promise<void>;
  webRtc: WebRtc;
  callAudio: CallAudio;
};

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const services = use(DeviceServicesContext);
  if (services === null) {
    throw new Error('useDeviceServices must be called inside DeviceServicesContext');
  }
  return services;
}
