import { VideoView, type VideoViewProps } from 'expo-video';
import { type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { MOTION, RADIUS } from '@/constants/theme';
import { hasVideoFrame } from '@/lib/guides/playback';
import { VIDEO_ASPECT_RATIO } from '@/lib/guides/player-layout';
import { usePauseInBackground } from '@/lib/guides/use-pause-in-background';
import { useVideoOverlayStore, videoViewRef } from '@/lib/guides/video-overlay-store';
import { createThemedStyles } from '@/lib/theme';

const FULLSCREEN_OPTIONS: VideoViewProps['fullscreenOptions'] = {
  enable: true,
  orientation: 'landscape',
};

/**
 * The app's only VideoView. Touches pass through it to the slot or the mini player below. The root
 * renders it, so that neither a sign-out nor a crash unmounts it during Picture in Picture.
 */
export function VideoOverlay(): ReactElement | null {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const { player, status, frame, isMinimized } = useVideoOverlayStore();
  const [isFullscreen, setIsFullscreen] = useState(false);
  const [isPictureInPicture, setIsPictureInPicture] = useState(false);
  const isPlaying = status === 'playing' || status === 'buffering';
  // Android's full screen is another activity, which puts the app in the background and pauses the
  // player by itself when the phone locks.
  const isInOtherActivity = isFullscreen && Platform.OS === 'android';
  usePauseInBackground(player, isPlaying && !isPictureInPicture && !isInOtherActivity);

  // Releasing the player does not close the system's windows, which would cover an incoming call.
  useEffect(() => {
    if (player !== null) return;
    if (isFullscreen) void videoViewRef.current?.exitFullscreen();
    // On Android only the user can end Picture in Picture, and this method throws.
    if (isPictureInPicture && Platform.OS !== 'android') {
      void videoViewRef.current?.stopPictureInPicture();
    }
  }, [player, isFullscreen, isPictureInPicture]);

  // Android hides the app's views during Picture in Picture. It restores them only if the VideoView
  // is still mounted at the end, and startsPictureInPictureAutomatically has not been switched off.
  if (player === null && !isFullscreen && !isPictureInPicture) return null;
  const startsAutomatically = isPictureInPicture || isPlaying;

  return (
    <Animated.View
      aria-hidden={!isFullscreen}
      style={[
        styles.overlay,
        frame,
        {
          borderRadius: isMinimized ? RADIUS.sm : 0,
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
        style={isMinimized ? styles.croppedVideo : styles.video}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: 'absolute', overflow: 'hidden', backgroundColor: colors.media },
  video: { width: '100%', height: '100%' },
  croppedVideo: { height: '100%', aspectRatio: VIDEO_ASPECT_RATIO, alignSelf: 'flex-end' },
}));
