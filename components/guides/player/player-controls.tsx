import type { GuideVideo } from '@niblick/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PlaybackButton } from '@/components/guides/player/playback-button';
import { SeekBar } from '@/components/guides/player/seek-bar';
import { IconButton } from '@/components/ui/icon-button';
import { SIZE, SPACING } from '@/constants/theme';
import { hasVideoFrame } from '@/lib/guides/playback';
import { usePlaybackStatus } from '@/lib/guides/player-context';
import { videoViewRef } from '@/lib/guides/video-overlay-store';
import { createThemedStyles } from '@/lib/theme';
import { showToast } from '@/lib/toast';

/** The controls are below the video, where they never cover its captions. */
export function PlayerControls({ guide }: { guide: GuideVideo }): ReactElement {
  const styles = useStyles();
  const status = usePlaybackStatus(guide.id);
  const isDisabled = !hasVideoFrame(status);

  function startPictureInPicture(): void {
    videoViewRef.current
      ?.startPictureInPicture()
      .catch(() => showToast('Picture in Picture isn’t available on this phone.'));
  }

  return (
    <View style={styles.controls}>
      <PlaybackButton status={status} />
      <SeekBar durationSeconds={guide.durationSeconds} disabled={isDisabled} />
      <IconButton
        icon="picture-in-picture-2"
        label="Picture in Picture"
        disabled={isDisabled}
        onPress={startPictureInPicture}
      />
      <IconButton
        icon="maximize"
        label="Full screen"
        disabled={isDisabled}
        onPress={() => void videoViewRef.current?.enterFullscreen()}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    borderTopWidth: SIZE.border,
    borderBottomWidth: SIZE.border,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
