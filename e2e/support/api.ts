import createClient, { type Client } from 'openapi-fetch';

import type { components, paths } from '../../mobile/src/api/schema';
import { getRunState } from './runState';

export type Schemas = components['schemas'];
export type ApiClient = Client<paths>;

/** A client typed by the OpenAPI document. Every call rejects on an error status. */
export function createApiClient(accessToken?: string): ApiClient {
  const client = createClient<paths>({
    baseUrl: getRunState().apiUrl,
    // The server closes idle connections, and a request that reuses one at that moment fails.
    headers: { Connection: 'close', Authorization: accessToken && `Bearer ${accessToken}` },
  });
  client.use({
    async onResponse({ request, response }) {
      if (!response.ok) {
        const body = await response.text();
        throw new Error(`${request.method} ${request.url} answered ${response.status}: ${body}`);
      }
    },
  });
  return client;
}

export async function getData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) {
    throw new Error('The response has no body.');
  }
  return data;
}
