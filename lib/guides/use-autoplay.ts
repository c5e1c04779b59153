import type { GuideVideo } from '@niblick/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent } from 'react';

import { useGuidePlayer } from '@/lib/guides/player-context';

/**
 * Plays `guide` when its screen opens. When the screen loses focus, the video continues in the mini
 * player, unless it has ended or failed.
 */
export function useAutoplay(guide: GuideVideo, issueId: string | undefined): void {
  const { state, openGuide, closePlayer } = useGuidePlayer();

  const handleMount = useEffectEvent(() => openGuide(guide, issueId));
  useEffect(() => handleMount(), []);

  useFocusEffect(
    useCallback(() => {
      return function handleBlur(): void {
        const { playback } = state.getState();
        if (playback?.guide.id !== guide.id) return;
        if (playback.hasEnded || playback.loadStatus === 'failed') closePlayer();
      };
    }, [state, guide.id, closePlayer]),
  );
}
