/** Validates the value of EXPO_PUBLIC_API_URL and returns it without a trailing slash. */
export function parseApiUrl(value: string | undefined): string {
  const apiUrl = value?.trim().replace(/\/+$/, '') ?? '';
  if (!/^https?:\/\/\S+$/.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an http(s) URL, received "${value ?? ''}"`);
  }
  return apiUrl;
}
