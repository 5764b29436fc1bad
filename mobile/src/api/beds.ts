import { request } from './client';
import type { BedWriteResult, Schemas } from './types';

export function updateBeds(data: Schemas['BedsWrite']): Promise<BedWriteResult> {
  return request({ method: 'PATCH', url: '/beds', data });
}
