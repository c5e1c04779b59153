import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useDeferredValue, type ReactElement, type ReactNode } from 'react';

const ScreenActivityContext = createContext(false);

/** Only an active screen reads SQLite again after a write. */
export function useIsScreenActive(): boolean {
  return use(ScreenActivityContext);
}

/**
 * A screen is active while it is focused. A hidden tab is also active while the tabs are on top of
 * the stack, so that it is up to date when selected. Hidden screens change in a background render.
 */
export function ScreenActivity({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const isParentActive = useIsScreenActive();
  const isActive = useDeferredValue(isFocused || isParentActive) || isFocused;

  return <ScreenActivityContext value={isActive}>{children}</ScreenActivityContext>;
}
