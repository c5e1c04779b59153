import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  startTransition,
  use,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

/** Longer than a screen transition, so that hidden screens do not render during one. */
const PAUSE_DELAY_MS = 500;

const BackgroundPauseContext = createContext(false);
const ScreenActivityContext = createContext(true);

/** Only an active screen reads SQLite again after a write. */
export function useIsScreenActive(): boolean {
  return use(ScreenActivityContext);
}

type BackgroundPauseProps = { isPaused: boolean; children: ReactNode };

/** While `isPaused` is true, only the focused screen among `children` is active. */
export function BackgroundPause({ isPaused, children }: BackgroundPauseProps): ReactElement {
  const [wasPaused, setWasPaused] = useState(isPaused);

  useEffect(() => {
    if (isPaused === wasPaused) return undefined;
    const timer = setTimeout(() => startTransition(() => setWasPaused(isPaused)), PAUSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPaused, wasPaused]);

  return <BackgroundPauseContext value={wasPaused}>{children}</BackgroundPauseContext>;
}

/** Wraps each screen, so that a change of focus alone does not render the users of its queries. */
export function ScreenActivity({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const isBackgroundPaused = use(BackgroundPauseContext);

  return (
    <ScreenActivityContext value={isFocused || !isBackgroundPaused}>
      {children}
    </ScreenActivityContext>
  );
}
