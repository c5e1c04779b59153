import { useDeferredValue, type ReactNode } from 'react';

/** Mounts the end of a long screen after its first render, so that the top shows sooner. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
