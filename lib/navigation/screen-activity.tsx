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

/** Lets the next screen open before the hidden ones render again. */
const RESUME_DELAY_MS = 1000;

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
  if (isPaused && !wasPaused) setWasPaused(true);

  useEffect(() => {
    if (isPaused || !wasPaused) return undefined;
    const timer = setTimeout(() => startTransition(() => setWasPaused(false)), RESUME_DELAY_MS);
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
