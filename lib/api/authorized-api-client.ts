import type { AxiosRequestConfig } from 'axios';

import { type ApiClient, createApiClient } from '@/lib/api/api-client';
import { hasErrorCode, NetworkError } from '@/lib/api/api-error';
import type { TokenManager } from '@/lib/auth/token-manager';

/** Returns a client that sends the access token, and repeats a request once after refreshing it. */
export function createAuthorizedApiClient(
  publicApi: ApiClient,
  tokens: TokenManager,
  onRequestEnd: (isServerReachable: boolean) => void,
): ApiClient {
  function sendWithToken<Body>(config: AxiosRequestConfig, accessToken: string): Promise<Body> {
    const headers = { ...config.headers, Authorization: `Bearer ${accessToken}` };
    return publicApi.request({ ...config, headers });
  }

  async function sendWithRefresh<Body>(config: AxiosRequestConfig): Promise<Body> {
    const accessToken = tokens.getAccessToken();
    try {
      return await sendWithToken(config, accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) {
        throw error;
      }
      return sendWithToken(config, await tokens.replaceAccessToken(accessToken));
    }
  }

  return createApiClient(async <Body>(config: AxiosRequestConfig) => {
    try {
      const body = await sendWithRefresh<Body>(config);
      onRequestEnd(true);
      return body;
    } catch (error) {
      onRequestEnd(!(error instanceof NetworkError));
      throw error;
    }
  });
}
