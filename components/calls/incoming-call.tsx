import type { Call } from '@niblick/domain';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

import { CallControl } from '@/components/calls/call-control';
import { TopicCard } from '@/components/calls/call-topic';
import { PortraitLayout } from '@/components/calls/portrait-layout';
import { useCallController } from '@/lib/calls/call-context';

export function IncomingCall({ call }: { call: Call }): ReactElement {
  const { dispatch } = useCallController();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <PortraitLayout
      peer={call.peer}
      kicker="Incoming video call"
      title={call.peer.displayName}
      isRinging
      detail={call.topic && <TopicCard topic={call.topic} callRole={call.role} />}
    >
      <CallControl
        icon="phone-off"
        label="Decline"
        tone="destructive"
        isLarge
        onPress={() => dispatch({ type: 'leave' })}
      />
      <CallControl
        icon="video"
        label="Accept"
        tone="primary"
        isLarge
        onPress={() => dispatch({ type: 'accept' })}
      />
    </PortraitLayout>
  );
}
