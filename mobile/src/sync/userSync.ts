import { AppState } from 'react-native';

import { getServices } from '../services/registry';
import { receiveBeds } from '../stores/boardStore';
import { useConnectionStore } from '../stores/connectionStore';
import { useWriteQueueStore } from '../stores/writeQueueStore';
import { createPoller } from './poller';
import { replayNextWrite } from './replay';
import { openSocket, subscribeToEvent } from './socket';
import { createWorker } from './worker';

/** Runs the socket, the poll and the queue for the signed-in user. Returns the stop function. */
export function startUserSync(): () => void {
  const abortController = new AbortController();
  const { signal } = abortController;
  const workers = [createWorker(() => replayNextWrite(signal), signal)];
  const poller = createPoller(signal);
  const socket = openSocket(catchUp, signal);

  function retryWrites(): void {
    workers.forEach((worker) => worker.retryNow());
  }

  function catchUp(): void {
    retryWrites();
    poller.pollNow();
  }

  /** A socket can be dead without knowing it after a network change or time in the background. */
  function resume(): void {
    socket.reconnect();
    catchUp();
  }

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') resume();
  });
  const unsubscribers = [
    () => appStateSubscription.remove(),
    getServices().network.subscribe(resume),
    subscribeToEvent('bed.updated', receiveBeds),
    useConnectionStore.subscribe((state, previous) => {
      if (state.isOnline && !previous.isOnline) retryWrites();
    }),
    useWriteQueueStore.subscribe((state, previous) => {
      // A discarded write may be the one whose backoff holds up the others.
      if (state.writes.length < previous.writes.length) retryWrites();
      else workers.forEach((worker) => worker.wake());
    }),
  ];
  catchUp();

  return () => {
    abortController.abort();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
