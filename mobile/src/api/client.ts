import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import { isTokenErrorCode, toApiError } from './ApiError';
import { apiEvents } from './apiEvents';
import { getCredentials, refreshTokens } from './credentials';
import { sendRequest } from './transport';

/** Like `request`, for callers that need the status or the headers. */
export async function requestResponse<T>(config: AxiosRequestConfig): Promise<AxiosResponse<T>> {
  const credentials = getCredentials();
  const sessionConfig = { ...config, signal: credentials.abortController.signal };
  const { accessToken } = credentials.tokens;
  try {
    return await sendRequest<T>(sessionConfig, accessToken);
  } catch (error) {
    const { errorCode } = toApiError(error);
    if (errorCode === 'password_change_required') apiEvents.emit('passwordChangeRequired');
    if (!isTokenErrorCode(errorCode)) throw error;
    if (credentials.tokens.accessToken === accessToken) await refreshTokens(credentials);
    return sendRequest<T>(sessionConfig, credentials.tokens.accessToken);
  }
}

/** Sends a request as the signed-in user, refreshing a refused token once. Throws `ApiError`. */
export async function request<T = void>(config: AxiosRequestConfig): Promise<T> {
  return (await requestResponse<T>(config)).data;
}

/** Sends a request that needs no session. Throws `ApiError`. */
export async function requestPublic<T = void>(config: AxiosRequestConfig): Promise<T> {
  return (await sendRequest<T>(config)).data;
}
