import { useCallback } from 'react';

import type { InboxEntry } from '../api/inbox';
import { getInboxDestination, type InboxDestination } from '../domain/inboxDestination';
import { useMarkInboxRead } from '../hooks/useInbox';
import { getBoardView } from '../stores/boardViewStore';
import { useSessionStore } from '../stores/sessionStore';
import { navigationRef } from './navigationRef';

function navigateTo(destination: InboxDestination): void {
  switch (destination.screen) {
    case 'RoomDetail':
      return navigationRef.navigate('RoomDetail', { roomId: destination.roomId });
    case 'MyRooms':
      return navigationRef.navigate('MyRooms', undefined, { pop: true });
    case 'Requests':
      return navigationRef.navigate(
        'ManagerTabs',
        { screen: 'Requests', params: { requestId: destination.requestId } },
        { pop: true },
      );
  }
}

/** Returns a function that marks an entry read and opens its room or request. */
export function useOpenInboxEntry(): (entry: InboxEntry) => void {
  const { mutate: markRead } = useMarkInboxRead();

  return useCallback(
    (entry) => {
      const role = useSessionStore.getState().account?.user.role;
      if (!role) return;
      if (!entry.read) markRead({ ids: [entry.id] });
      // A housekeeper's board has only the rooms that they hold.
      const roomIds = getBoardView()?.rooms.map((room) => room.id) ?? [];
      navigateTo(getInboxDestination(entry, role, roomIds));
    },
    [markRead],
  );
}
