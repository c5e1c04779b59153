import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_WINDOW_HEIGHT, SIZE, SPACING } from '@/constants/theme';

export const GUIDE_HEADER_HEIGHT = SIZE.touchTarget + 2 * SPACING.xs;

export const VIDEO_ASPECT_RATIO = 16 / 9;
/** The animation at the right of a video. The mini player omits the caption, which would be illegible. */
const ANIMATION_ASPECT_RATIO = 800 / 720;
/** Leaves room for the written guide in a wide window. */
const MAX_SLOT_HEIGHT_RATIO = 0.4;
const MINI_PLAYER_SIZES = {
  regular: { videoHeight: 63, padding: SPACING.sm },
  compact: { videoHeight: 45, padding: SPACING.xs },
};

/** A rectangle in the coordinates of the root view. */
export type Frame = { left: number; top: number; width: number; height: number };

export type MiniPlayerLayout = {
  cardFrame: Frame;
  videoFrame: Frame;
  bottomInset: number;
  isCompact: boolean;
};

/** The frame of the video on the guide screen, directly below the header. */
export function useVideoSlotFrame(): Frame {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = windowSize.width - insets.left - insets.right;
  return {
    left: insets.left,
    top: insets.top + GUIDE_HEADER_HEIGHT,
    width,
    height: Math.min(width / VIDEO_ASPECT_RATIO, windowSize.height * MAX_SLOT_HEIGHT_RATIO),
  };
}

export function useMiniPlayerLayout(rootHeight: number, hasTabBar: boolean): MiniPlayerLayout {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isCompact = rootHeight < COMPACT_WINDOW_HEIGHT;
  const { videoHeight, padding } = MINI_PLAYER_SIZES[isCompact ? 'compact' : 'regular'];
  const contentBottom = rootHeight - insets.bottom - (hasTabBar ? SIZE.tabBar : 0);
  const cardHeight = videoHeight + 2 * padding;

  const cardFrame = {
    left: insets.left + SPACING.md,
    top: contentBottom - padding - cardHeight,
    width: windowSize.width - insets.left - insets.right - 2 * SPACING.md,
    height: cardHeight,
  };
  const videoFrame = {
    left: cardFrame.left + padding,
    top: cardFrame.top + padding,
    width: videoHeight * ANIMATION_ASPECT_RATIO,
    height: videoHeight,
  };
  return { cardFrame, videoFrame, bottomInset: cardHeight + 2 * padding, isCompact };
}
