import type { Call } from '@niblick/domain';
import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/button';
import { VideoCameraEmblem } from '@/components/ui/emblems';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/stack-header';
import { useCallController } from '@/lib/calls/call-context';
import { useDeviceServices } from '@/lib/device/device-services';

/** Says why the system is about to ask. */
export function PermissionExplanation({ call }: { call: Call }): ReactElement {
  const { dispatch } = useCallController();
  // Android's Bluetooth prompt mentions only "nearby devices".
  const headsetHint =
    Platform.OS === 'android' ? ' If it asks about nearby devices, that’s for your headset.' : '';

  return (
    <PermissionLayout
      title="Be seen and heard"
      message={`Your phone will ask for the camera and microphone, so that ${call.peer.displayName} can see and hear you.${headsetHint} Niblick never records a call.`}
    >
      <Button label="Continue" onPress={() => dispatch({ type: 'request_permissions' })} />
    </PermissionLayout>
  );
}

export function PermissionDenied({ call }: { call: Call }): ReactElement {
  const { dispatch } = useCallController();
  const { webRtc } = useDeviceServices();
  const { deniedDevices = [] } = call;
  const deviceNames = deniedDevices.join(' and ');

  return (
    <PermissionLayout
      isDenied
      title={`Calls need your ${deviceNames}`}
      message={`Allow Niblick to use the ${deviceNames} in your phone’s Settings, then try again.`}
    >
      <Button label="Open Settings" icon="settings" onPress={webRtc.openPermissionSettings} />
      <Button
        label="Try again"
        variant="secondary"
        onPress={() => dispatch({ type: 'request_permissions' })}
      />
    </PermissionLayout>
  );
}

type PermissionLayoutProps = {
  isDenied?: boolean;
  title: string;
  message: string;
  children: ReactNode;
};

function PermissionLayout({
  isDenied,
  title,
  message,
  children,
}: PermissionLayoutProps): ReactElement {
  return (
    <Screen header={<StackHeader title="Video call" leading="close" />} footer={children}>
      <EmptyState emblem={<VideoCameraEmblem isOff={isDenied} />} title={title} message={message} />
    </Screen>
  );
}
