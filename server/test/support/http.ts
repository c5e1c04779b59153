export interface TestResponse {
  status: number;
  headers: Headers;
  /** Parsed JSON, or the text of any other content type. */
  body: ReturnType<typeof JSON.parse>;
}

/** Sends `body` as JSON, or as multipart if it is a FormData. */
export type SendRequest = (
  method: string,
  path: string,
  body?: unknown,
  headers?: Record<string, string>,
) => Promise<TestResponse>;

export function createRequestSender(baseUrl: string, accessToken?: string): SendRequest {
  return async (method, path, body, headers) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: body instanceof FormData ? body : JSON.stringify(body),
    });
    const hasJson = response.headers.get('Content-Type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? await response.json() : await response.text(),
    };
  };
}
