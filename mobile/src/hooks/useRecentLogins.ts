import { useQueries } from '@tanstack/react-query';

import { countWaitingChanges } from '../domain/pendingWrite';
import { useDeviceStore, type RecentLogin } from '../stores/deviceStore';
import { loadWrites } from '../stores/writeStorage';

export type RecentLoginWithCount = RecentLogin & { waitingWriteCount: number };

/** The housekeepers who used this phone, each with the number of changes that wait for them. */
export function useRecentLogins(): RecentLoginWithCount[] {
  const logins = useDeviceStore((state) => state.recentLogins);
  const counts = useQueries({
    queries: logins.map(({ userId }) => ({
      queryKey: ['waitingWriteCount', userId],
      queryFn: async () => countWaitingChanges((await loadWrites(userId)).writes),
    })),
  });
  return logins.map((login, index) => ({ ...login, waitingWriteCount: counts[index]?.data ?? 0 }));
}
