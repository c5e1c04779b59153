import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { SIZE } from '@/constants/theme';
import type { PlaybackStatus } from '@/lib/guides/playback';
import { useGuidePlayer } from '@/lib/guides/player-context';
import { useTheme } from '@/lib/theme';

export function PlaybackButton({ status }: { status: PlaybackStatus }): ReactElement {
  const { colors } = useTheme();
  const { togglePlayback, retryPlayback } = useGuidePlayer();

  switch (status) {
    case 'loading':
    case 'buffering':
      return (
        <ActivityIndicator
          accessible
          accessibilityLabel="Loading video"
          color={colors.primary}
          style={styles.spinner}
        />
      );
    case 'playing':
      return <IconButton icon="pause" label="Pause" onPress={togglePlayback} />;
    case 'ended':
      return <IconButton icon="rotate-ccw" label="Watch again" onPress={togglePlayback} />;
    case 'failed':
      return <IconButton icon="refresh-cw" label="Reload video" onPress={retryPlayback} />;
    default:
      return (
        <IconButton
          icon="play"
          label="Play"
          disabled={status !== 'paused'}
          onPress={togglePlayback}
        />
      );
  }
}

const styles = StyleSheet.create({
  spinner: { width: SIZE.touchTarget, height: SIZE.touchTarget },
});
