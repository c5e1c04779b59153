import type { AccountKey, AuthResponse, DeletionStatus } from '@niblick/domain';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/lib/api/api-client';
import { getErrorMessage } from '@/lib/api/api-error';
import { eraseRecoveryToken, saveRecoveryToken } from '@/lib/auth/recovery-tokens';
import { getDatabaseFileName, openSession, type Session } from '@/lib/auth/session';
import {
  addStoredAccount,
  hasStoredAccount,
  listStoredAccounts,
  removeStoredAccount,
} from '@/lib/auth/stored-accounts';
import { deleteCredentials, loadCredentials, saveCredentials } from '@/lib/auth/stored-credentials';
import { eraseUnsentText } from '@/lib/data/unsent-text-store';
import type { DeviceServices } from '@/lib/device/device-services';
import { hideToast } from '@/lib/toast';

export type SessionState =
  | { status: 'loading' }
  | { status: 'failed' }
  /** `notice` says why the sign-in ended, unless the user signed out. */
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
  /** Signs `account` out and erases its data here. Call it only after the server has deleted it. */
  eraseAccount(account: AccountKey): Promise<void>;
};

export function createSessionManager(
  publicApi: ApiClient,
  { secureStore, databaseFiles, deleteCachedFiles }: DeviceServices,
): SessionManager {
  const state = createStore<SessionState>(() => ({ status: 'loading' }));
  // Serializes sign-in, sign-out and token writes, so that a late refresh cannot undo a sign-out.
  const mutex = new Mutex();

  function getCurrentSession(): Session | null {
    const currentState = state.getState();
    return currentState.status === 'signed_in' ? currentState.session : null;
  }

  /** Runs `operation` only if `session` is still the current session when its turn comes. */
  function runIfCurrent(session: Session, operation: () => Promise<void>): Promise<void> {
    return mutex.runExclusive(async () => {
      if (getCurrentSession() === session) {
        await operation();
      }
    });
  }

  async function storeTokens(credentials: AuthResponse): Promise<void> {
    await saveRecoveryToken(credentials);
    await saveCredentials(secureStore, credentials);
  }

  async function activateSession(credentials: AuthResponse): Promise<void> {
    await addStoredAccount(credentials.profile);
    const session: Session = await openSession({
      credentials,
      publicApi,
      databaseFiles,
      tokenListeners: {
        onRefreshed: (refreshed) => runIfCurrent(session, () => storeTokens(refreshed)),
        onRefreshRefused: async (error) => {
          await runIfCurrent(session, () => endSession(session, getErrorMessage(error)));
          await eraseDeletedAccounts();
        },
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
      void eraseDeletedAccounts();
    } catch (error) {
      console.error('restoreSession failed', error);
      state.setState({ status: 'failed' }, true);
    }
  }

  async function closeSession(): Promise<void> {
    const session = getCurrentSession();
    state.setState({ status: 'loading' }, true);
    await session?.close();
  }

  async function startSession(credentials: AuthResponse): Promise<void> {
    await storeTokens(credentials);
    await activateSession(credentials);
  }

  async function signOut(session: Session): Promise<void> {
    await endSession(session, null);
    // Signing out works offline. The token is erased here, and expires on the server by itself.
    publicApi
      .post('/auth/signout', { refreshToken: session.tokens.getRefreshToken() })
      .catch(() => undefined);
  }

  async function eraseAccount({ id, email }: AccountKey): Promise<void> {
    const session = getCurrentSession();
    if (session?.initialProfile.id === id) {
      await endSession(session, null);
    }
    // The deleting device can learn of the deletion twice: from its request and from a refresh.
    if (await hasStoredAccount(id)) {
      await eraseRecoveryToken(id);
      await eraseUnsentText(id);
      await databaseFiles.delete(getDatabaseFileName(id));
      await removeStoredAccount(id);
    }
    if (state.getState().status === 'signed_out') {
      const notice = `The account ${email} has been deleted.`;
      state.setState({ status: 'signed_out', notice }, true);
    }
  }

  /** Erases each signed-out account whose deletion the server confirms. Never rejects. */
  async function eraseDeletedAccounts(): Promise<void> {
    try {
      for (const account of await listStoredAccounts()) {
        if (account.id === getCurrentSession()?.initialProfile.id) continue;
        const status = await publicApi.post<DeletionStatus>('/auth/deletion-status', account);
        if (status.isDeleted) {
          await mutex.runExclusive(() => eraseAccount(account));
        }
      }
    } catch {
      // The data stays, and the next start asks again.
    }
  }

  return {
    state,
    publicApi,
    restoreSession: () => mutex.runExclusive(restoreSession),
    closeSession: () => mutex.runExclusive(closeSession),
    startSession: (credentials) => mutex.runExclusive(() => startSession(credentials)),
    signOut: (session) => runIfCurrent(session, () => signOut(session)),
    eraseAccount: (account) => mutex.runExclusive(() => eraseAccount(account)),
  };
}
