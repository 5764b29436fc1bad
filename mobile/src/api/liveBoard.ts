import { request } from './client';
import type { Schemas } from './types';

export type LiveBoard = Schemas['LiveBoard'];

export function fetchLiveBoard(): Promise<LiveBoard> {
  return request({ method: 'GET', url: '/live-board' });
}
