import { createContext, use } from 'react';

import type { Session } from '@/lib/auth/session';
import type { SessionManager } from '@/lib/auth/session-manager';

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useSessionManager(): SessionManager {
  const sessionManager = use(SessionManagerContext);
  if (sessionManager === null) {
    throw new Error('useSessionManager must be called inside SessionManagerContext');
  }
  return sessionManager;
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (session === null) {
    throw new Error('useSession must be called inside SessionContext');
  }
  return session;
}
