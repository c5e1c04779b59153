import { nativeSecureStore } from '@/lib/device/native-secure-store';

// Only the native module is replaced, so the library's own key and value checks run.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const items = new Map<string, string>();
  return {
    getValueWithKeyAsync: async (key: string) => items.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => items.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => items.delete(key),
  };
});

it('returns a stored item', async () => {
  await nativeSecureStore.setItem('credentials', 'secret');

  expect(await nativeSecureStore.getItem('credentials')).toBe('secret');
});

it('returns null for a deleted item', async () => {
  await nativeSecureStore.setItem('credentials', 'secret');

  await nativeSecureStore.deleteItem('credentials');

  expect(await nativeSecureStore.getItem('credentials')).toBeNull();
});
