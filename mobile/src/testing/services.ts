import type { Services, StoredTokens, TokenStorage } from '../services/types';
import { createTestPushGateway } from './pushGateway';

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
    shareFile: async () => undefined,
    deleteSharedFile: () => undefined,
    photoSource: {
      requestCameraPermission: async () => true,
      pickPhoto: async () => 'file:///cache/picked.heic',
      getInterruptedPick: async () => null,
    },
    photoStore: {
      save: async () => 'photo-1',
      getUri: (photoId) => `file:///photos/${photoId}.jpg`,
      appendToForm: async (form, fieldName, photoId) => form.append(fieldName, photoId),
      remove: async () => undefined,
    },
    pushGateway: createTestPushGateway(),
    ...overrides,
  };
}
