import type { StoreApi } from 'zustand';

import { setTokens } from '../api/credentials';
import { queryClient } from '../api/queryClient';
import type { Account, BedChange, Board } from '../api/types';
import { mergeFetchedBoard } from '../domain/mergeBoard';
import type { PendingWrite } from '../domain/pendingWrite';
import { setServices } from '../services/registry';
import type { Services } from '../services/types';
import { updateIsEarlierDay, useBoardStore } from '../stores/boardStore';
import { useConnectionStore } from '../stores/connectionStore';
import { useDeviceStore } from '../stores/deviceStore';
import { useNoticeStore } from '../stores/noticeStore';
import { usePushStore } from '../stores/pushStore';
import { useSessionStore } from '../stores/sessionStore';
import { useUndoStore } from '../stores/undoStore';
import { useWriteQueueStore } from '../stores/writeQueueStore';
import { buildAccount, buildAssignment, buildBeds, buildBoard } from './builders';
import { createTestServices } from './services';
import { stubApi } from './stubApi';

function resetStore<State>(store: StoreApi<State>): void {
  store.setState(store.getInitialState());
}

/** Clears what the app holds in memory, as the end of its process does. Storage is untouched. */
export function resetStores(): void {
  setTokens(null);
  resetStore(useSessionStore);
  resetStore(useBoardStore);
  resetStore(useWriteQueueStore);
  resetStore(useConnectionStore);
  resetStore(useDeviceStore);
  resetStore(useNoticeStore);
  resetStore(usePushStore);
  resetStore(useUndoStore);
  queryClient.clear();
}

interface StoreSeed {
  /** A manager by default. Null is signed out. */
  account?: Account | null;
  board?: Board | null;
  services?: Partial<Services>;
}

/** Prepares the stores for a screen test. No sync runs, and no route answers until `stubApi`. */
export function seedStores({ account = buildAccount(), board, services }: StoreSeed = {}): void {
  resetStores();
  setServices(createTestServices(services));
  stubApi({});
  useSessionStore.setState({ isRestored: true, account });
  if (!account) return;
  const userId = account.user.id;
  setTokens({ userId, accessToken: 'access-token', refreshToken: 'refresh-token' });
  useWriteQueueStore.setState({ authorId: userId });
  if (board) useBoardStore.setState({ board: mergeFetchedBoard(null, board) });
  updateIsEarlierDay();
}

/** Signs the default housekeeper in, holding Dorm 1 with the pending beds A1 and A2. */
export function seedHousekeeper(board: Partial<Board> = {}, services?: Partial<Services>): void {
  seedStores({
    account: buildAccount({ role: 'housekeeper' }),
    board: buildBoard({
      beds: buildBeds({ A1: {}, A2: {} }),
      assignments: [buildAssignment()],
      ...board,
    }),
    services,
  });
}

export function getQueuedWrites(): PendingWrite[] {
  return useWriteQueueStore.getState().writes;
}

export function getQueuedBedChanges(): BedChange[] {
  return getQueuedWrites().flatMap((write) => (write.kind === 'beds' ? write.changes : []));
}
