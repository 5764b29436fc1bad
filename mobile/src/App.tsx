import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from './api/queryClient';
import { SyncNotices } from './components/sync/SyncNotices';
import { ToastHost } from './components/ui';
import { useLanguage } from './hooks/useLanguage';
import { TranslationProvider } from './locales';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/Crash/CrashScreen';
import type { Services } from './services/types';
import { useSessionStore } from './stores/sessionStore';
import { startSync } from './sync/startSync';
import { fontAssets } from './theme';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const isRestored = useSessionStore((state) => state.isRestored);
  const account = useSessionStore((state) => state.account);
  const language = useLanguage();
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  // Sync runs above the error boundary, so pending writes are still sent after a screen crashes.
  useEffect(() => startSync(services), [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <TranslationProvider language={language} timeZone={account?.hostel.timeZone}>
            {/* The key discards every screen's state when the user changes. */}
            <ErrorBoundary key={account?.user.id} FallbackComponent={CrashScreen}>
              <RootNavigator account={account} />
            </ErrorBoundary>
            <ToastHost />
            <SyncNotices />
            <StatusBar style="auto" />
          </TranslationProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
