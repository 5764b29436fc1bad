import { QueryClient } from '@tanstack/react-query';

import type { ApiError } from './ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

// Offline, a query or mutation fails at once, so that its screen can say so. The poll refetches
// failed queries.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});
