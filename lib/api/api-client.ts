import axios, { type AxiosRequestConfig } from 'axios';

import { toRequestError } from '@/lib/api/api-error';

const REQUEST_TIMEOUT_MS = 20_000;

/** Resolves with the response body. Rejects with an ApiError or a NetworkError. */
export type SendRequest = <Body>(config: AxiosRequestConfig) => Promise<Body>;

export type ApiClient = {
  request: SendRequest;
  get<Body>(path: string, query?: object): Promise<Body>;
  post<Body>(path: string, body?: unknown): Promise<Body>;
  put<Body>(path: string, body?: unknown): Promise<Body>;
  patch<Body>(path: string, body?: unknown): Promise<Body>;
  delete<Body>(path: string, body?: unknown): Promise<Body>;
};

export function createApiClient(request: SendRequest): ApiClient {
  return {
    request,
    get: (url, params) => request({ method: 'GET', url, params }),
    post: (url, data) => request({ method: 'POST', url, data }),
    put: (url, data) => request({ method: 'PUT', url, data }),
    patch: (url, data) => request({ method: 'PATCH', url, data }),
    delete: (url, data) => request({ method: 'DELETE', url, data }),
  };
}

/** Returns a client that sends no token. */
export function createPublicApiClient(apiUrl: string): ApiClient {
  return createApiClient(async <Body>(config: AxiosRequestConfig) => {
    try {
      const response = await axios.request<Body>({
        baseURL: apiUrl,
        timeout: REQUEST_TIMEOUT_MS,
        ...config,
      });
      return response.data;
    } catch (error) {
      throw toRequestError(error);
    }
  });
}
