import { type ReactElement, useState } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/constants/theme';
import { formatVideoProgress, formatVideoTime } from '@/lib/format/guide';
import { useGuidePlayer, usePlaybackField } from '@/lib/guides/player-context';
import { createThemedStyles } from '@/lib/theme';

const SEEK_STEP_SECONDS = 5;
const THUMB_SIZE = 12;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type SeekBarProps = { durationSeconds: number; disabled: boolean };

export function SeekBar({ durationSeconds, disabled }: SeekBarProps): ReactElement {
  const styles = useStyles();
  const { seekTo } = useGuidePlayer();
  const playbackSeconds = usePlaybackField('positionSeconds') ?? 0;
  const [trackWidth, setTrackWidth] = useState(0);
  const [dragSeconds, setDragSeconds] = useState<number | null>(null);
  const positionSeconds = disabled ? 0 : Math.min(dragSeconds ?? playbackSeconds, durationSeconds);
  const thumbX = (positionSeconds / durationSeconds) * trackWidth;

  function toSeconds(x: number): number {
    return clamp(x / trackWidth, 0, 1) * durationSeconds;
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? SEEK_STEP_SECONDS : -SEEK_STEP_SECONDS;
    seekTo(clamp(positionSeconds + step, 0, durationSeconds));
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(!disabled)
    .minDistance(SPACING.xs)
    .onUpdate(({ x }) => setDragSeconds(toSeconds(x)))
    .onEnd(({ x }) => seekTo(toSeconds(x)))
    .onFinalize(() => setDragSeconds(null));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .enabled(!disabled)
    .onEnd(({ x }) => seekTo(toSeconds(x)));

  return (
    <View style={styles.seekBar}>
      <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label="Video position"
          aria-disabled={disabled}
          aria-valuemin={0}
          aria-valuemax={Math.floor(durationSeconds)}
          aria-valuenow={Math.floor(positionSeconds)}
          aria-valuetext={formatVideoProgress(positionSeconds, durationSeconds)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={disabled ? undefined : handleAccessibilityAction}
          onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
          style={styles.touchTarget}
        >
          <View style={styles.track}>
            <View style={[styles.progress, { width: thumbX }]} />
          </View>
          {!disabled && <View style={[styles.thumb, { left: thumbX - THUMB_SIZE / 2 }]} />}
        </View>
      </GestureDetector>
      <AppText
        aria-hidden
        variant="detail"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        style={styles.time}
      >
        {`${formatVideoTime(positionSeconds)} / ${formatVideoTime(durationSeconds)}`}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  seekBar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  touchTarget: { flex: 1, height: SIZE.touchTarget, justifyContent: 'center' },
  track: { height: SPACING.xs, borderRadius: RADIUS.full, backgroundColor: colors.divider },
  progress: { flex: 1, borderRadius: RADIUS.full, backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
  time: { fontVariant: ['tabular-nums'] },
}));
