import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { RADIUS, SIZE } from '@/constants/theme';
import type { CallMedia } from '@/lib/calls/call-media';
import { useDeviceServices } from '@/lib/device/device-services';
import { createThemedStyles } from '@/lib/theme';

const WINDOW_HEIGHT_FRACTION = 0.18;

export function SelfView({ media }: { media: CallMedia }): ReactElement {
  const styles = useStyles();
  const { VideoView } = useDeviceServices().webRtc;
  const { localStreamId, facingMode, isCameraOff } = useStore(media.state);
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const cameraLabel = facingMode === 'user' ? 'Your front camera' : 'Your back camera';

  return (
    <View
      accessible
      role="img"
      aria-label={isCameraOff ? 'Your camera is off' : cameraLabel}
      style={[styles.frame, { height }]}
    >
      {localStreamId === null || isCameraOff ? (
        <Icon name="video-off" color="onBrandSecondary" />
      ) : (
        <VideoView streamId={localStreamId} isMirrored={facingMode === 'user'} isOverlay />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: 0.7,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    borderWidth: SIZE.border,
    borderColor: colors.mediaControl,
    backgroundColor: colors.brandShadow,
  },
}));
