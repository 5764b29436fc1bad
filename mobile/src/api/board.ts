import { HttpStatusCode } from 'axios';

import { requestResponse } from './client';
import type { Board } from './types';

/** Resolves with null if the board still matches `etag`. */
export async function fetchBoard(
  etag: string | null,
): Promise<{ board: Board; etag: string | null } | null> {
  const response = await requestResponse<Board>({
    method: 'GET',
    url: '/board',
    headers: etag ? { 'If-None-Match': etag } : {},
  });
  if (response.status === HttpStatusCode.NotModified) return null;
  return { board: response.data, etag: response.headers.etag ?? null };
}
