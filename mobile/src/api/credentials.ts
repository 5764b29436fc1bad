import { getServices } from '../services/registry';
import type { StoredTokens } from '../services/types';
import { ApiError, isTokenErrorCode, toApiError } from './ApiError';
import { apiEvents } from './apiEvents';
import { sendRequest } from './transport';
import type { Session } from './types';

/** One sign-in. A request keeps the one it started with, so it is never sent as the next user. */
export interface Credentials {
  tokens: StoredTokens;
  abortController: AbortController;
  pendingRefresh: Promise<void> | null;
}

let currentCredentials: Credentials | null = null;

/** Replaces the credentials and aborts every request of the previous ones. */
export function setTokens(tokens: StoredTokens | null): void {
  currentCredentials?.abortController.abort();
  currentCredentials = tokens && {
    tokens,
    abortController: new AbortController(),
    pendingRefresh: null,
  };
}

export function getTokens(): StoredTokens | null {
  return currentCredentials?.tokens ?? null;
}

export function getCredentials(): Credentials {
  if (!currentCredentials) throw new ApiError('session_ended', 401);
  return currentCredentials;
}

export function toStoredTokens({ user, accessToken, refreshToken }: Session): StoredTokens {
  return { userId: user.id, accessToken, refreshToken };
}

/** A failed save only means another refresh or sign-in at the next start. */
export async function saveTokens(tokens: StoredTokens): Promise<void> {
  await getServices().tokenStorage.save(tokens).catch(console.warn);
}

async function requestNewTokens(credentials: Credentials): Promise<void> {
  const { signal } = credentials.abortController;
  try {
    const { data } = await sendRequest<Session>(
      { method: 'POST', url: '/auth/refresh', signal },
      credentials.tokens.refreshToken,
    );
    credentials.tokens = toStoredTokens(data);
    if (!signal.aborted) await saveTokens(credentials.tokens);
  } catch (error) {
    const { errorCode } = toApiError(error);
    if (isTokenErrorCode(errorCode) && !signal.aborted)
      apiEvents.emit('sessionEnded', { errorCode });
    throw error;
  }
}

/** Renews the tokens. Concurrent callers share one request. */
export function refreshTokens(credentials: Credentials): Promise<void> {
  credentials.pendingRefresh ??= requestNewTokens(credentials).finally(() => {
    credentials.pendingRefresh = null;
  });
  return credentials.pendingRefresh;
}
