import { secureStore } from '../secureStore';

jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void values.set(key, value),
    deleteItemAsync: async (key: string) => void values.delete(key),
  };
});

it('reads a stored value', async () => {
  await secureStore.setItem('token', 'secret');

  expect(await secureStore.getItem('token')).toBe('secret');
});

it('returns null for a deleted value', async () => {
  await secureStore.setItem('token', 'secret');
  await secureStore.deleteItem('token');

  expect(await secureStore.getItem('token')).toBeNull();
});
