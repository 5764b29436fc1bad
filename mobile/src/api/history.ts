import { request } from './client';
import type { paths } from './schema';
import type { Schemas } from './types';

export type DayHistory = Schemas['DayHistory'];

type ExportQuery = paths['/history/export']['get']['parameters']['query'];

const EXPORT_TIMEOUT_MS = 120_000;

export function fetchHistory(date: string): Promise<DayHistory> {
  return request({ method: 'GET', url: '/history', params: { date } });
}

/** Fetches bytes, because decoding the file as text drops the byte order mark that Excel needs. */
export function fetchHistoryExport(params: ExportQuery): Promise<Uint8Array<ArrayBuffer>> {
  return request({
    method: 'GET',
    url: '/history/export',
    params,
    timeout: EXPORT_TIMEOUT_MS,
    responseType: 'arraybuffer',
    // An error's body is JSON, as on every other route.
    transformResponse: (body: ArrayBuffer, _headers, status) =>
      status === 200 ? new Uint8Array(body) : JSON.parse(new TextDecoder().decode(body)),
  });
}
