import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useSession } from '@/lib/auth/session-context';
import { useIsCallInProgress } from '@/lib/calls/call-context';
import { useIsOffline } from '@/lib/data/connectivity';
import { fetchVideoPath } from '@/lib/data/guides';
import { useDeviceServices } from '@/lib/device/device-services';
import { getPlaybackStatus, type Playback, type PlaybackStatus } from '@/lib/guides/playback';
import { createPlayerController, type PlayerController } from '@/lib/guides/player-controller';

const GuidePlayerContext = createContext<PlayerController | null>(null);

export function GuidePlayerProvider({ children }: { children: ReactNode }): ReactElement {
  const session = useSession();
  const { apiUrl } = useDeviceServices();
  const isOffline = useIsOffline();
  const isCallInProgress = useIsCallInProgress();
  const [guidePlayer] = useState(() =>
    createPlayerController(async (id) => apiUrl + (await fetchVideoPath(session, id))),
  );
  const { state, closePlayer, retryPlayback } = guidePlayer;
  const hasPlayback = useStore(state, ({ playback }) => playback !== null);

  // On iOS a player sets the audio session to playback only, which would cut a call's microphone.
  useEffect(() => {
    if (isCallInProgress && hasPlayback) closePlayer();
  }, [isCallInProgress, hasPlayback, closePlayer]);

  useEffect(() => {
    if (!isOffline) retryPlayback();
  }, [isOffline, retryPlayback]);

  // The provider unmounts at sign-out.
  useEffect(() => closePlayer, [closePlayer]);

  return <GuidePlayerContext value={guidePlayer}>{children}</GuidePlayerContext>;
}

export function useGuidePlayer(): PlayerController {
  const guidePlayer = use(GuidePlayerContext);
  if (guidePlayer === null) {
    throw new Error('useGuidePlayer must be called inside GuidePlayerProvider');
  }
  return guidePlayer;
}

/** Subscribes to one field of the current playback. Returns undefined while the player is closed. */
export function usePlaybackField<Field extends keyof Playback>(
  field: Field,
): Playback[Field] | undefined {
  return useStore(useGuidePlayer().state, ({ playback }) => playback?.[field]);
}

/**
 * The position in whole seconds. Each render that it causes restarts every deferred render in the
 * app, and on a slow phone four a second would keep a screen's lower sections from appearing.
 */
export function useElapsedSeconds(): number {
  return useStore(useGuidePlayer().state, ({ playback }) =>
    Math.floor(playback?.positionSeconds ?? 0),
  );
}

/** A guide that is not in the player is `idle` or `offline`. */
export function usePlaybackStatus(guideId: string | undefined): PlaybackStatus {
  const isOffline = useIsOffline();
  return useStore(useGuidePlayer().state, ({ playback }) =>
    getPlaybackStatus(playback?.guide.id === guideId ? playback : null, isOffline),
  );
}
