import type { Services, StoredTokens, TokenStorage } from '../services/types';

function createMemoryTokenStorage(): TokenStorage {
  let storedTokens: StoredTokens | null = null;
  return {
    load: async () => storedTokens,
    save: async (tokens) => void (storedTokens = tokens),
    clear: async () => void (storedTokens = null),
  };
}

export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: 'http://127.0.0.1',
    tokenStorage: createMemoryTokenStorage(),
    network: { subscribe: () => () => undefined },
    ...overrides,
  };
}
