import type { Call } from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useStore } from 'zustand';

import { PeerPortrait } from '@/components/calls/peer-portrait';
import type { CallMedia } from '@/lib/calls/call-media';
import { useDeviceServices } from '@/lib/device/device-services';
import { createThemedStyles, useTheme } from '@/lib/theme';

const HEADER_GRADIENT_HEIGHT = 200;
/** Evenly spaced from the top. The eased tail leaves no visible edge. */
const HEADER_GRADIENT_OPACITIES = [0.7, 0.68, 0.64, 0.57, 0.4, 0.22, 0.08, 0];

/** The full-screen picture: the user's own video until the call connects, and then the peer's. */
export function CallBackdrop({ call, media }: { call: Call; media: CallMedia }): ReactElement {
  const styles = useStyles();
  const { VideoView } = useDeviceServices().webRtc;
  const state = useStore(media.state);
  const showsPeer = call.connectedAt !== undefined;
  const streamId = showsPeer ? state.remoteStreamId : state.localStreamId;
  const isCameraOff = showsPeer ? state.isPeerCameraOff : state.isCameraOff;

  return (
    <>
      {streamId !== null && (
        <VideoView
          key={streamId}
          streamId={streamId}
          isMirrored={!showsPeer && state.facingMode === 'user'}
        />
      )}
      {streamId === null || isCameraOff ? (
        <View style={[StyleSheet.absoluteFill, styles.portrait]}>
          <PeerPortrait peer={call.peer} isPulsing={!showsPeer} />
        </View>
      ) : (
        <HeaderGradient />
      )}
      {call.phase === 'reconnecting' && <View style={[StyleSheet.absoluteFill, styles.scrim]} />}
    </>
  );
}

/** Keeps the header readable over a bright picture. */
function HeaderGradient(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View aria-hidden>
      <Svg width="100%" height={insets.top + HEADER_GRADIENT_HEIGHT}>
        <Defs>
          <LinearGradient id="call-header" x1="0" y1="0" x2="0" y2="1">
            {HEADER_GRADIENT_OPACITIES.map((opacity, index, opacities) => (
              <Stop
                key={opacity}
                offset={index / (opacities.length - 1)}
                stopColor={colors.media}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#call-header)" />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The padding lifts the portrait clear of the self view and the controls.
  portrait: { justifyContent: 'center', paddingBottom: '40%', backgroundColor: colors.brand },
  scrim: { backgroundColor: colors.scrim },
}));
