import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { ToastHost } from '../components/ui';
import { TranslationProvider, type Language } from '../locales';

type Options = { language?: Language; timeZone?: string };

/** Renders `element` inside the app's providers, with an empty query cache that never retries. */
export function renderWithProviders(
  element: ReactElement,
  { language = 'en', timeZone = 'UTC' }: Options = {},
) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity },
      mutations: { gcTime: Infinity },
    },
  });

  function Providers({ children }: PropsWithChildren) {
    return (
      <QueryClientProvider client={queryClient}>
        <TranslationProvider language={language} timeZone={timeZone}>
          <NavigationContainer>{children}</NavigationContainer>
          <ToastHost />
        </TranslationProvider>
      </QueryClientProvider>
    );
  }

  return { queryClient, ...render(element, { wrapper: Providers }) };
}
