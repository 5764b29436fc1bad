import type { NetworkMonitor, Services, TokenStorage } from '../src/services/types';
import { photoSource, photoStore } from './browserPhotos';
import { downloadFile } from './downloadFile';

const TOKENS_KEY = 'topsheet.tokens';

const tokenStorage: TokenStorage = {
  load: async () => JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null'),
  save: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(TOKENS_KEY),
};

const network: NetworkMonitor = {
  subscribe(onChange) {
    const abortController = new AbortController();
    window.addEventListener('online', onChange, { signal: abortController.signal });
    window.addEventListener('offline', onChange, { signal: abortController.signal });
    return () => abortController.abort();
  },
};

/** Stand-ins for the services whose native modules do not work in a browser. */
export const browserServices: Partial<Services> = {
  tokenStorage,
  network,
  shareFile: downloadFile,
  // A download leaves no copy in the app.
  deleteSharedFile: () => undefined,
  photoSource,
  photoStore,
};
