import type { StackNavigationState } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { MiniPlayer } from '@/components/guides/player/mini-player';
import { BottomInsetContext } from '@/lib/bottom-inset';
import { useGuidePlayer, usePlaybackField, usePlaybackStatus } from '@/lib/guides/player-context';
import { useMiniPlayerLayout, useVideoSlotFrame } from '@/lib/guides/player-layout';
import { hideVideoOverlay, showVideoOverlay } from '@/lib/guides/video-overlay-store';
import type { StackParamList } from '@/lib/navigation/routes';

type PlayerHostProps = { state: StackNavigationState<StackParamList>; children: ReactNode };

/**
 * Wraps the stack's screens, and positions VideoOverlay above them: over the slot of its own guide
 * screen, and in the mini player everywhere else.
 */
export function PlayerHost({ state, children }: PlayerHostProps): ReactElement {
  const route = state.routes[state.index];
  const { state: playerState, closePlayer } = useGuidePlayer();
  const player = useStore(playerState, (current) => current.player);
  const guide = usePlaybackField('guide');
  const status = usePlaybackStatus(guide?.id);
  const slotFrame = useVideoSlotFrame();
  // Measured, because on Android the window's height can exclude the system bars.
  const [rootHeight, setRootHeight] = useState(useWindowDimensions().height);
  const miniLayout = useMiniPlayerLayout(rootHeight, route?.name === 'Tabs');
  const isOnGuideScreen =
    route?.params !== undefined && 'guideId' in route.params && route.params.guideId === guide?.id;
  const isMinimized = guide !== undefined && !isOnGuideScreen;
  const frame = isMinimized ? miniLayout.videoFrame : slotFrame;

  useLayoutEffect(() => {
    showVideoOverlay({ player, status, frame, isMinimized });
    return hideVideoOverlay;
  }, [player, status, frame, isMinimized]);

  // A compact window has no room for both the score steppers and the mini player.
  const isCompactScorecard = route?.name === 'Scorecard' && miniLayout.isCompact;
  useEffect(() => {
    if (isCompactScorecard) closePlayer();
  }, [isCompactScorecard, closePlayer]);

  return (
    <View onLayout={(event) => setRootHeight(event.nativeEvent.layout.height)} style={styles.host}>
      <BottomInsetContext value={isMinimized ? miniLayout.bottomInset : 0}>
        {children}
      </BottomInsetContext>
      {isMinimized && <MiniPlayer guide={guide} layout={miniLayout} />}
    </View>
  );
}

const styles = StyleSheet.create({ host: { flex: 1 } });
