import type { AuthResponse } from '@niblick/domain';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/lib/api/api-client';
import { getErrorMessage } from '@/lib/api/api-error';
import { getDatabaseFileName, openSession, type Session } from '@/lib/auth/session';
import { deleteCredentials, loadCredentials, saveCredentials } from '@/lib/auth/stored-credentials';
import type { DeviceServices } from '@/lib/device/device-services';
import { hideToast } from '@/lib/toast';

export type SessionState =
  | { status: 'loading' }
  | { status: 'failed' }
  /** `notice` is the server's reason when it ended the sign-in. */
  | { status: 'signed_out'; notice: string | null }
  | { status: 'signed_in'; session: Session };

export type SessionManager = {
  state: StoreApi<SessionState>;
  publicApi: ApiClient;
  /** Resumes the stored sign-in, if there is one. */
  restoreSession(): Promise<void>;
  /** Releases the session's resources and stays signed in. */
  closeSession(): Promise<void>;
  startSession(credentials: AuthResponse): Promise<void>;
  /** Keeps the account's database file, so that unsynced changes upload at its next sign-in. */
  signOut(session: Session): Promise<void>;
  /** Signs out and deletes the account's database file. Call it after the server deleted the account. */
  eraseAccount(session: Session): Promise<void>;
};

export function createSessionManager(
  publicApi: ApiClient,
  { secureStore, databaseFiles, deleteCachedFiles }: DeviceServices,
): SessionManager {
  const state = createStore<SessionState>(() => ({ status: 'loading' }));
  // Serializes sign-in, sign-out and token writes, so that a late refresh cannot undo a sign-out.
  const mutex = new Mutex();

  /** Runs `operation` only if `session` is still the current session when its turn comes. */
  function runIfCurrent(session: Session, operation: () => Promise<void>): Promise<void> {
    return mutex.runExclusive(async () => {
      const currentState = state.getState();
      if (currentState.status === 'signed_in' && currentState.session === session) {
        await operation();
      }
    });
  }

  async function activateSession(credentials: AuthResponse): Promise<void> {
    const session: Session = await openSession({
      credentials,
      publicApi,
      databaseFiles,
      tokenListeners: {
        onRefreshed: (refreshed) =>
          runIfCurrent(session, () => saveCredentials(secureStore, refreshed)),
        onRefreshRefused: (error) =>
          runIfCurrent(session, () => endSession(session, getErrorMessage(error))),
      },
    });
    state.setState({ status: 'signed_in', session }, true);
  }

  async function endSession(session: Session, notice: string | null): Promise<void> {
    await deleteCredentials(secureStore);
    state.setState({ status: 'signed_out', notice }, true);
    // A toast can hold the text of a private message.
    hideToast();
    await session.eraseQueryCache();
    await session.close();
    // A failure must not stop an account deletion. The system also clears the cache directory.
    await deleteCachedFiles().catch(() => undefined);
  }

  async function restoreSession(): Promise<void> {
    try {
      const credentials = await loadCredentials(secureStore);
      if (credentials === null) {
        state.setState({ status: 'signed_out', notice: null }, true);
      } else {
        await activateSession(credentials);
      }
    } catch (error) {
      console.error('restoreSession failed', error);
      state.setState({ status: 'failed' }, true);
    }
  }

  async function closeSession(): Promise<void> {
    const currentState = state.getState();
    state.setState({ status: 'loading' }, true);
    if (currentState.status === 'signed_in') {
      await currentState.session.close();
    }
  }

  async function startSession(credentials: AuthResponse): Promise<void> {
    await saveCredentials(secureStore, credentials);
    await activateSession(credentials);
  }

  async function signOut(session: Session): Promise<void> {
    await endSession(session, null);
    // Signing out works offline. The token is erased here, and expires on the server by itself.
    publicApi
      .post('/auth/signout', { refreshToken: session.tokens.getRefreshToken() })
      .catch(() => undefined);
  }

  async function eraseAccount(session: Session): Promise<void> {
    // The deletion may already have ended the session, through a refused refresh.
    await runIfCurrent(session, () => endSession(session, null));
    await session.unsentText.erase();
    await databaseFiles.delete(getDatabaseFileName(session.initialProfile.id));
  }

  return {
    state,
    publicApi,
    restoreSession: () => mutex.runExclusive(restoreSession),
    closeSession: () => mutex.runExclusive(closeSession),
    startSession: (credentials) => mutex.runExclusive(() => startSession(credentials)),
    signOut: (session) => runIfCurrent(session, () => signOut(session)),
    eraseAccount,
  };
}
