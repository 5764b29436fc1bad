import { AppState } from 'react-native';

import { queryClient } from '../api/queryClient';
import { refreshBoard, updateIsEarlierDay, useBoardStore } from '../stores/boardStore';
import { getServerTime } from '../stores/clock';
import { refreshAccount, useSessionStore } from '../stores/sessionStore';

const POLL_INTERVAL_MS = 30_000;

function getDelayUntilNextPoll(): number {
  const { board } = useBoardStore.getState();
  const timeUntilMidnight = board ? Date.parse(board.endsAt) - getServerTime() : 0;
  return timeUntilMidnight > 0 ? Math.min(timeUntilMidnight, POLL_INTERVAL_MS) : POLL_INTERVAL_MS;
}

/** Repairs missed events: every 30 s in the foreground, at the hostel's midnight, and on demand. */
export function createPoller(signal: AbortSignal): { pollNow(): void } {
  let syncedRevision: number | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Every write in the hostel increments the revision, so an unchanged one means nothing is stale. */
  async function refetchOtherData(revision: number): Promise<void> {
    const hasChanged = revision !== syncedRevision;
    void queryClient.invalidateQueries(
      { predicate: (query) => hasChanged || query.state.status === 'error' },
      { cancelRefetch: false },
    );
    if (hasChanged || useSessionStore.getState().isLanguageUnsent) await refreshAccount();
    syncedRevision = revision;
  }

  function scheduleNextPoll(): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      if (AppState.currentState !== 'background') void poll();
    }, getDelayUntilNextPoll());
  }

  async function poll(): Promise<void> {
    updateIsEarlierDay();
    scheduleNextPoll();
    await refreshBoard();
    if (signal.aborted) return;
    scheduleNextPoll();
    const { board, error } = useBoardStore.getState();
    // After a failure `syncedRevision` is unchanged, so the next poll tries again.
    if (board && !error) await refetchOtherData(board.revision).catch(() => undefined);
  }

  signal.addEventListener('abort', () => clearTimeout(timer));
  return { pollNow: () => void poll() };
}
