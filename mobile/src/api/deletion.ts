import { request } from './client';
import type { Hostel, Schemas } from './types';

export function requestOwnDeletion(data: Schemas['DeletionRequest']): Promise<void> {
  return request({ method: 'POST', url: '/me/deletion-request', data });
}

export function requestHostelDeletion(data: Schemas['DeletionRequest']): Promise<Hostel> {
  return request({ method: 'POST', url: '/hostel/deletion-request', data });
}

export function cancelHostelDeletion(): Promise<Hostel> {
  return request({ method: 'DELETE', url: '/hostel/deletion-request' });
}
