import { useSyncExternalStore } from 'react';

import type { Language } from '../api/types';
import { useDeviceStore } from '../stores/deviceStore';
import { getLanguage } from '../stores/language';
import { useSessionStore } from '../stores/sessionStore';

function subscribeToLanguage(onChange: () => void): () => void {
  const unsubscribers = [useSessionStore.subscribe(onChange), useDeviceStore.subscribe(onChange)];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, getLanguage);
}
