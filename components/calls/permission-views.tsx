import type { Call } from '@niblick/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/stack-header';
import { StateIcon, StateLayout } from '@/components/ui/state-layout';
import { SPACING } from '@/constants/theme';
import { useCallController } from '@/lib/calls/call-context';
import { useDeviceServices } from '@/lib/device/device-services';

/** Says why the system is about to ask. */
export function PermissionExplanation({ call }: { call: Call }): ReactElement {
  const { dispatch } = useCallController();

  return (
    <PermissionLayout
      icons={['video', 'mic']}
      title="Be seen and heard"
      message={`Your phone will ask for the camera and microphone, so that ${call.peer.displayName} can see and hear you. Niblick never records a call.`}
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
      icons={deniedDevices.map((device) => (device === 'camera' ? 'video-off' : 'mic-off'))}
      title={`Calls need your ${deviceNames}`}
      message={`Allow Niblick to use the ${deviceNames} in Settings, then try again.`}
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
  icons: IconName[];
  title: string;
  message: string;
  children: ReactNode;
};

function PermissionLayout({
  icons,
  title,
  message,
  children,
}: PermissionLayoutProps): ReactElement {
  const illustration = (
    <View style={styles.icons}>
      {icons.map((name) => (
        <StateIcon key={name} name={name} />
      ))}
    </View>
  );

  return (
    <Screen header={<StackHeader title="Video call" leading="close" />} footer={children}>
      <StateLayout illustration={illustration} title={title} message={message} />
    </Screen>
  );
}

const styles = StyleSheet.create({ icons: { flexDirection: 'row', gap: SPACING.md } });
