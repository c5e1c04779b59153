import type { GuideVideo } from '@niblick/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Poster } from '@/components/guides/poster';
import { PlaybackButton } from '@/components/guides/player/playback-button';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/constants/theme';
import { formatVideoProgress } from '@/lib/format/guide';
import type { PlaybackStatus } from '@/lib/guides/playback';
import {
  useElapsedSeconds,
  useGuidePlayer,
  usePlaybackField,
  usePlaybackStatus,
} from '@/lib/guides/player-context';
import type { MiniPlayerLayout } from '@/lib/guides/player-layout';
import { navigationRef } from '@/lib/navigation/routes';
import { createThemedStyles } from '@/lib/theme';

const STATUS_MESSAGES: Partial<Record<PlaybackStatus, string>> = {
  offline: "You're offline",
  failed: 'Didn’t play',
};

type MiniPlayerProps = { guide: GuideVideo; layout: MiniPlayerLayout };

/** The card around the minimized video. VideoOverlay covers its poster. */
export function MiniPlayer({ guide, layout }: MiniPlayerProps): ReactElement {
  const styles = useStyles();
  const { closePlayer } = useGuidePlayer();
  const status = usePlaybackStatus(guide.id);
  const issueId = usePlaybackField('issueId');
  const elapsedSeconds = useElapsedSeconds();
  const { cardFrame, videoFrame, isCompact } = layout;
  const posterFrame = {
    width: videoFrame.width,
    height: videoFrame.height,
    marginLeft: videoFrame.left - cardFrame.left - SIZE.border,
  };

  return (
    <View role="region" aria-label="Mini player" style={[styles.card, cardFrame]}>
      <AppPressable
        aria-label={`Return to ${guide.title}`}
        onPress={() => navigationRef.navigate('Guide', { guideId: guide.id, issueId })}
        style={styles.summary}
      >
        <Poster guide={guide} style={[styles.poster, posterFrame]} />
        <View style={styles.text}>
          <AppText
            variant={isCompact ? 'chip' : 'listTitle'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          >
            {guide.title}
          </AppText>
          <AppText
            variant="detail"
            color="secondaryText"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            style={styles.time}
          >
            {STATUS_MESSAGES[status] ?? formatVideoProgress(elapsedSeconds, guide.durationSeconds)}
          </AppText>
        </View>
      </AppPressable>
      <PlaybackButton status={status} />
      <IconButton icon="x" label="Close player" color="text" onPress={closePlayer} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.md,
    borderWidth: SIZE.border,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  poster: { borderRadius: RADIUS.sm },
  text: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
}));
