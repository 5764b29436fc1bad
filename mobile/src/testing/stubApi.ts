import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { httpClient } from '../api/transport';
import type { ErrorBody, ErrorCode } from '../api/types';

export interface StubRequest {
  /** The method and path, such as `GET /users`. */
  route: string;
  body: unknown;
  params: unknown;
  config: InternalAxiosRequestConfig;
}

export class Reply {
  constructor(
    readonly status: number,
    readonly data: unknown = '',
    readonly headers: Record<string, string | undefined> = {},
  ) {}
}

export function errorReply(
  status: number,
  errorCode: ErrorCode,
  details: ErrorBody['details'] = {},
): Reply {
  return new Reply(status, { errorCode, message: errorCode, details });
}

/** Returns a `Reply` or the body of a 200, or throws for a network error. May be asynchronous. */
export type RequestHandler = (request: StubRequest) => unknown;

/** Answers every request with `handleRequest`. Returns the log of requests. */
export function stubTransport(handleRequest: RequestHandler): StubRequest[] {
  const requests: StubRequest[] = [];
  httpClient.defaults.adapter = async (config) => {
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      params: config.params,
      config,
    };
    requests.push(request);
    const result = await handleRequest(request);
    const { status, data, headers } = result instanceof Reply ? result : new Reply(200, result);
    // The round trip through JSON shares no object with the handler, as on a real network.
    const text = typeof data === 'string' ? data : JSON.stringify(data);
    return {
      status,
      statusText: '',
      data: config.responseType === 'arraybuffer' ? new TextEncoder().encode(text).buffer : text,
      headers: { 'x-server-time': new Date().toISOString(), ...headers },
      config,
    };
  };
  return requests;
}

/** Answers each route with its body, `Reply` or handler. Any other route is a network error. */
export function stubApi(
  routes: Record<string, RequestHandler | object | null | undefined>,
): StubRequest[] {
  return stubTransport((request) => {
    if (!(request.route in routes)) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    const answer = routes[request.route];
    return typeof answer === 'function' ? answer(request) : answer;
  });
}
