import { type AuthResponse, authResponseSchema } from '@niblick/domain';

import type { SecureStore } from '@/lib/device/secure-store';

/** One entry holds both tokens and the profile, so that they are always written together. */
export const CREDENTIALS_KEY = 'credentials';

export async function loadCredentials(secureStore: SecureStore): Promise<AuthResponse | null> {
  const json = await secureStore.getItem(CREDENTIALS_KEY);
  return json === null ? null : authResponseSchema.parse(JSON.parse(json));
}

export function saveCredentials(
  secureStore: SecureStore,
  credentials: AuthResponse,
): Promise<void> {
  return secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function deleteCredentials(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteItem(CREDENTIALS_KEY);
}
