import { create, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { getServices } from '../services/registry';
import { ApiError } from './ApiError';
import { apiEvents } from './apiEvents';
import type { ErrorBody } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS, validateStatus: null });

function reportUnreachable(message: string): ApiError {
  apiEvents.emit('unreachable');
  return new ApiError('network_error', null, {}, message);
}

/** Sends one request with `token`, if any. Every failure is thrown as an `ApiError`. */
export async function sendRequest<T>(
  config: AxiosRequestConfig,
  token?: string,
): Promise<AxiosResponse<T>> {
  const response = await httpClient
    .request<T>({
      ...config,
      baseURL: getServices().apiUrl,
      headers: { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) },
    })
    .catch((error: unknown) => {
      throw isCancel(error) ? new ApiError('network_error') : reportUnreachable(String(error));
    });

  // A Wi-Fi login page or a proxy's error page lacks this header, whatever its status.
  const serverTime = Date.parse(response.headers['x-server-time']);
  if (Number.isNaN(serverTime)) throw reportUnreachable('The response has no X-Server-Time.');
  // axios returns a truncated JSON body as text.
  if (typeof response.data === 'string' && response.data !== '') {
    throw reportUnreachable('The response body is not JSON.');
  }
  apiEvents.emit('responded', { serverTime });

  if (response.status < 400) return response;
  const body = response.data as Partial<ErrorBody> | undefined;
  const errorCode = body?.errorCode ?? 'internal_error';
  throw new ApiError(errorCode, response.status, body?.details, body?.message);
}
