import type { Call } from '@niblick/domain';
import type { ReactElement } from 'react';

import { CallControl } from '@/components/calls/call-control';
import { PortraitLayout } from '@/components/calls/portrait-layout';
import { AppText } from '@/components/ui/app-text';
import { MAX_FONT_SCALE } from '@/constants/theme';
import { useCallController, useStartCall } from '@/lib/calls/call-context';
import { useOpenThread } from '@/lib/data/threads';
import { describeCallEnd } from '@/lib/format/call';

export function EndedCall({ call }: { call: Call }): ReactElement {
  const { dispatch } = useCallController();
  const startCall = useStartCall();
  const openThread = useOpenThread();
  const { title, message } = describeCallEnd(call);
  const canMessage = call.endReason !== 'offline' && call.endReason !== 'refused';

  // Close takes the position of End, so that a late press on End does not place a new call.
  return (
    <PortraitLayout
      peer={call.peer}
      kicker={call.peer.displayName}
      title={title}
      detail={
        <AppText
          color="onBrandSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        >
          {message}
        </AppText>
      }
    >
      <CallControl
        icon="video"
        label={call.role === 'caller' ? 'Call again' : 'Call back'}
        tone="primary"
        onPress={() => startCall(call.peer, call.role === 'caller' ? call.topic : null)}
      />
      {canMessage && (
        <CallControl
          icon="message-circle"
          label="Message"
          onPress={() => openThread(call.peer.id)}
        />
      )}
      <CallControl icon="x" label="Close" onPress={() => dispatch({ type: 'leave' })} />
    </PortraitLayout>
  );
}
