import * as SecureStore from 'expo-secure-store';

import type { StoredTokens, TokenStorage } from './types';

const KEY = 'topsheet.tokens.v1';

// The background task reads the tokens while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  async load() {
    const json = await SecureStore.getItemAsync(KEY, OPTIONS);
    return json ? (JSON.parse(json) as StoredTokens) : null;
  },
  save: (tokens) => SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
