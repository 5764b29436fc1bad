import { useEffect } from 'react';

import type { Account } from '../api/types';
import { getServices } from '../services/registry';
import { useOpenInboxEntry } from './useOpenInboxEntry';

/** Call it in the component that renders the navigator, whose effects run before this one. */
export function useOpenTappedNotifications(account: Account | null): void {
  const openEntry = useOpenInboxEntry();
  const userId = account && !account.mustChange ? account.user.id : null;

  useEffect(() => {
    if (!userId) return;
    return getServices().pushGateway.subscribeToOpen((recipientId, entry) => {
      if (recipientId === userId) openEntry(entry);
    });
  }, [userId, openEntry]);
}
