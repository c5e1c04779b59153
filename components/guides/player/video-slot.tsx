import type { GuideVideo } from '@niblick/domain';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Poster } from '@/components/guides/poster';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { showCallScreen, useIsCallInProgress } from '@/lib/calls/call-context';
import { useGuidePlayer, usePlaybackStatus } from '@/lib/guides/player-context';
import { useVideoSlotFrame } from '@/lib/guides/player-layout';
import { createThemedStyles } from '@/lib/theme';

/** Centres the slot's wide crop on the poster's artwork. */
const POSTER_POSITION = { top: '28%', left: '50%' };

type VideoSlotProps = { guide: GuideVideo; onPlay: () => void };

/** The area that VideoOverlay covers on the guide screen. It shows whenever there is no picture. */
export function VideoSlot({ guide, onPlay }: VideoSlotProps): ReactElement {
  const styles = useStyles();
  const { height } = useVideoSlotFrame();
  const { togglePlayback, retryPlayback } = useGuidePlayer();
  const status = usePlaybackStatus(guide.id);
  const isCallInProgress = useIsCallInProgress();

  function renderContent(): ReactElement {
    if (isCallInProgress) {
      return (
        <SlotMessage
          icon="video"
          title="Watch this after your call"
          action={{ label: 'Return to call', onPress: showCallScreen }}
        />
      );
    }
    switch (status) {
      case 'offline':
        return (
          <SlotMessage
            icon="wifi-off"
            title="You're offline"
            detail="The video will be back when you have a signal."
          />
        );
      case 'failed':
        return (
          <SlotMessage
            icon="circle-alert"
            title="The video didn’t play"
            action={{ label: 'Try again', onPress: retryPlayback }}
          />
        );
      case 'idle':
        return (
          <View style={[styles.content, styles.scrim]}>
            <Button label="Play video" icon="play" variant="onBrand" onPress={onPlay} />
          </View>
        );
      default:
        // PlayerControls has the accessible equivalent.
        return (
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={togglePlayback}
            style={StyleSheet.absoluteFill}
          />
        );
    }
  }

  return (
    <Poster guide={guide} contentPosition={POSTER_POSITION} style={{ height }}>
      {renderContent()}
    </Poster>
  );
}

type SlotMessageProps = {
  icon: IconName;
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
};

function SlotMessage({ icon, title, detail, action }: SlotMessageProps): ReactElement {
  const styles = useStyles();
  const textProps = { align: 'center', maxFontSizeMultiplier: MAX_FONT_SCALE.compact } as const;

  return (
    <View style={[styles.content, styles.message]}>
      <Icon name={icon} color="flag" />
      <AppText role="alert" variant="heading" color="onBrand" {...textProps}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="detail" color="onBrandSecondary" {...textProps}>
          {detail}
        </AppText>
      )}
      {action && <Button {...action} variant="onBrand" style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
  },
  action: { marginTop: SPACING.sm },
  scrim: { backgroundColor: colors.scrim },
  message: { backgroundColor: colors.brandShadow },
}));
