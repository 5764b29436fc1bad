import * as SecureStore from 'expo-secure-store';

import { secureTokenStorage } from './secureTokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => void items.set(key, value)),
    deleteItemAsync: async (key: string) => void items.delete(key),
  };
});

const TOKENS = { userId: 'housekeeper-1', accessToken: 'access', refreshToken: 'refresh' };

beforeEach(() => secureTokenStorage.save(TOKENS));

test('saved tokens are loaded', async () => {
  expect(await secureTokenStorage.load()).toEqual(TOKENS);
});

test('cleared tokens load as null', async () => {
  await secureTokenStorage.clear();

  expect(await secureTokenStorage.load()).toBeNull();
});

test('the tokens stay readable while the phone is locked', () => {
  expect(jest.mocked(SecureStore.setItemAsync).mock.lastCall?.[2]).toEqual({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
