import { apiEvents } from '../api/apiEvents';
import { setServices } from '../services/registry';
import type { Services } from '../services/types';
import { recordServerTime } from '../stores/clock';
import { useConnectionStore } from '../stores/connectionStore';
import { endSession, restoreSession } from '../stores/sessionActions';
import { setAccount, useSessionStore } from '../stores/sessionStore';
import { startUserSync } from './userSync';

function listenToApi(): void {
  apiEvents.on('responded', ({ serverTime }) => recordServerTime(serverTime));
  apiEvents.on('unreachable', () => useConnectionStore.setState({ isOnline: false }));
  apiEvents.on('sessionEnded', ({ errorCode }) => void endSession(errorCode));
  apiEvents.on('passwordChangeRequired', () => {
    const { account } = useSessionStore.getState();
    if (account) setAccount({ ...account, mustChange: true });
  });
}

/** Restores the session and keeps whoever is signed in in sync. Returns the stop function. */
export function startSync(services: Services): () => void {
  setServices(services);
  listenToApi();

  let syncedUserId: string | null = null;
  let stopUserSync: (() => void) | null = null;

  function followSession(): void {
    const { account } = useSessionStore.getState();
    // The server refuses everything until a temporary password is changed.
    const userId = account && !account.mustChange ? account.user.id : null;
    if (userId === syncedUserId) return;
    syncedUserId = userId;
    stopUserSync?.();
    stopUserSync = userId ? startUserSync() : null;
  }

  const unsubscribe = useSessionStore.subscribe(followSession);
  followSession();
  void restoreSession();

  return () => {
    unsubscribe();
    stopUserSync?.();
    apiEvents.all.clear();
  };
}
