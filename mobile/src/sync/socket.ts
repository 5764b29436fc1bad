import mitt from 'mitt';
import { io } from 'socket.io-client';

import { isTokenErrorCode } from '../api/ApiError';
import { getCredentials, refreshTokens } from '../api/credentials';
import type { EventName, ServerEvents } from '../api/types';
import { getServices } from '../services/registry';
import { getBackoffDelay } from './backoff';
import { refetchAfterEvent } from './eventEffects';

const serverEvents = mitt<ServerEvents>();

/** Calls `handler` for each `name` event, across reconnects and users, until unsubscribed. */
export function subscribeToEvent<Name extends EventName>(
  name: Name,
  handler: (payload: ServerEvents[Name]) => void,
): () => void {
  serverEvents.on(name, handler);
  return () => serverEvents.off(name, handler);
}

/** Keeps a socket of the signed-in user open until `signal` aborts. */
export function openSocket(onConnect: () => void, signal: AbortSignal): { reconnect(): void } {
  const credentials = getCredentials();
  const socket = io(getServices().apiUrl, {
    transports: ['websocket'],
    forceNew: true,
    auth: (sendAuth) => sendAuth({ token: credentials.tokens.accessToken }),
  });
  let refusalCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function reconnect(): void {
    clearTimeout(reconnectTimer);
    if (!signal.aborted) socket.disconnect().connect();
  }

  // socket.io retries after a transport failure, but not after the server has refused or closed it.
  async function recoverFromRefusal(shouldRefreshTokens: boolean): Promise<void> {
    // A refused refresh ends the session, which aborts `signal`. Any other failure is retried.
    if (shouldRefreshTokens) await refreshTokens(credentials).catch(() => undefined);
    if (signal.aborted) return;
    refusalCount += 1;
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(reconnect, getBackoffDelay(refusalCount));
  }

  socket.on('connect', () => {
    refusalCount = 0;
    onConnect();
  });
  socket.on('connect_error', (error) => {
    if (!socket.active) void recoverFromRefusal(isTokenErrorCode(error.message));
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') void recoverFromRefusal(true);
  });
  socket.onAny((name: EventName, payload: ServerEvents[EventName]) => {
    serverEvents.emit(name, payload);
    void refetchAfterEvent(name);
  });
  signal.addEventListener('abort', () => {
    clearTimeout(reconnectTimer);
    socket.offAny().disconnect();
  });

  return { reconnect };
}
