import type { AuthResponse } from '@niblick/domain';

import type { ApiClient } from '@/lib/api/api-client';
import { hasErrorCode } from '@/lib/api/api-error';

/** Holds the tokens of one sign-in, so that a request never goes out with another account's token. */
export type TokenManager = {
  getAccessToken(): string;
  getRefreshToken(): string;
  /** Returns an access token newer than `staleToken`. Concurrent callers share one refresh request. */
  replaceAccessToken(staleToken: string): Promise<string>;
};

export type TokenListeners = {
  onRefreshed(credentials: AuthResponse): Promise<void>;
  onRefreshRefused(error: unknown): void;
};

export function createTokenManager(
  publicApi: ApiClient,
  initialCredentials: AuthResponse,
  listeners: TokenListeners,
): TokenManager {
  let credentials = initialCredentials;
  let pendingRefresh: Promise<string> | null = null;

  async function refreshTokens(): Promise<string> {
    try {
      const { refreshToken } = credentials;
      const newCredentials = await publicApi.post<AuthResponse>('/auth/refresh', { refreshToken });
      // Using the new refresh token invalidates the old one, so it is stored before it is used.
      await listeners.onRefreshed(newCredentials);
      credentials = newCredentials;
      return credentials.accessToken;
    } catch (error) {
      if (hasErrorCode(error, 'invalid_refresh_token')) {
        listeners.onRefreshRefused(error);
      }
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  async function replaceAccessToken(staleToken: string): Promise<string> {
    if (credentials.accessToken !== staleToken) {
      return credentials.accessToken;
    }
    pendingRefresh ??= refreshTokens();
    return pendingRefresh;
  }

  return {
    getAccessToken: () => credentials.accessToken,
    getRefreshToken: () => credentials.refreshToken,
    replaceAccessToken,
  };
}
