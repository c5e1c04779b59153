import type { AuthResponse } from '@niblick/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { listStoredAccounts } from '@/lib/auth/stored-accounts';

// A recovery token lets the server recover an account or a password that a restore from a backup has
// lost. It grants no access, so like the account's database file it outlives a sign-out.

function getStorageKey(accountId: string): string {
  return `recovery-token:${accountId}`;
}

/** Never rejects, so that a full disk cannot fail a token refresh. The next refresh writes again. */
export async function saveRecoveryToken({ profile, recoveryToken }: AuthResponse): Promise<void> {
  if (recoveryToken === undefined) return;
  try {
    await AsyncStorage.setItem(getStorageKey(profile.id), recoveryToken);
  } catch (error) {
    console.warn('Failed to store the recovery token', error);
  }
}

/** Returns the token of the newest account with `email` that has data on this device. */
export async function findRecoveryToken(email: string): Promise<string | undefined> {
  const accounts = await listStoredAccounts();
  const account = accounts.filter((stored) => stored.email === email).at(-1);
  if (account === undefined) {
    return undefined;
  }
  return (await AsyncStorage.getItem(getStorageKey(account.id))) ?? undefined;
}

export function eraseRecoveryToken(accountId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(accountId));
}
