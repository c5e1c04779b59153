import { type AccountKey, accountKeySchema } from '@niblick/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';

const STORED_ACCOUNTS_KEY = 'stored-accounts';

/** Returns the accounts that have data on this device, signed in or not. */
export async function listStoredAccounts(): Promise<AccountKey[]> {
  const json = await AsyncStorage.getItem(STORED_ACCOUNTS_KEY);
  return json === null ? [] : accountKeySchema.array().parse(JSON.parse(json));
}

export async function hasStoredAccount(accountId: string): Promise<boolean> {
  return (await listStoredAccounts()).some((account) => account.id === accountId);
}

export async function addStoredAccount({ id, email }: AccountKey): Promise<void> {
  const accounts = await listStoredAccounts();
  if (accounts.some((account) => account.id === id)) return;
  await AsyncStorage.setItem(STORED_ACCOUNTS_KEY, JSON.stringify([...accounts, { id, email }]));
}

export async function removeStoredAccount(accountId: string): Promise<void> {
  const accounts = (await listStoredAccounts()).filter((account) => account.id !== accountId);
  await AsyncStorage.setItem(STORED_ACCOUNTS_KEY, JSON.stringify(accounts));
}
