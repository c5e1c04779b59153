import { VideoView, type VideoViewProps } from 'expo-video';
import { type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { MOTION } from '@/constants/theme';
import { hasVideoFrame } from '@/lib/guides/playback';
import { useGuidePlayer, usePlaybackField, usePlaybackStatus } from '@/lib/guides/player-context';
import type { Frame } from '@/lib/guides/player-layout';
import { createThemedStyles } from '@/lib/theme';

const FULLSCREEN_OPTIONS: VideoViewProps['fullscreenOptions'] = {
  enable: true,
  orientation: 'landscape',
};

type VideoOverlayProps = { frame: Frame; borderRadius: number };

/** The app's only VideoView. Touches pass through it to the slot or the mini player below. */
export function VideoOverlay({ frame, borderRadius }: VideoOverlayProps): ReactElement | null {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const { state, videoViewRef } = useGuidePlayer();
  const player = useStore(state, (current) => current.player);
  const status = usePlaybackStatus(usePlaybackField('guide')?.id);
  const [isFullscreen, setIsFullscreen] = useState(false);
  const [isPictureInPicture, setIsPictureInPicture] = useState(false);

  // Releasing the player does not close the system's windows, which would cover an incoming call.
  useEffect(() => {
    if (player !== null) return;
    if (isFullscreen) void videoViewRef.current?.exitFullscreen();
    // On Android only the user can end Picture in Picture, and this method throws.
    if (isPictureInPicture && Platform.OS !== 'android') {
      void videoViewRef.current?.stopPictureInPicture();
    }
  }, [player, isFullscreen, isPictureInPicture, videoViewRef]);

  // Android hides the app's views during Picture in Picture. It restores them only if the VideoView
  // is still mounted at the end, and startsPictureInPictureAutomatically has not been switched off.
  if (player === null && !isFullscreen && !isPictureInPicture) return null;
  const startsAutomatically = isPictureInPicture || status === 'playing' || status === 'buffering';

  return (
    <Animated.View
      aria-hidden={!isFullscreen}
      style={[
        styles.overlay,
        frame,
        {
          borderRadius,
          opacity: hasVideoFrame(status) ? 1 : 0,
          pointerEvents: isFullscreen ? 'auto' : 'none',
          transitionProperty: ['left', 'top', 'width', 'height', 'borderRadius', 'opacity'],
          transitionDuration: isMotionReduced ? 0 : MOTION.enterDurationMs,
        },
      ]}
    >
      <VideoView
        ref={videoViewRef}
        player={player}
        // Android's default SurfaceView ignores opacity and rounded corners.
        surfaceType="textureView"
        contentFit="contain"
        playsInline
        nativeControls={isFullscreen}
        allowsVideoFrameAnalysis={false}
        fullscreenOptions={FULLSCREEN_OPTIONS}
        onFullscreenEnter={() => setIsFullscreen(true)}
        onFullscreenExit={() => setIsFullscreen(false)}
        allowsPictureInPicture
        startsPictureInPictureAutomatically={startsAutomatically}
        onPictureInPictureStart={() => setIsPictureInPicture(true)}
        onPictureInPictureStop={() => setIsPictureInPicture(false)}
        style={styles.video}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: 'absolute', overflow: 'hidden', backgroundColor: colors.media },
  video: { width: '100%', height: '100%' },
}));
