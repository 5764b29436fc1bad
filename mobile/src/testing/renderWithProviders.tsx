import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { queryClient } from '../api/queryClient';
import { ToastHost } from '../components/ui';
import { TranslationProvider, type Language } from '../locales';

type Options = { language?: Language; timeZone?: string };

/** Renders `element` inside the app's providers, with an empty query cache. */
export function renderWithProviders(
  element: ReactElement,
  { language = 'en', timeZone = 'UTC' }: Options = {},
) {
  queryClient.clear();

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

  return render(element, { wrapper: Providers });
}
