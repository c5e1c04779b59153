import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DeviceServicesContext, type DeviceServices } from '@/lib/device/device-services';

export function Root({ services }: { services: DeviceServices }): ReactElement {
  return (
    <DeviceServicesContext value={services}>
      <SafeAreaProvider />
    </DeviceServicesContext>
  );
}
