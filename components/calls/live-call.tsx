import type { Call } from '@niblick/domain';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { CallBackdrop } from '@/components/calls/call-backdrop';
import { CallControl, CallControlRow } from '@/components/calls/call-control';
import { CallStatus } from '@/components/calls/call-status';
import { CallSurface } from '@/components/calls/call-surface';
import { TopicButton } from '@/components/calls/call-topic';
import { SelfView } from '@/components/calls/self-view';
import { ProfileAvatar } from '@/components/social/profile/profile-avatar';
import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { RADIUS, SPACING } from '@/constants/theme';
import { useCallController } from '@/lib/calls/call-context';
import type { CallMedia } from '@/lib/calls/call-media';
import { createThemedStyles } from '@/lib/theme';
import { showToast } from '@/lib/toast';

type LiveCallProps = { call: Call; media: CallMedia };

/** Every phase in which the camera is open, from dialling to reconnecting. */
export function LiveCall({ call, media }: LiveCallProps): ReactElement {
  const styles = useStyles();
  const { isPeerMuted, isPeerCameraOff } = useStore(media.state);
  const hasConnected = call.connectedAt !== undefined;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <CallSurface background={<CallBackdrop call={call} media={media} />}>
      <View style={styles.header}>
        <View style={styles.peer}>
          {!hasConnected && <ProfileAvatar profile={call.peer} isOnBrand />}
          <View style={styles.shrink}>
            <AppText role="heading" variant="headline" color="onMedia" numberOfLines={1}>
              {call.peer.displayName}
            </AppText>
            <CallStatus call={call} />
          </View>
        </View>
        {hasConnected && <SelfView media={media} />}
      </View>
      <View aria-live="polite" style={styles.notices}>
        {call.phase === 'reconnecting' && (
          <CallNotice icon="wifi-off" text="Weak signal. Hold on." />
        )}
        {isPeerCameraOff && <CallNotice icon="video-off" text="Their camera is off" />}
        {isPeerMuted && <CallNotice icon="mic-off" text="They’re muted" />}
      </View>
      <View style={styles.toolbar}>
        {call.topic && <TopicButton topic={call.topic} callRole={call.role} />}
        <View style={styles.controls}>
          <MediaControls media={media} />
        </View>
      </View>
    </CallSurface>
  );
}

function MediaControls({ media }: { media: CallMedia }): ReactElement {
  const { dispatch } = useCallController();
  const { localStreamId, isMuted, isCameraOff } = useStore(media.state);

  function flipCamera(): void {
    media.flipCamera().catch(() => showToast('The other camera didn’t start.', { tone: 'error' }));
  }

  return (
    <CallControlRow>
      <CallControl
        icon={isMuted ? 'mic-off' : 'mic'}
        label="Mute"
        checked={isMuted}
        onPress={() => media.setMuted(!isMuted)}
      />
      <CallControl
        icon={isCameraOff ? 'video-off' : 'video'}
        label="Video off"
        checked={isCameraOff}
        onPress={() => media.setCameraOff(!isCameraOff)}
      />
      <CallControl
        icon="switch-camera"
        label="Flip"
        disabled={localStreamId === null || isCameraOff}
        onPress={flipCamera}
      />
      <CallControl
        icon="phone-off"
        label="End"
        tone="destructive"
        onPress={() => dispatch({ type: 'leave' })}
      />
    </CallControlRow>
  );
}

function CallNotice({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.notice}>
      <Icon name={icon} size="sm" color="flag" />
      <AppText variant="detailStrong" color="onMedia" style={styles.shrink}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  peer: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.xs,
  },
  shrink: { flexShrink: 1 },
  notices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
  notice: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.brandShadow,
  },
  toolbar: { borderRadius: RADIUS.lg, backgroundColor: colors.brandShadow },
  controls: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
}));
