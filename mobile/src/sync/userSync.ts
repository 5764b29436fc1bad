import { AppState } from 'react-native';

import { isBlocked } from '../domain/pendingWrite';
import { getServices } from '../services/registry';
import { receiveBeds } from '../stores/boardStore';
import { useConnectionStore } from '../stores/connectionStore';
import { useWriteQueueStore } from '../stores/writeQueueStore';
import { uploadNextPhoto } from './photoUpload';
import { createPoller } from './poller';
import { refreshPushRegistration, startPush } from './push';
import { replayNextWrite } from './replay';
import { createSerialWorker } from './serialWorker';
import { openSocket, subscribeToEvent } from './socket';

/** Runs the socket, the poll and the queue for the signed-in user. Returns the stop function. */
export function startUserSync(): () => void {
  const abortController = new AbortController();
  const { signal } = abortController;
  const workers = [replayNextWrite, uploadNextPhoto].map((runStep) =>
    createSerialWorker(runStep, signal),
  );
  const poller = createPoller(signal);
  const socket = openSocket(synchronize, signal);

  function retryWrites(): void {
    workers.forEach((worker) => worker.retryNow());
  }

  function synchronize(): void {
    retryWrites();
    poller.pollNow();
    refreshPushRegistration();
  }

  /** A socket can be dead without knowing it after a network change or time in the background. */
  function resume(): void {
    socket.reconnect();
    synchronize();
  }

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') resume();
  });
  const unsubscribers = [
    () => appStateSubscription.remove(),
    getServices().network.subscribe(resume),
    subscribeToEvent('bed.updated', receiveBeds),
    startPush(),
    useConnectionStore.subscribe((state, previous) => {
      if (state.isOnline && !previous.isOnline) retryWrites();
    }),
    useWriteQueueStore.subscribe((state, previous) => {
      // The backoff of a discarded write must not hold up the others.
      if (previous.writes.filter(isBlocked).length > state.writes.filter(isBlocked).length)
        retryWrites();
      else if (state.writes !== previous.writes) workers.forEach((worker) => worker.wake());
    }),
  ];
  synchronize();

  return () => {
    abortController.abort();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
